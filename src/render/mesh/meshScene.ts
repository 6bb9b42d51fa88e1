import { getCompositionAspect } from '../../composition/framing';
import type { Design } from '../../document/types';

/** Everything that the solve of a mesh reads. Framing and effects are no part of it. */
export interface MeshScene extends Pick<
  Design,
  'points' | 'folds' | 'backgroundColor' | 'flow' | 'flowSeed' | 'softness'
> {
  /** The composition's width over its height. */
  aspect: number;
}

/** Returns the scene of `design` at rest. */
export function createMeshScene(design: Design): MeshScene {
  'worklet';
  const { points, folds, backgroundColor, flow, flowSeed, softness } = design;
  const aspect = getCompositionAspect(design);
  return { points, folds, backgroundColor, flow, flowSeed, softness, aspect };
}
