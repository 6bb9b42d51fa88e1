import { fromByteArray } from 'base64-js';
import { createWebGlTarget } from '../../../dev/webGlTarget';
import { createPainter, paintPlan } from '../../../src/render/painter';
import { planFrame } from '../../../src/render/planFrame';
import { readSurface } from '../../render/support/cpuRenderer';

const target = createWebGlTarget(document.createElement('canvas'));
const painter = createPainter(target.createSurface);

/**
 * Replans a frame as one draw that evaluates every pass at every sample, with
 * no working surface and so no density cap. It cannot draw a blur.
 */
function planDirectFrame(request) {
  const plan = planFrame(request);
  const passes = plan.draws
    .flatMap(draw => draw.passes)
    .map(pass => [pass.index, { ...pass, detail: undefined }]);
  const draw = {
    ...plan.draws.at(-1),
    passes: Object.values(Object.fromEntries(passes)),
    inputs: [],
  };
  return { ...plan, draws: [draw] };
}

/** Renders `request` on WebGL and returns its RGBA bytes as base64. */
export function renderBase64Pixels({ isDirect, ...request }) {
  const { width, height } = request.region ?? request.size;
  const surface = target.createSurface(width, height);
  const plan = isDirect ? planDirectFrame(request) : planFrame(request);
  paintPlan(painter, surface.getCanvas(), plan);
  const { pixels } = readSurface(surface);
  surface.dispose();
  return fromByteArray(pixels);
}
