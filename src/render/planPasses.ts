import type { EffectLayer } from '../document/types';
import type { LayerResampling } from '../effects/definition';
import { EFFECTS } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { getHalfExtent, getPixelsPerUnit } from '../shader/artworkUnits';
import type { ShaderPass } from '../shader/shaderPass';
import type { Position, Rect, Size } from '../utils/geometry';
import { getFittingDensity, getTexelBounds } from './passBounds';

interface LayerPass extends ShaderPass {
  /** Below 1 only for the last pass of a layer. */
  opacity: number;
  isLastInLayer: boolean;
}

export interface PlannedPass extends LayerPass {
  /** Texels per unit of a grid that starts at the artwork's top left corner. */
  gridDensity: Position;
  /** The texels of that grid to draw. */
  bounds: Rect;
  /** The final pass draws on the caller's canvas, the others on working surfaces. */
  isFinal: boolean;
}

const UPSCALE_SOURCE = `
float4 getColor(float2 position, float4 inputColor) {
  return inputColor;
}
`;

/** Returns the highest density whose detail is still visible through `layers`. */
function getDensityLimit(layers: EffectLayer[], pixelsPerUnit: number): number {
  'worklet';
  const limits = layers.map(layer => {
    const { getMaxInputDensity } = EFFECTS[layer.type];
    return getMaxInputDensity && layer.opacity === 1
      ? getMaxInputDensity(layer.params)
      : Infinity;
  });
  return Math.min(pixelsPerUnit, ...limits);
}

function getLayerResampling(
  { type, params, opacity }: EffectLayer,
  density: number,
): LayerResampling | null {
  'worklet';
  const { getResampling } = EFFECTS[type];
  return getResampling ? { ...getResampling(params, density), opacity } : null;
}

/** `layers` must have resolved params. */
function listPasses(
  meshPass: ShaderPass,
  layers: EffectLayer[],
  size: Size,
): LayerPass[] {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  const halfExtent = getHalfExtent(size);
  let density = Math.min(
    meshPass.density,
    getDensityLimit(layers, pixelsPerUnit),
  );
  const passes = [{ ...meshPass, density, opacity: 1, isLastInLayer: true }];
  const resamplings = layers.map(layer =>
    getLayerResampling(layer, pixelsPerUnit),
  );

  layers.forEach((layer, layerIndex) => {
    const inputDensity = density;
    const limit = getDensityLimit(layers.slice(layerIndex + 1), pixelsPerUnit);
    const layerPasses = EFFECTS[layer.type].createPasses(layer.params, {
      inputDensity,
      maxDensity: limit,
      resamplingAbove: resamplings
        .slice(layerIndex + 1)
        .filter(resampling => resampling !== null),
      halfExtent,
    });
    layerPasses.forEach((pass, passIndex) => {
      const isLastInLayer = passIndex === layerPasses.length - 1;
      const opacity = isLastInLayer ? layer.opacity : 1;
      const minDensity = opacity < 1 ? inputDensity : 0;
      density = Math.min(limit, Math.max(minDensity, pass.density));
      passes.push({ ...pass, density, opacity, isLastInLayer });
    });
  });

  if (density < pixelsPerUnit) {
    passes.push({
      source: UPSCALE_SOURCE,
      uniforms: {},
      sampleRadius: 0,
      density: pixelsPerUnit,
      opacity: 1,
      isLastInLayer: true,
    });
  }
  return passes;
}

/** Returns the passes that draw `region`, in order. */
export function planPasses(
  meshPass: ShaderPass,
  layers: EffectLayer[],
  size: Size,
  region: Rect,
): PlannedPass[] {
  'worklet';
  const drawnLayers = layers
    .filter(layer => layer.visible && layer.opacity > 0)
    .map(layer => ({ ...layer, params: resolveEffectParams(layer) }));
  // Walks from the last pass to the first, accumulating how far they sample.
  let margin = 0;
  return listPasses(meshPass, drawnLayers, size)
    .reverse()
    .map((pass, index) => {
      if (index === 0) {
        margin = pass.sampleRadius;
        const gridDensity = { x: pass.density, y: pass.density };
        return { ...pass, gridDensity, bounds: region, isFinal: true };
      }
      const density = Math.min(pass.density, getFittingDensity(size, margin));
      const gridDensity = {
        x: Math.min(density, pass.maxAxisDensity?.x ?? density),
        y: Math.min(density, pass.maxAxisDensity?.y ?? density),
      };
      const bounds = getTexelBounds(size, region, margin, gridDensity);
      margin += pass.sampleRadius + 1 / Math.min(gridDensity.x, gridDensity.y);
      return { ...pass, density, gridDensity, bounds, isFinal: false };
    })
    .reverse();
}
