import type { Uniforms } from '@shopify/react-native-skia';
import type { EffectLayer } from '../document/types';
import type { EffectPass } from '../effects/definition';
import type { LayerArea } from '../effects/layerArea';
import { getHalfExtent } from '../shader/artworkUnits';
import { COPY_PASS, type ShaderPass } from '../shader/shaderPass';
import { getAreaExtent } from './areaExtent';
import { getAreaGeometry } from './areaGeometry';
import { getOverscanExtent, type Extent } from './extent';
import type { FrameRequest } from './types';

/** A feather reduces a displacement by at most this many times its own radius, and cross-fades the rest. */
const MAX_FEATHER_SLOPE = 8;

/** Mixes the output of a pass with that of an earlier one, by a layer's opacity and area. */
export interface LayerBlend {
  baseIndex: number;
  shape: LayerArea['shape'] | 'whole' | 'empty';
  /** Outside it the output is that of the base. Absent means no limit. */
  extent?: Extent;
  /** Those that `blendShader.ts` declares. */
  uniforms: Uniforms;
}

export interface LayerPass extends ShaderPass {
  blend?: LayerBlend;
}

export function isBlended({ opacity, area }: EffectLayer): boolean {
  'worklet';
  return opacity < 1 || area !== undefined;
}

type Coverage = Omit<LayerBlend, 'baseIndex'>;

function getCoverage(
  { area }: EffectLayer,
  { isDisplacing, sampleRadius }: ShaderPass,
  { design, size }: FrameRequest,
): Coverage {
  'worklet';
  if (!area) {
    return { shape: 'whole', uniforms: { minStrength: 1 } };
  }
  const { x, y } = getHalfExtent(size);
  const geometry = getAreaGeometry(area, design, {
    width: 2 * x,
    height: 2 * y,
  });
  const { center, normal, radius, featherRadius } = geometry;
  const strengthRange =
    isDisplacing && sampleRadius > 0
      ? (MAX_FEATHER_SLOPE * featherRadius) / sampleRadius
      : 0;
  return {
    shape: area.shape,
    extent: getAreaExtent(area, geometry, getOverscanExtent(size)),
    uniforms: {
      areaCenter: { x: center.x - x, y: center.y - y },
      areaNormal: normal,
      areaRadius: radius,
      areaSign: area.inverted ? -1 : 1,
      featherRadius,
      minStrength: Math.max(0, 1 - strengthRange),
    },
  };
}

/** Returns passes that blend in each partial output, from the strongest to the weakest, at its own density. */
function createPartialBlends(
  passes: EffectPass[],
  firstIndex: number,
  { shape, uniforms }: Coverage,
): LayerPass[] {
  'worklet';
  const partials = passes
    .map((pass, offset) => ({ ...pass, baseIndex: firstIndex + offset }))
    .filter(pass => pass.partialStrength !== undefined);
  return partials
    .map(
      (
        { baseIndex, partialStrength = 0, density, maxAxisDensity, axis },
        index,
      ) => {
        const coverageRange = [
          partialStrength,
          partials[index + 1]?.partialStrength ?? 1,
        ];
        const blend = {
          baseIndex,
          shape,
          uniforms: { ...uniforms, coverageRange, layerOpacity: 1 },
        };
        return { ...COPY_PASS, density, maxAxisDensity, axis, blend };
      },
    )
    .reverse();
}

/** Returns `passes` with the opacity and area of `layer` applied. `input` is the last pass below it. */
export function addLayerBlend(
  passes: EffectPass[],
  layer: EffectLayer,
  input: { index: number; density: number },
  request: FrameRequest,
): LayerPass[] {
  'worklet';
  const lastPass = passes[passes.length - 1];
  if (!lastPass || !isBlended(layer)) {
    return passes;
  }
  const coverage = getCoverage(layer, lastPass, request);
  const weakestStrength = Math.min(
    ...passes.map(pass => pass.partialStrength ?? 1),
  );
  const uniforms = {
    ...coverage.uniforms,
    coverageRange: [0, weakestStrength],
    layerOpacity: layer.opacity,
  };
  const blended = {
    density: layer.area ? Infinity : Math.max(input.density, lastPass.density),
    blend: { ...coverage, baseIndex: input.index, uniforms },
  };
  if (passes.length === 1 && !lastPass.sampleCount) {
    return [{ ...lastPass, ...blended }];
  }
  // Passes with several samples keep their own density, and a copy of the last is blended.
  return [
    ...passes,
    ...createPartialBlends(passes, input.index + 1, coverage),
    { ...COPY_PASS, ...blended },
  ];
}
