import type { Uniforms } from '@shopify/react-native-skia';
import type { EffectLayer } from '../document/types';
import type { EffectPass } from '../effects/definition';
import type { LayerArea } from '../effects/layerArea';
import { getHalfExtent } from '../shader/artworkUnits';
import { COPY_PASS, type ShaderPass } from '../shader/shaderPass';
import { getItem } from '../utils/getItem';
import { getAreaGeometry } from './areaGeometry';
import type { FrameRequest } from './types';

/** A feather reduces a displacement by at most this many times its own radius, and cross-fades the rest. */
const MAX_FEATHER_SLOPE = 8;

/** Mixes the output of a pass with that of an earlier one, by a layer's opacity and area. */
export interface LayerBlend {
  baseIndex: number;
  shape: LayerArea['shape'] | 'whole';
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

function getAreaUniforms(
  area: LayerArea,
  { design, size }: FrameRequest,
  { isDisplacing, sampleRadius }: ShaderPass,
): Uniforms {
  'worklet';
  const { x, y } = getHalfExtent(size);
  const { center, normal, radius, featherRadius } = getAreaGeometry(
    area,
    design,
    { width: 2 * x, height: 2 * y },
  );
  const strengthRange =
    isDisplacing && sampleRadius > 0
      ? (MAX_FEATHER_SLOPE * featherRadius) / sampleRadius
      : 0;
  return {
    areaCenter: { x: center.x - x, y: center.y - y },
    areaNormal: normal,
    areaRadius: radius,
    areaSign: area.inverted ? -1 : 1,
    featherRadius,
    minStrength: Math.max(0, 1 - strengthRange),
  };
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
  const { area } = layer;
  const areaUniforms = area
    ? getAreaUniforms(area, request, lastPass)
    : { minStrength: 1 };
  const createBlend = (
    baseIndex: number,
    coverageRange: number[],
    layerOpacity: number,
  ): LayerBlend => ({
    baseIndex,
    shape: area?.shape ?? 'whole',
    uniforms: { ...areaUniforms, coverageRange, layerOpacity },
  });

  // From the strongest partial output to the weakest, each at its own density.
  const partialBlends: LayerPass[] = [];
  let upperStrength = 1;
  for (let offset = passes.length - 1; offset >= 0; offset--) {
    const { partialStrength, density, maxAxisDensity, axis } = getItem(
      passes,
      offset,
    );
    if (partialStrength !== undefined) {
      const range = [partialStrength, upperStrength];
      const blend = createBlend(input.index + 1 + offset, range, 1);
      partialBlends.push({
        ...COPY_PASS,
        density,
        maxAxisDensity,
        axis,
        blend,
      });
      upperStrength = partialStrength;
    }
  }

  const blended = {
    density: area ? Infinity : Math.max(input.density, lastPass.density),
    blend: createBlend(input.index, [0, upperStrength], layer.opacity),
  };
  // A pass with several samples keeps its own density, and a copy of it is blended.
  return lastPass.sampleCount || partialBlends.length > 0
    ? [...passes, ...partialBlends, { ...COPY_PASS, ...blended }]
    : [...passes.slice(0, -1), { ...lastPass, ...blended }];
}
