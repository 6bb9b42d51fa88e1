import type { Uniforms } from '@shopify/react-native-skia';
import {
  LINEAR_SRGB_TO_P3,
  LMS_TO_LINEAR_RGB,
  type Matrix3,
} from '../../color/conversion';
import { POINT_COUNT_RANGE } from '../../document/limits';
import type { ColorSpace, Design } from '../../document/types';
import type { Position } from '../../utils/geometry';
import type { ShaderPass } from '../types';
import { getChromaMoments, getChromaUniforms } from './chroma';
import { createFlow, getFlowUniforms, type Flow } from './flow';
import { expandAlpha } from './gamut';
import { createKernels, type Kernel } from './kernels';
import { MESH_SHADER } from './meshShader';
import { getBlendSpace, getPointColors } from './pointColors';
import { solveCoefficients } from './solveCoefficients';

const IDENTITY_MATRIX: Matrix3 = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

const MESH_PASS_SOURCE = `
${MESH_SHADER}

float4 getColor(float2 position) {
  return getMeshColor(0.5 + 0.5 * position / halfExtent);
}
`;

interface SolvedMesh {
  /** The uniforms of `MESH_SHADER`. */
  uniforms: Uniforms;
  /** Texels along a canvas edge that keep bilinear interpolation within one level. */
  resolution: number;
}

function padToMaxPointCount(vectors: number[][]): Float32Array {
  'worklet';
  const values = new Float32Array(POINT_COUNT_RANGE.max * 4);
  values.set(vectors.flat());
  return values;
}

function estimateResolution(kernels: Kernel[], flow: Flow): number {
  'worklet';
  const minRadius = Math.sqrt(
    Math.min(
      ...kernels.map(kernel => kernel.centerFalloff / kernel.distanceScale),
    ),
  );
  const kernelResolution = 70 / Math.sqrt(minRadius);
  const foldStretch = Math.sqrt(1 + flow.foldDepth / flow.foldWidth);
  return kernelResolution * (1 + 0.5 * flow.waveSlope) * foldStretch;
}

export function solveMesh(design: Design, outputSpace: ColorSpace): SolvedMesh {
  'worklet';
  const { points } = design;
  const blendSpace = getBlendSpace(design, outputSpace);
  const flow = createFlow(design.flow, design.flowSeed);
  const kernels = createKernels(points, flow, design.softness);
  const colors = getPointColors(design, blendSpace);
  const targets = colors.map(color => [
    color.l,
    color.a,
    color.b,
    expandAlpha(color.alpha),
    ...getChromaMoments(color),
  ]);
  const coefficients = solveCoefficients(kernels, points, targets);
  const channels = (['l', 'a', 'b'] as const).map(channel =>
    colors.map(color => color[channel]),
  );

  return {
    uniforms: {
      ...getFlowUniforms(flow),
      ...getChromaUniforms(colors),
      kernels: padToMaxPointCount(
        kernels.map(({ x, y, distanceScale, centerFalloff }) => [
          x,
          y,
          distanceScale,
          centerFalloff,
        ]),
      ),
      colors: padToMaxPointCount(coefficients.map(row => row.slice(0, 4))),
      chromaMoments: padToMaxPointCount(coefficients.map(row => row.slice(4))),
      pointCount: points.length,
      minOklab: channels.map(values => Math.min(...values)),
      maxOklab: channels.map(values => Math.max(...values)),
      lmsToBlendSpace: LMS_TO_LINEAR_RGB[blendSpace],
      blendToOutputSpace:
        blendSpace === outputSpace ? IDENTITY_MATRIX : LINEAR_SRGB_TO_P3,
    },
    resolution: estimateResolution(kernels, flow),
  };
}

/** Returns the pass that draws the points of `design` over its fill. */
export function createMeshPass(
  design: Design,
  outputSpace: ColorSpace,
  halfExtent: Position,
): ShaderPass {
  'worklet';
  const { uniforms, resolution } = solveMesh(design, outputSpace);
  const shortEdge = 2 * Math.min(halfExtent.x, halfExtent.y);
  return {
    source: MESH_PASS_SOURCE,
    uniforms,
    sampleRadius: 0,
    density: resolution / shortEdge,
  };
}
