import type { ColorSpace } from '../../color/types';
import { callMemoized, type MemoCache } from '../../utils/memoCache';
import type { MeshScene } from './meshScene';
import { solveMesh, type SolvedMesh } from './solveMesh';

/** Holds the last solved mesh, and the result of each step of its solve. */
export type MeshCache = MemoCache;

export function createMeshCache(): MeshCache {
  'worklet';
  return {};
}

export function getSolvedMesh(
  cache: MeshCache,
  scene: MeshScene,
  outputSpace: ColorSpace,
): SolvedMesh {
  'worklet';
  return callMemoized(
    cache,
    'mesh',
    (newScene, space) => solveMesh(newScene, space, cache),
    scene,
    outputSpace,
  );
}
