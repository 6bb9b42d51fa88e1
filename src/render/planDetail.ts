import { hasAtlas, type DetailPlan } from '../shader/shaderPass';
import { applyTransform } from '../utils/affineTransform';
import { getCorners } from '../utils/geometry';
import type { Draw } from './planDraws';
import type { FramePlan } from './planFrame';
import { getGridTransform } from './texelGrid';

/** Returns the plan of the draw's detail pass, whose input is the same picture at a lower density. */
export function planDetail(
  { passes, grid, bounds, inputs }: Draw,
  plan: FramePlan,
): DetailPlan | undefined {
  'worklet';
  const [pass] = passes;
  const input = plan.draws.find(draw => draw.outputIndex === inputs[0]?.index);
  if (!pass?.detail || !input) {
    return undefined;
  }
  const gridTransform = getGridTransform(grid, plan.halfExtent);
  return pass.detail.createPlan({
    hasAtlas: hasAtlas(pass, grid.density.x),
    texelSize: 1 / Math.min(input.grid.density.x, input.grid.density.y),
    pixelAxes: gridTransform,
    corners: getCorners(bounds).map(corner =>
      applyTransform(gridTransform, corner),
    ),
  });
}
