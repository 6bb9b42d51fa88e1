import { getPlaneSize, getPlaneTransform } from '../../composition/planeUnits';
import { getCompositionAspect, type Framing } from '../../composition/framing';
import { getHalfExtent, getPixelsPerUnit } from '../../shader/artworkUnits';
import type { ShaderPass } from '../../shader/shaderPass';
import {
  applyTransform,
  invertTransform,
  type AffineTransform,
} from '../../utils/affineTransform';
import type { Position, Size } from '../../utils/geometry';
import { OVERSCAN } from '../passShader';
import { getEdgeStrip } from './edgeStrips';
import { MIN_FALLOFF_LENGTH } from './foldShading';
import type { SolvedMesh } from './solveMesh';

/** Bilinear error is f″ / 8: under a level for an exponential of 128 levels over this many texels. */
const TEXELS_PER_FALLOFF = 4;

const GET_COLOR_SOURCE = `
uniform float2x2 artworkToPlane;
uniform float2 planeOrigin;
uniform float2 planeUnitsPerUnit;

float4 getColor(float2 position, float4 inputColor) {
  return getMeshColor(artworkToPlane * position + planeOrigin, planeUnitsPerUnit / density);
}
`;

/** Returns the map from plane units to artwork units. */
function getArtworkTransform(framing: Framing, size: Size): AffineTransform {
  'worklet';
  const { x, y } = getHalfExtent(size);
  const { xAxis, yAxis, origin } = getPlaneTransform(framing, {
    width: 2 * x,
    height: 2 * y,
  });
  return { xAxis, yAxis, origin: { x: origin.x - x, y: origin.y - y } };
}

/** Returns the length in plane units, along each of the plane's axes, of one artwork unit. */
function getPlaneUnitsPerUnit({ xAxis, yAxis }: AffineTransform): Position {
  'worklet';
  return {
    x: 1 / Math.hypot(xAxis.x, xAxis.y),
    y: 1 / Math.hypot(yAxis.x, yAxis.y),
  };
}

/** Returns the texels per artwork unit that `mesh` needs along `axis`, given in plane units. */
function getAxisDensity(
  mesh: SolvedMesh,
  planeSize: Size,
  axis: Position,
): number {
  'worklet';
  const isShaded = mesh.foldProfiles.some(
    ({ fold }) => fold.shadow + fold.light > 0,
  );
  return Math.max(
    mesh.resolution *
      Math.hypot(axis.x / planeSize.width, axis.y / planeSize.height),
    isShaded
      ? (Math.hypot(axis.x, axis.y) * TEXELS_PER_FALLOFF) / MIN_FALLOFF_LENGTH
      : 0,
  );
}

function getStrips(
  mesh: SolvedMesh,
  transform: AffineTransform,
  size: Size,
  texelSize: number,
): Position[][] {
  'worklet';
  const { x, y } = getPlaneUnitsPerUnit(transform);
  const scale = Math.max(x, y);
  const halfExtent = getHalfExtent(size);
  const disc = {
    center: invertTransform(transform).origin,
    radius:
      scale * Math.hypot(halfExtent.x + OVERSCAN, halfExtent.y + OVERSCAN),
  };
  return mesh.foldProfiles.map(profile =>
    getEdgeStrip(profile, disc, scale * texelSize).map(vertex =>
      applyTransform(transform, vertex),
    ),
  );
}

/** Returns the pass that draws `mesh` on an artwork of `size`. */
export function createMeshPass(
  mesh: SolvedMesh,
  framing: Framing,
  size: Size,
): ShaderPass {
  'worklet';
  const transform = getArtworkTransform(framing, size);
  const { xAxis, yAxis, origin } = invertTransform(transform);
  const planeSize = getPlaneSize(getCompositionAspect(framing));
  // Large outputs get a finer field, which costs little beside their last pass.
  const minResolution = 5 * Math.sqrt(Math.min(size.width, size.height));
  const minScale = minResolution * getPixelsPerUnit(size);
  const densityX = Math.max(
    getAxisDensity(mesh, planeSize, xAxis),
    minScale / size.width,
  );
  const densityY = Math.max(
    getAxisDensity(mesh, planeSize, yAxis),
    minScale / size.height,
  );
  const detail = {
    density: Infinity,
    getStrips: (texelSize: number) =>
      getStrips(mesh, transform, size, texelSize),
  };
  return {
    source: mesh.source + GET_COLOR_SOURCE,
    uniforms: {
      ...mesh.uniforms,
      artworkToPlane: [xAxis.x, xAxis.y, yAxis.x, yAxis.y],
      planeOrigin: origin,
      planeUnitsPerUnit: getPlaneUnitsPerUnit(transform),
    },
    sampleRadius: 0,
    density: Math.max(densityX, densityY),
    maxAxisDensity: { x: densityX, y: densityY },
    ...(mesh.foldProfiles.length > 0 && { detail }),
  };
}
