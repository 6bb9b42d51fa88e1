import type { Displacement } from '../../composition/animate/displacement';
import { MAX_AMPLITUDE } from '../../composition/animate/loop';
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
import {
  buildDisplacementShader,
  getDisplacementUniforms,
} from '../displacementShader';
import { OVERSCAN } from '../passShader';
import { getEdgeStrip } from './edgeStrips';
import { buildRimConstant, MIN_FALLOFF_LENGTH } from './foldShading';
import type { SolvedMesh } from './solveMesh';

/** Bilinear error is f″ / 8: under a level for an exponential of 64 levels over this many texels. */
const TEXELS_PER_FALLOFF = 3;

/**
 * Without detail, a fold has no rim and no antialiasing, so that as few texels
 * as possible differ from the smooth picture on their side of it.
 */
function buildSource(
  mesh: SolvedMesh,
  displacement: Displacement | undefined,
  hasDetail: boolean,
): string {
  'worklet';
  return `${buildRimConstant(hasDetail)}${mesh.source}
${buildDisplacementShader(displacement, hasDetail)}
uniform float2x2 artworkToPlane;
uniform float2 planeOrigin;

float4 getColor(float2 position, float4 inputColor) {
  float2x2 pixelAxes = ${hasDetail ? 'artworkToPlane * footprint' : 'float2x2(1e-6)'};
  float2 plane = artworkToPlane * position + planeOrigin;
  moveToRest(plane, pixelAxes);
  return getMeshColor(plane, pixelAxes);
}
`;
}

/** Returns the map from plane units to artwork units. */
export function getArtworkTransform(
  framing: Framing,
  size: Size,
): AffineTransform {
  'worklet';
  const { x, y } = getHalfExtent(size);
  const { xAxis, yAxis, origin } = getPlaneTransform(framing, {
    width: 2 * x,
    height: 2 * y,
  });
  return { xAxis, yAxis, origin: { x: origin.x - x, y: origin.y - y } };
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

/** Returns the triangle strips, in artwork units, for a small pass with texels of `texelSize`. */
function getStrips(
  mesh: SolvedMesh,
  planeToArtwork: AffineTransform,
  size: Size,
  texelSize: Size,
  displacement?: Displacement,
): Position[][] {
  'worklet';
  const artworkToPlane = invertTransform(planeToArtwork);
  const { xAxis, yAxis } = artworkToPlane;
  const { x, y } = getHalfExtent(size);
  // Motion brings in parts of a fold that rest outside the artwork.
  const extentScale = 1 + 2 * MAX_AMPLITUDE;
  const grid = {
    corners: [-1, 1].flatMap(signX =>
      [-1, 1].map(signY =>
        applyTransform(artworkToPlane, {
          x: signX * (x * extentScale + OVERSCAN),
          y: signY * (y * extentScale + OVERSCAN),
        }),
      ),
    ),
    texelX: { x: xAxis.x * texelSize.width, y: xAxis.y * texelSize.width },
    texelY: { x: yAxis.x * texelSize.height, y: yAxis.y * texelSize.height },
  };
  return mesh.foldProfiles.map(profile =>
    getEdgeStrip(profile, grid, displacement).map(vertex =>
      applyTransform(planeToArtwork, vertex),
    ),
  );
}

/** Returns the pass that draws `mesh` on an artwork of `size`. */
export function createMeshPass(
  mesh: SolvedMesh,
  framing: Framing,
  size: Size,
  displacement?: Displacement,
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
    source: buildSource(mesh, displacement, true),
    density: Infinity,
    getStrips: (maxTexelSize: number) => {
      const scale = maxTexelSize * Math.min(densityX, densityY);
      const texelSize = { width: scale / densityX, height: scale / densityY };
      return getStrips(mesh, transform, size, texelSize, displacement);
    },
  };
  return {
    source: buildSource(mesh, displacement, false),
    uniforms: {
      ...mesh.uniforms,
      ...(displacement && getDisplacementUniforms(displacement)),
      artworkToPlane: [xAxis.x, xAxis.y, yAxis.x, yAxis.y],
      planeOrigin: origin,
    },
    sampleRadius: 0,
    density: Math.max(densityX, densityY),
    maxAxisDensity: { x: densityX, y: densityY },
    detail: mesh.foldProfiles.length > 0 ? detail : undefined,
  };
}
