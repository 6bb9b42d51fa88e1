import { moveArea } from '../composition/animate/areas';
import {
  createDisplacement,
  type Displacement,
} from '../composition/animate/displacement';
import type { EffectLayer } from '../document/types';
import { EFFECTS } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { getPixelsPerUnit } from '../shader/artworkUnits';
import { hasAtlas } from '../shader/shaderPass';
import type { Size } from '../utils/geometry';
import {
  addStoredSmallPass,
  createDisplacementPass,
  createWarpPasses,
  getMaxOffset,
} from './displacementPasses';
import { listFramePasses, type FramePass } from './framePasses';
import { isBlended } from './layerBlend';
import { createMeshPass } from './mesh/meshPass';
import type { SolvedMesh } from './mesh/solveMesh';
import { MAX_SURFACE_EDGE } from './passBounds';
import { OVERSCAN } from './passShader';
import { X_AXIS } from './texelGrid';
import type { FrameRequest } from './types';
import { countUniformVectors } from './uniformCount';

/** OpenGL ES 3 guarantees 224. The rest is left for the uniforms that every shader has. */
const MAX_MESH_VECTOR_COUNT = 216;
/** In pixels. Interpolation weakens a pattern of this period by 5% at most. */
const MIN_RESAMPLED_PERIOD = 10;

/**
 * Returns how many of the lowest layers travel with the mesh. A layer that makes
 * shapes of its own over the whole picture travels, with all below it.
 * It would carry a pinned fold's edge away from where the plane is held still.
 */
function countCarriedLayers(
  layers: EffectLayer[],
  { pins }: Displacement,
): number {
  'worklet';
  if (pins.curves.length + pins.rings.length > 0) {
    return 0;
  }
  const warpFlags = layers.map(
    layer =>
      EFFECTS[layer.type].isCarriedByMotion?.(resolveEffectParams(layer)) &&
      layer.visible &&
      !isBlended(layer),
  );
  return warpFlags.lastIndexOf(true) + 1;
}

function canResampleLayer(layer: EffectLayer, size: Size): boolean {
  'worklet';
  const { getPatternFrequency } = EFFECTS[layer.type];
  const frequency = getPatternFrequency?.(resolveEffectParams(layer)) ?? 0;
  return (
    !layer.animated &&
    getPixelsPerUnit(size) >= MIN_RESAMPLED_PERIOD * frequency
  );
}

/** Returns whether the frames of a playback can share one stored resting picture. */
function canStoreRestingPicture(
  request: FrameRequest,
  carriedCount: number,
): boolean {
  'worklet';
  const { design, size, isPlayback } = request;
  if (!isPlayback || design.motion.colorShift > 0) {
    return false;
  }
  const { width, height } = request.region ?? size;
  const margin = (getMaxOffset(request) + OVERSCAN) * getPixelsPerUnit(size);
  return (
    Math.max(width, height) + 2 * margin <= MAX_SURFACE_EDGE &&
    design.effects
      .slice(0, carriedCount)
      .every(layer => !layer.visible || canResampleLayer(layer, size))
  );
}

/** Returns the passes that draw `mesh` and the design's layers at the time of `request`. */
export function listMovedPasses(
  mesh: SolvedMesh,
  request: FrameRequest,
): FramePass[] {
  'worklet';
  const { design, size, timeSec } = request;
  const displacement = createDisplacement(design, size, timeSec);
  if (!displacement) {
    return listFramePasses(createMeshPass(mesh, request), request);
  }
  const carriedCount = countCarriedLayers(design.effects, displacement);
  const effects = design.effects.map((layer, index) =>
    index < carriedCount ? layer : moveArea(layer, displacement, design),
  );
  const movedRequest = { ...request, design: { ...design, effects } };

  const hasStaticInput = canStoreRestingPicture(request, carriedCount);

  // An `axis` extends the mesh past the overscan, as far as the displacement reads.
  const axis = carriedCount === 0 ? X_AXIS : undefined;
  const createRestingPass = () => ({ ...createMeshPass(mesh, request), axis });

  // Inside the mesh's own pass the displacement resamples no edge.
  const movedPass =
    carriedCount === 0
      ? createMeshPass(mesh, request, displacement)
      : undefined;
  if (movedPass && countUniformVectors(movedPass) <= MAX_MESH_VECTOR_COUNT) {
    if (!hasStaticInput) {
      return listFramePasses(movedPass, movedRequest);
    }
    if (movedPass.detail && hasAtlas(movedPass, getPixelsPerUnit(size))) {
      const detail = addStoredSmallPass(
        movedPass.detail,
        createRestingPass(),
        displacement,
        request,
      );
      return listFramePasses({ ...movedPass, detail }, movedRequest);
    }
  }
  return listFramePasses(
    createRestingPass(),
    movedRequest,
    (layerId, input) => {
      if (layerId !== effects[carriedCount - 1]?.id) {
        return [];
      }
      return hasStaticInput
        ? createWarpPasses(displacement, request, input)
        : [createDisplacementPass(displacement, request, input)];
    },
  );
}
