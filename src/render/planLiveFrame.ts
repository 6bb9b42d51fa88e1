import { listDrawParts } from './drawParts';
import { getShaderKey } from './drawShader';
import type { Painter } from './painter';
import { planDetail } from './planDetail';
import type { Draw } from './planDraws';
import { planFrame, type FramePlan } from './planFrame';
import type { ProgramCache } from './programCache';
import { getShaderLayout } from './shaderLayout';
import type { FrameRequest } from './types';

/** Returns whether `draw` has direct strips, as where folds cross, whose shader is not in `programs`. */
function hasUncompiledStrips(
  draw: Draw,
  plan: FramePlan,
  programs: ProgramCache,
): boolean {
  'worklet';
  if (!planDetail(draw, plan)?.directStrips.length) {
    return false;
  }
  return listDrawParts(draw).some(({ passes }) => {
    const layout = getShaderLayout({ ...draw, passes }, plan.isOpaque);
    return !programs.has(getShaderKey(layout));
  });
}

/**
 * As `planFrame`. Beside an atlas, direct strips compile the mesh again, together with
 * the layers above it. That would stall a drag, so it waits for the next frame at rest.
 */
export function planLiveFrame(
  request: FrameRequest,
  painter: Painter,
): FramePlan {
  'worklet';
  const { meshCache, programs } = painter;
  if (!request.isDragged || !painter.isAtlasDisabled) {
    const plan = planFrame(request, meshCache);
    painter.isAtlasDisabled =
      request.isDragged &&
      plan.draws.some(draw => hasUncompiledStrips(draw, plan, programs));
    if (!painter.isAtlasDisabled) {
      return plan;
    }
  }
  return planFrame({ ...request, isAtlasDisabled: true }, meshCache);
}
