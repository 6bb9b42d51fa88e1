import type { ColorSpace } from '../../color/types';
import type { MeshScene } from './meshScene';
import { solveMesh, type SolvedMesh } from './solveMesh';

/** Holds the last solved mesh. */
export interface MeshCache {
  entry: { key: string; mesh: SolvedMesh } | null;
}

export function createMeshCache(): MeshCache {
  'worklet';
  return { entry: null };
}

/** Scenes are compared by value, since a design from another thread is always a new copy. */
export function getSolvedMesh(
  cache: MeshCache,
  scene: MeshScene,
  outputSpace: ColorSpace,
): SolvedMesh {
  'worklet';
  const key = JSON.stringify([scene, outputSpace]);
  if (cache.entry?.key !== key) {
    cache.entry = { key, mesh: solveMesh(scene, outputSpace) };
  }
  return cache.entry.mesh;
}
