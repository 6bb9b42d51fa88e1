import { fromByteArray } from 'base64-js';
import { createWebGlTarget } from '../../../dev/webGlTarget';
import { createPainter, paintPlan } from '../../../src/render/painter';
import { planFrame } from '../../../src/render/planFrame';
import { planPasses } from '../../../src/render/planPasses';
import { readSurface } from '../../render/support/cpuRenderer';

const target = createWebGlTarget(document.createElement('canvas'));
const painter = createPainter(target.createSurface);

/** Replans a frame with the mesh evaluated at every pixel. */
function planDirectFrame(request) {
  const plan = planFrame(request);
  const passes = planPasses(
    { ...plan.passes[0], density: Infinity, maxAxisDensity: undefined },
    request.design.effects,
    request.size,
    plan.passes.at(-1).bounds,
  );
  return { ...plan, passes };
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
