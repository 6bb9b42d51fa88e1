import { shiftColors } from '../composition/animate/colorShift';
import type { Design } from '../document/types';
import { getHalfExtent } from '../shader/artworkUnits';
import type { Position } from '../utils/geometry';
import { createGenericMesh } from './mesh/genericMesh';
import {
  createMeshCache,
  getSolvedMesh,
  type MeshCache,
} from './mesh/meshCache';
import { createMeshScene, type MeshScene } from './mesh/meshScene';
import { listMovedPasses } from './motionPasses';
import { planDraws, type Draw } from './planDraws';
import type { FrameRequest } from './types';

export interface FramePlan {
  draws: Draw[];
  halfExtent: Position;
  isOpaque: boolean;
}

/** Returns whether every pixel of every frame of `design` is opaque. */
export function isDesignOpaque({ backgroundColor, points }: Design): boolean {
  'worklet';
  return backgroundColor.a === 1 || points.every(({ color }) => color.a === 1);
}

export function isFrameOpaque({ design, flattenAlpha }: FrameRequest): boolean {
  'worklet';
  return flattenAlpha || isDesignOpaque(design);
}

function getMeshScene({
  design,
  timeSec,
  flattenAlpha,
}: FrameRequest): MeshScene {
  'worklet';
  return {
    ...createMeshScene(design),
    points: shiftColors(design, timeSec),
    backgroundColor: flattenAlpha
      ? { ...design.backgroundColor, a: 1 }
      : design.backgroundColor,
  };
}

/** Computes everything about a frame that needs no GPU. */
export function planFrame(
  request: FrameRequest,
  meshCache?: MeshCache,
): FramePlan {
  'worklet';
  const { size, colorSpace, isDrawnOnce } = request;
  const region = request.region ?? { x: 0, y: 0, ...size };
  const scene = getMeshScene(request);
  const mesh = getSolvedMesh(meshCache ?? createMeshCache(), scene, colorSpace);
  const passes = listMovedPasses(
    isDrawnOnce ? createGenericMesh(mesh, scene, colorSpace) : mesh,
    request,
  );
  return {
    draws: planDraws(passes, size, region),
    halfExtent: getHalfExtent(size),
    isOpaque: isFrameOpaque(request),
  };
}
