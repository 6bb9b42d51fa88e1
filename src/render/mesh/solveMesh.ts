import type { Uniforms } from '@shopify/react-native-skia';
import type { ColorSpace } from '../../color/types';
import { getPlaneSize, mapToPlane } from '../../composition/planeUnits';
import { buildBlendShader } from './blendShader';
import { getChromaMoments, getChromaUniforms } from './chroma';
import { createFlow, getFlowUniforms } from './flow';
import { createFoldProfile, type FoldProfile } from './foldProfile';
import { getFoldUniform } from './foldShader';
import { getFoldSides } from './foldSides';
import { expandAlpha } from './gamut';
import { getHueRange, getHueRangeUniforms } from './hueRange';
import { createKernels } from './kernels';
import type { MeshScene } from './meshScene';
import { buildMeshShader } from './meshShader';
import { getBlendSpace, getPointColors, type PointColor } from './pointColors';
import {
  getChannelUniforms,
  getKernelUniforms,
  getPointCapacity,
  padToCapacity,
} from './pointUniforms';
import { listPointRegions, mixVisibilities } from './regions';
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

function getBlendUniforms(colors: PointColor[]): Uniforms {
  'worklet';
  const channels = (['l', 'a', 'b'] as const).map(channel =>
    colors.map(color => color[channel]),
  );
  const displayedColors = colors.map(color => color.displayed);
  const hueRange = getHueRange(displayedColors);
  return {
    ...getChromaUniforms(colors, hueRange),
    ...getHueRangeUniforms(hueRange, displayedColors),
    minOklab: channels.map(values => Math.min(...values)),
    maxOklab: channels.map(values => Math.max(...values)),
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
  const pointRegions = listPointRegions(foldSides, points.length);
  const visibilities = pointRegions.map(mixVisibilities);
  const flow = createFlow(scene.flow, scene.flowSeed);
  const kernels = createKernels(points, flow, scene.softness, visibilities);

  const blendSpace = getBlendSpace(scene, outputSpace);
  const colors = getPointColors(scene, blendSpace);
  const coefficients = solveCoefficients(
    { positions: points, kernels, pointRegions, visibilities },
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
    ...getChannelUniforms(colors, coefficients),
    ...getBlendUniforms(colors),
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
