import type { Uniform, Uniforms } from '@shopify/react-native-skia';
import type { ColorSpace } from '../../color/types';
import { MAX_FOLD_COUNT } from '../../document/limits';
import { buildBlendShader } from './blendShader';
import { FOLD_VECTOR_COUNTS, type FoldSlot } from './foldShader';
import type { MeshScene } from './meshScene';
import { buildMeshShader, POINT_UNIFORM_NAMES } from './meshShader';
import { getBlendSpace } from './pointColors';
import type { SolvedMesh } from './solveMesh';

// A mesh's own shader is specialised for its point count and its folds' shapes.
// The generic one draws the same picture, with unused points and folds as padding.

const POINT_CAPACITY_STEP = 12;
const MIN_FOLD_CAPACITY = 4;
const FLAG_VECTOR_COUNT = Math.ceil(MAX_FOLD_COUNT / 4);

/** In the layout of `getFoldUniform`: a straight line far outside the artwork, with no shadow or light. */
const UNUSED_FOLD_UNIFORM = [
  [0.1, 0, 0, 1],
  [0, 0, 0, 0],
  [1, 0, -100, 0],
].flat();

function padUniform(
  uniform: Uniform | undefined,
  length: number,
  filler = 0,
): number[] {
  'worklet';
  const values = (uniform ?? []) as number[];
  return Array.from({ length }, (_, index) => values[index] ?? filler);
}

/** Returns `mesh`, which was solved from `scene`, with the generic source and its uniforms. */
export function createGenericMesh(
  mesh: SolvedMesh,
  scene: MeshScene,
  outputSpace: ColorSpace,
): SolvedMesh {
  'worklet';
  const { points, folds } = scene;
  const pointCapacity =
    Math.ceil(points.length / POINT_CAPACITY_STEP) * POINT_CAPACITY_STEP;
  const foldCapacity =
    folds.length > 0 ? Math.max(folds.length, MIN_FOLD_CAPACITY) : 0;

  const ringFlags = folds.map(({ shape }) => (shape === 'ring' ? 1 : 0));
  const uniforms: Uniforms = {
    ...mesh.uniforms,
    ringFlags: padUniform(ringFlags, 4 * FLAG_VECTOR_COUNT),
  };
  for (const name of POINT_UNIFORM_NAMES) {
    const filler = name === 'kernelRadiusSquared' ? 1 : 0;
    uniforms[name] = padUniform(uniforms[name], pointCapacity, filler);
  }
  for (let index = 0; index < foldCapacity; index++) {
    uniforms[`sides${index}`] = padUniform(
      uniforms[`sides${index}`],
      pointCapacity,
    );
    uniforms[`fold${index}`] = padUniform(
      uniforms[`fold${index}`] ?? UNUSED_FOLD_UNIFORM,
      4 * FOLD_VECTOR_COUNTS.any,
    );
  }
  const slots = new Array<FoldSlot>(foldCapacity).fill({ shape: 'any' });
  const source =
    buildBlendShader(getBlendSpace(scene, outputSpace), outputSpace) +
    `uniform float4 ringFlags[${FLAG_VECTOR_COUNT}];` +
    buildMeshShader(pointCapacity, slots);
  return { ...mesh, source, uniforms };
}
