import type { Uniforms } from '@shopify/react-native-skia';
import type { ColorSpace } from '../../color/types';
import { getPlaneSize, mapToPlane } from '../../composition/planeUnits';
import type { Fold } from '../../document/types';
import type { Position } from '../../utils/geometry';
import {
  callMemoized,
  mapMemoized,
  type MemoCache,
} from '../../utils/memoCache';
import { buildBlendShader } from './blendShader';
import { getChromaUniforms } from './chroma';
import { createFlow, getFlowUniforms } from './flow';
import { createFoldProfile, type FoldProfile } from './foldProfile';
import { getFoldUniform } from './foldShader';
import { getPointSide } from './foldSides';
import { getHueRange, getHueRangeUniforms } from './hueRange';
import { createMeshGeometry } from './meshGeometry';
import type { MeshScene } from './meshScene';
import { buildMeshShader } from './meshShader';
import {
  getBlendSpace,
  getPointColors,
  replaceFaintColors,
  type PointColor,
} from './pointColors';
import { createPointLayout } from './pointLayout';
import {
  getChannelUniforms,
  getKernelUniforms,
  getPointCapacity,
  getPointHueUniforms,
  padToCapacity,
} from './pointUniforms';
import { estimateResolution } from './resolution';
import { solveCoefficients } from './solveCoefficients';

export interface SolvedMesh {
  /** Defines `getMeshColor`. */
  source: string;
  uniforms: Uniforms;
  foldProfiles: FoldProfile[];
  /** Texels along an edge of the composition that the blend needs, away from folds. */
  resolution: number;
  /** That of the solve. It also keeps the steps of the edge strips between frames. */
  cache: MemoCache;
}

function getBlendUniforms(colors: PointColor[]): Uniforms {
  'worklet';
  const distinctColors = [...new Set(colors)];
  const channels = (['l', 'a', 'b'] as const).map(channel =>
    distinctColors.map(color => color[channel]),
  );
  const displayedColors = distinctColors.map(color => color.displayed);
  const hueRange = getHueRange(displayedColors);
  return {
    ...getChromaUniforms(colors, hueRange),
    ...getHueRangeUniforms(hueRange, displayedColors),
    ...getPointHueUniforms(colors),
    minOklab: channels.map(values => Math.min(...values)),
    maxOklab: channels.map(values => Math.max(...values)),
  };
}

function solveFolds(
  folds: Fold[],
  points: Position[],
  aspect: number,
  cache: MemoCache,
) {
  'worklet';
  const foldProfiles = folds.map((fold, index) =>
    callMemoized(cache, `profile${index}`, createFoldProfile, fold, aspect),
  );
  const positions = mapMemoized(cache, 'positions', mapToPlane, points, aspect);
  const foldSides = foldProfiles.map((profile, index) => {
    const pointSides = mapMemoized(
      cache,
      `sides${index}`,
      getPointSide,
      positions,
      profile,
    );
    return {
      sides: pointSides.map(({ side }) => side),
      coverages: pointSides.map(({ coverage }) => coverage),
    };
  });
  return { foldProfiles, foldSides };
}

/** Each step whose inputs equal those of the last solve with `cache` is skipped. */
export function solveMesh(
  scene: MeshScene,
  outputSpace: ColorSpace,
  cache: MemoCache = {},
): SolvedMesh {
  'worklet';
  const { points, folds, aspect } = scene;
  const placements = points.map(({ x, y, influence }) => ({ x, y, influence }));
  const { foldProfiles, foldSides } = solveFolds(
    folds,
    placements,
    aspect,
    cache,
  );
  const flow = callMemoized(
    cache,
    'flow',
    createFlow,
    scene.flow,
    scene.flowSeed,
  );
  const layout = callMemoized(
    cache,
    'layout',
    createPointLayout,
    placements,
    flow,
  );
  const { kernels, factorRows } = callMemoized(
    cache,
    'geometry',
    createMeshGeometry,
    layout,
    foldSides,
    scene.softness,
  );

  const blendSpace = getBlendSpace(scene, outputSpace);
  const filledColors = callMemoized(
    cache,
    'colors',
    getPointColors,
    points.map(point => point.color),
    scene.backgroundColor,
    blendSpace,
  );
  const colors = replaceFaintColors(filledColors, points);
  const coefficients = solveCoefficients(factorRows, colors);

  const capacity = getPointCapacity(points.length);
  const planeSize = getPlaneSize(aspect);
  const uniforms: Uniforms = {
    planeSize: [planeSize.width, planeSize.height],
    ...getFlowUniforms(flow),
    ...getKernelUniforms(kernels),
    ...getChannelUniforms(coefficients),
    ...callMemoized(cache, 'blend', getBlendUniforms, colors),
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
      callMemoized(
        cache,
        'source',
        buildMeshShader,
        capacity,
        folds.map(({ shape }) => ({ shape })),
      ),
    uniforms,
    foldProfiles,
    resolution: estimateResolution(kernels, colors, coefficients, flow),
    cache,
  };
}
