import { fromByteArray } from 'base64-js';
import { createWebGlTarget } from '../../../dev/webGlTarget';
import { measureLoopContrast } from '../../../src/legibility/measureLoopContrast';
import {
  createPainter,
  disposePainter,
  paintPlan,
} from '../../../src/render/painter';
import { planFrame } from '../../../src/render/planFrame';
import { readSurface } from '../../render/support/cpuRenderer';

const target = createWebGlTarget(document.createElement('canvas'));
let painter = createPainter(target.createSurface);

export function replacePainter() {
  disposePainter(painter);
  painter = createPainter(target.createSurface);
}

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

function renderPixels({ isDirect, ...request }) {
  const { width, height } = request.region ?? request.size;
  const surface = target.createSurface(width, height);
  const plan = isDirect ? planDirectFrame(request) : planFrame(request);
  paintPlan(painter, surface.getCanvas(), plan);
  const image = readSurface(surface);
  surface.dispose();
  return image;
}

/** Renders `request` on WebGL and returns its RGBA bytes as base64. */
export function renderBase64Pixels(request) {
  return fromByteArray(renderPixels(request).pixels);
}

export function measureContrast({ design, placement }) {
  return measureLoopContrast({ renderPixels }, design, placement);
}
