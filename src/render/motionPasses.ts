import { moveArea } from '../composition/animate/areas';
import {
  createDisplacement,
  type Displacement,
} from '../composition/animate/displacement';
import { getAmplitude } from '../composition/animate/loop';
import type { EffectLayer } from '../document/types';
import { getHalfExtent } from '../shader/artworkUnits';
import { COPY_PASS, type ShaderPass } from '../shader/shaderPass';
import { invertTransform } from '../utils/affineTransform';
import {
  buildDisplacementShader,
  getDisplacementUniforms,
} from './displacementShader';
import { listFramePasses, type FramePass } from './framePasses';
import { isBlended } from './layerBlend';
import { createMeshPass, getArtworkTransform } from './mesh/meshPass';
import type { SolvedMesh } from './mesh/solveMesh';
import type { FrameRequest } from './types';
import { countUniformVectors } from './uniformCount';

/** OpenGL ES 3 guarantees 224. The rest is left for the uniforms that every shader has. */
const MAX_MESH_VECTOR_COUNT = 216;

// The texel's edges are left as they are, since moving them would triple the pass's cost.
const DISPLACE_SOURCE = `
uniform float2x2 artworkToPlane;
uniform float2 planeOrigin;

void displaceTexel(inout float2 position, inout float2x2 edges) {
  float2x2 toPlane = artworkToPlane;
  float2 origin = planeOrigin;
  float2 rest = getRestPosition(toPlane * position + origin);
  position = compressOverscan(inverse(toPlane) * (rest - origin));
}
${COPY_PASS.source}`;

function createDisplacementPass(
  displacement: Displacement,
  { design, size }: FrameRequest,
  density: number,
): ShaderPass {
  'worklet';
  const { xAxis, yAxis, origin } = invertTransform(
    getArtworkTransform(design, size),
  );
  const { x, y } = getHalfExtent(size);
  return {
    source: buildDisplacementShader(displacement, false) + DISPLACE_SOURCE,
    uniforms: {
      ...getDisplacementUniforms(displacement),
      artworkToPlane: [xAxis.x, xAxis.y, yAxis.x, yAxis.y],
      planeOrigin: origin,
    },
    sampleRadius: getAmplitude(design.motion) * 2 * Math.max(x, y),
    isDisplacing: true,
    density,
  };
}

/**
 * Returns how many of the lowest layers travel with the mesh. A Noise warp over
 * the whole picture makes shapes of its own, so it travels, with all below it.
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
    layer => layer.type === 'warp' && layer.visible && !isBlended(layer),
  );
  return warpFlags.lastIndexOf(true) + 1;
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
    return listFramePasses(createMeshPass(mesh, design, size), request);
  }
  const carriedCount = countCarriedLayers(design.effects, displacement);
  const effects = design.effects.map((layer, index) =>
    index < carriedCount ? layer : moveArea(layer, displacement, design),
  );
  const movedRequest = { ...request, design: { ...design, effects } };

  // Inside the mesh's own pass the displacement is cheapest, and resamples no edge.
  if (carriedCount === 0) {
    const meshPass = createMeshPass(mesh, design, size, displacement);
    if (countUniformVectors(meshPass) <= MAX_MESH_VECTOR_COUNT) {
      return listFramePasses(meshPass, movedRequest);
    }
  }
  return listFramePasses(
    createMeshPass(mesh, design, size),
    movedRequest,
    (layerId, density) =>
      layerId === effects[carriedCount - 1]?.id
        ? [createDisplacementPass(displacement, request, density)]
        : [],
  );
}
