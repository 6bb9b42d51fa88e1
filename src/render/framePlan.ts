import type { EffectLayer } from '../document/types';
import { EFFECTS } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import type { Position, Rect, Size } from '../utils/geometry';
import { OVERSCAN } from './passShader';
import type { ShaderPass } from './types';

/** The texture limit of the smallest GPUs, less the texels added by rounding outward. */
const MAX_SURFACE_EDGE = 4096 - 4;
/** Regions up to this edge are guaranteed to need no larger working surface. */
const MAX_REGION_EDGE = 3840;

interface LayerPass extends ShaderPass {
  /** Below 1 only for the last pass of a layer. */
  opacity: number;
  isLastInLayer: boolean;
}

export interface PlannedPass extends LayerPass {
  /** The texels to draw, on a grid of `density` that starts at the artwork's top left. */
  bounds: Rect;
}

export function getPixelsPerUnit({ width, height }: Size): number {
  'worklet';
  return Math.sqrt(width * height);
}

/** Returns half of the artwork's width and height, in artwork units. */
export function getHalfExtent(size: Size): Position {
  'worklet';
  const scale = 0.5 / getPixelsPerUnit(size);
  return { x: size.width * scale, y: size.height * scale };
}

const UPSCALE_SOURCE = `
float4 getColor(float2 position) {
  return sampleInput(position);
}
`;

/** Returns the highest density whose detail is still visible through `layers`. */
function getDensityLimit(layers: EffectLayer[], pixelsPerUnit: number): number {
  'worklet';
  const limits = layers.map(layer => {
    const { getMaxInputDensity } = EFFECTS[layer.type];
    return getMaxInputDensity && layer.opacity === 1
      ? getMaxInputDensity(resolveEffectParams(layer))
      : Infinity;
  });
  return Math.min(pixelsPerUnit, ...limits);
}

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

  layers.forEach((layer, layerIndex) => {
    const inputDensity = density;
    const limit = getDensityLimit(layers.slice(layerIndex + 1), pixelsPerUnit);
    const layerPasses = EFFECTS[layer.type].createPasses(
      resolveEffectParams(layer),
      { inputDensity, halfExtent },
    );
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

/** Returns the texels that bilinear samples read within `margin` units of `region`. */
function getTexelBounds(
  size: Size,
  region: Rect,
  margin: number,
  density: number,
): Rect {
  'worklet';
  const scale = density / getPixelsPerUnit(size);
  const getStart = (start: number) =>
    Math.floor(
      Math.max(start * scale - margin * density, -OVERSCAN * density) - 0.5,
    );
  const getEnd = (end: number, artworkEnd: number) =>
    Math.ceil(
      Math.min(
        end * scale + margin * density,
        artworkEnd * scale + OVERSCAN * density,
      ) + 0.5,
    );
  const x = getStart(region.x);
  const y = getStart(region.y);
  return {
    x,
    y,
    width: getEnd(region.x + region.width, size.width) - x,
    height: getEnd(region.y + region.height, size.height) - y,
  };
}

/**
 * Returns the highest density at which the largest region and its `margin` fit
 * in one surface. It ignores the actual region, so that all tiles agree.
 */
function getFittingDensity(size: Size, margin: number): number {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  const longEdge = Math.max(size.width, size.height);
  const extent = Math.min(
    longEdge / pixelsPerUnit + 2 * OVERSCAN,
    MAX_REGION_EDGE / pixelsPerUnit + 2 * margin,
  );
  return MAX_SURFACE_EDGE / extent;
}

/** Returns the passes that draw `region`, in order. The last one covers exactly `region`. */
export function planFrame(
  meshPass: ShaderPass,
  layers: EffectLayer[],
  size: Size,
  region: Rect,
): PlannedPass[] {
  'worklet';
  const drawnLayers = layers.filter(
    layer => layer.visible && layer.opacity > 0,
  );
  // Walks from the last pass to the first, accumulating how far they sample.
  let margin = 0;
  return listPasses(meshPass, drawnLayers, size)
    .reverse()
    .map((pass, index) => {
      if (index === 0) {
        margin = pass.sampleRadius;
        return { ...pass, bounds: region };
      }
      const density = Math.min(pass.density, getFittingDensity(size, margin));
      const bounds = getTexelBounds(size, region, margin, density);
      margin += pass.sampleRadius + 1 / density;
      return { ...pass, density, bounds };
    })
    .reverse();
}
