import type { Uniforms } from '@shopify/react-native-skia';
import {
  LINEAR_SRGB_TO_P3,
  LMS_TO_LINEAR_RGB,
  type Matrix3,
} from '../../color/conversion';
import type { ColorSpace } from '../../color/types';
import type { Design } from '../../document/types';
import { getPixelsPerUnit } from '../../shader/artworkUnits';
import type { ShaderPass } from '../../shader/shaderPass';
import type { Size } from '../../utils/geometry';
import { getChromaMoments, getChromaUniforms } from './chroma';
import { createFlow, getFlowUniforms } from './flow';
import { expandAlpha } from './gamut';
import { createKernels } from './kernels';
import { getMeshShader } from './meshShader';
import { getBlendSpace, getPointColors } from './pointColors';
import { estimateResolution } from './resolution';
import { solveCoefficients } from './solveCoefficients';

const IDENTITY_MATRIX: Matrix3 = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Fills unused uniforms. As a kernel, it has a negligible weight everywhere. */
const UNUSED_VECTOR = [0, 0, 0, 1e6];

const GET_COLOR_SOURCE = `
float4 getColor(float2 position, float4 inputColor) {
  return getMeshColor(0.5 + 0.5 * position / halfExtent);
}
`;

interface SolvedMesh {
  /** Defines `getMeshColor`. */
  source: string;
  uniforms: Uniforms;
  /** Texels along a canvas edge that keep bilinear interpolation within one level. */
  resolution: number;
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
  const { source, capacity } = getMeshShader(points.length);
  const padToCapacity = (vectors: number[][]) =>
    Array.from(
      { length: capacity },
      (_, index) => vectors[index] ?? UNUSED_VECTOR,
    );

  return {
    source,
    uniforms: {
      ...getFlowUniforms(flow),
      ...getChromaUniforms(colors),
      kernels: padToCapacity(
        kernels.map(({ x, y, distanceScale, centerFalloff }) => [
          x,
          y,
          distanceScale,
          centerFalloff,
        ]),
      ),
      colors: padToCapacity(coefficients.map(row => row.slice(0, 4))),
      chromaMoments: padToCapacity(coefficients.map(row => row.slice(4))),
      minOklab: channels.map(values => Math.min(...values)),
      maxOklab: channels.map(values => Math.max(...values)),
      lmsToBlendSpace: LMS_TO_LINEAR_RGB[blendSpace],
      blendToOutputSpace:
        blendSpace === outputSpace ? IDENTITY_MATRIX : LINEAR_SRGB_TO_P3,
    },
    resolution: estimateResolution(kernels, colors, coefficients, flow),
  };
}

/** Returns the pass that draws the points of `design` over its fill. */
export function createMeshPass(
  design: Design,
  outputSpace: ColorSpace,
  size: Size,
): ShaderPass {
  'worklet';
  const { source, uniforms, resolution } = solveMesh(design, outputSpace);
  // Large outputs get a finer field, which costs little beside their last pass.
  const minResolution = 5 * Math.sqrt(Math.min(size.width, size.height));
  const scale = Math.max(resolution, minResolution) * getPixelsPerUnit(size);
  const maxAxisDensity = { x: scale / size.width, y: scale / size.height };
  return {
    source: source + GET_COLOR_SOURCE,
    uniforms,
    sampleRadius: 0,
    density: Math.max(maxAxisDensity.x, maxAxisDensity.y),
    maxAxisDensity,
  };
}
