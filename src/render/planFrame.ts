import { animatePoints } from '../composition/animatePoints';
import { getHalfExtent } from '../shader/artworkUnits';
import type { Position } from '../utils/geometry';
import { createMeshPass } from './mesh/meshPass';
import { planPasses, type PlannedPass } from './planPasses';
import type { FrameRequest } from './types';

export interface FramePlan {
  passes: PlannedPass[];
  halfExtent: Position;
  isOpaque: boolean;
}

/** Computes everything about a frame that needs no GPU. */
export function planFrame(request: FrameRequest): FramePlan {
  'worklet';
  const { design, size, timeSec } = request;
  const region = request.region ?? { x: 0, y: 0, ...size };
  const points = animatePoints(design, timeSec, size.width / size.height);
  const backgroundColor = request.flattenAlpha
    ? { ...design.backgroundColor, a: 1 }
    : design.backgroundColor;
  const meshPass = createMeshPass(
    { ...design, points, backgroundColor },
    request.colorSpace,
    size,
  );
  return {
    passes: planPasses(meshPass, design.effects, size, region),
    halfExtent: getHalfExtent(size),
    isOpaque:
      backgroundColor.a === 1 || points.every(({ color }) => color.a === 1),
  };
}
