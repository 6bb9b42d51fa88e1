import type { Uniforms } from '@shopify/react-native-skia';
import type { ColorSpace } from '../../color/types';
import { getPlaneSize, mapToPlane } from '../../composition/planeUnits';
import { buildBlendShader } from './blendShader';
import { getChromaMoments, getChromaUniforms } from './chroma';
import { createFlow, getFlowUniforms } from './flow';
import { createFoldProfile, type FoldProfile } from './foldProfile';
import { getFoldUniform } from './foldShader';
import { getFoldSides, getVisibilities } from './foldSides';
import { expandAlpha } from './gamut';
import { getHueRange, getHueRangeUniforms } from './hueRange';
import { createKernels, type Kernel } from './kernels';
import type { MeshScene } from './meshScene';
import { buildMeshShader, getPointCapacity } from './meshShader';
import { getBlendSpace, getPointColors, type PointColor } from './pointColors';
import { estimateResolution } from './resolution';
import { solveCoefficients } from './solveCoefficients';

export interface SolvedMesh {
  /** Defines `getMeshColor`. */
  source: string;
  uniforms: Uniforms;
  foldProfiles: FoldProfile[];
  /** Texels along an edge of the composition that the blend needs, away from folds. */
  resolution: number;
}

/** Fills the shader's unused points with `filler`. Their gain is zero, so they have no weight. */
function padToCapacity<Value>(values: Value[], filler: Value): Value[] {
  'worklet';
  const unusedCount = getPointCapacity(values.length) - values.length;
  return values.concat(new Array<Value>(unusedCount).fill(filler));
}

function getKernelUniforms(kernels: Kernel[]): Uniforms {
  'worklet';
  const getValues = (key: keyof Kernel) => kernels.map(kernel => kernel[key]);
  return {
    kernelX: padToCapacity(getValues('x'), 0),
    kernelY: padToCapacity(getValues('y'), 0),
    kernelGain: padToCapacity(getValues('gain'), 0),
    kernelRadiusSquared: padToCapacity(getValues('radiusSquared'), 1),
  };
}

function getColorUniforms(
  colors: PointColor[],
  coefficients: number[][],
): Uniforms {
  'worklet';
  const l = colors.map(color => color.l);
  const a = colors.map(color => color.a);
  const b = colors.map(color => color.b);
  const displayedColors = colors.map(color => color.displayed);
  const hueRange = getHueRange(displayedColors);
  const rows = padToCapacity(coefficients, [0, 0, 0, 0, 0, 0, 0, 0]);
  return {
    ...getChromaUniforms(colors, hueRange),
    ...getHueRangeUniforms(hueRange, displayedColors),
    pointA: padToCapacity(a, 0),
    pointB: padToCapacity(b, 0),
    colors: rows.map(row => row.slice(0, 4)),
    chromaMoments: rows.map(row => row.slice(4)),
    minOklab: [l, a, b].map(values => Math.min(...values)),
    maxOklab: [l, a, b].map(values => Math.max(...values)),
  };
}

export function solveMesh(
  scene: MeshScene,
  outputSpace: ColorSpace,
): SolvedMesh {
  'worklet';
  const { points, folds, aspect } = scene;
  const foldProfiles = folds.map(fold => createFoldProfile(fold, aspect));
  const planePositions = points.map(point => mapToPlane(point, aspect));
  const foldSides = foldProfiles.map(profile =>
    getFoldSides(profile, planePositions),
  );
  const visibilities = getVisibilities(foldSides, points.length);
  const flow = createFlow(scene.flow, scene.flowSeed);
  const kernels = createKernels(points, flow, scene.softness, visibilities);

  const blendSpace = getBlendSpace(scene, outputSpace);
  const colors = getPointColors(scene, blendSpace);
  const coefficients = solveCoefficients(
    { positions: points, kernels, foldSides, visibilities },
    colors.map(color =>
      [color.l, color.a, color.b, expandAlpha(color.alpha)].concat(
        getChromaMoments(color),
      ),
    ),
  );

  const planeSize = getPlaneSize(aspect);
  const uniforms: Uniforms = {
    planeSize: [planeSize.width, planeSize.height],
    ...getFlowUniforms(flow),
    ...getKernelUniforms(kernels),
    ...getColorUniforms(colors, coefficients),
  };
  foldProfiles.forEach((profile, index) => {
    uniforms[`fold${index}`] = getFoldUniform(profile);
  });
  foldSides.forEach(({ sides }, index) => {
    uniforms[`sides${index}`] = padToCapacity(sides, 0);
  });
  return {
    source:
      buildBlendShader(blendSpace, outputSpace) +
      buildMeshShader(getPointCapacity(points.length), folds),
    uniforms,
    foldProfiles,
    resolution: estimateResolution(kernels, colors, coefficients, flow),
  };
}
