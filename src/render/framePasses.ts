import { convertToSpace } from '../color/conversion';
import { hasMovement } from '../composition/animatePoints';
import { INTENSITY_RANGE } from '../document/limits';
import type { EffectLayer } from '../document/types';
import type { LayerLoop } from '../effects/definition';
import { EFFECTS } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { getHalfExtent, getPixelsPerUnit } from '../shader/artworkUnits';
import { COPY_PASS, type ShaderPass } from '../shader/shaderPass';
import { getItem } from '../utils/getItem';
import { addLayerBlend, isBlended, type LayerPass } from './layerBlend';
import { getAxisDensity, getDensityScale, isWorthStoring } from './texelGrid';
import type { FrameRequest } from './types';

/** A pass reads the output of the one before it. Its density is finite. */
export interface FramePass extends LayerPass {
  index: number;
  /** The output is the input of the layer being edited, so later frames can reuse it. */
  isReusable?: boolean;
  /** The output has less than a draft's density. It is read with one sample, so that its reader keeps the shader it has at rest. */
  isDraftQuality?: boolean;
}

/** Returns the highest density whose detail is still visible through `layers`. */
function getDensityLimit(layers: EffectLayer[], request: FrameRequest): number {
  'worklet';
  const limits = layers.map(layer => {
    const { getMaxInputDensity } = EFFECTS[layer.type];
    return getMaxInputDensity && !isBlended(layer)
      ? getMaxInputDensity(layer.params)
      : Infinity;
  });
  return Math.min(
    getPixelsPerUnit(request.size),
    getDensityScale(request) * Math.min(...limits),
  );
}

function getLoop({ design, timeSec }: FrameRequest): LayerLoop | undefined {
  'worklet';
  const { durationSec, intensity } = design.motion;
  return hasMovement(design.motion)
    ? {
        phase: (timeSec / durationSec) % 1,
        durationSec,
        intensity: intensity / INTENSITY_RANGE.max,
      }
    : undefined;
}

/** Returns a small pass and, where that saves work, a second one that keeps `detail`. */
function splitDetail(
  { detail, ...pass }: ShaderPass,
  densityLimit: number,
): ShaderPass[] {
  'worklet';
  if (!detail) {
    return [pass];
  }
  const detailPass = {
    ...pass,
    uniforms: detail.uniforms,
    density: densityLimit,
    maxAxisDensity: undefined,
  };
  return isWorthStoring(getAxisDensity(pass), getAxisDensity(detailPass))
    ? [...(detail.smallPasses ?? [pass]), { ...detailPass, detail }]
    : [detailPass];
}

/** Returns the passes of the mesh, of each drawn layer, and a last one at full resolution. */
export function listFramePasses(
  meshPass: ShaderPass,
  request: FrameRequest,
  createPassesAbove?: (
    layerId: string | undefined,
    input: ShaderPass,
  ) => ShaderPass[],
): FramePass[] {
  'worklet';
  const { design, size, colorSpace, editedLayerId, draftScale = 1 } = request;
  const layers = design.effects
    .filter(layer => layer.visible && layer.opacity > 0)
    .map(layer => ({ ...layer, params: resolveEffectParams(layer) }));
  const getLimitBelow = (layerIndex: number) =>
    getDensityLimit(layers.slice(layerIndex), request);

  const passes: FramePass[] = [];
  const appendBelow = (layerIndex: number, newPasses: LayerPass[]) => {
    const densityLimit = getLimitBelow(layerIndex);
    newPasses.forEach(pass => {
      const density = Math.min(pass.density, densityLimit);
      const isDraftQuality = draftScale < 1 && density < getPixelsPerUnit(size);
      passes.push({ ...pass, density, isDraftQuality, index: passes.length });
    });
  };
  // Directly above the mesh, the `layerId` is undefined.
  const insertBelow = (layerIndex: number) => {
    const input = getItem(passes, passes.length - 1);
    const layerId = layers[layerIndex - 1]?.id;
    appendBelow(layerIndex, createPassesAbove?.(layerId, input) ?? []);
  };

  appendBelow(0, splitDetail(meshPass, getLimitBelow(0)));
  insertBelow(0);
  layers.forEach((layer, layerIndex) => {
    const input = getItem(passes, passes.length - 1);
    input.isReusable ||= layer.id === editedLayerId;
    const effectPasses = EFFECTS[layer.type].createPasses(layer.params, {
      inputDensity: input.density,
      halfExtent: getHalfExtent(size),
      area: layer.area,
      loop: layer.animated ? getLoop(request) : undefined,
      getPalette: () =>
        design.palette.map(swatch => convertToSpace(swatch, colorSpace)),
    });
    appendBelow(
      layerIndex + 1,
      addLayerBlend(effectPasses, layer, input, request),
    );
    insertBelow(layerIndex + 1);
  });
  appendBelow(layers.length, [COPY_PASS]);
  return passes;
}
