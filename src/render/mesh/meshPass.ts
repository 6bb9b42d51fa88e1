import type { Displacement } from '../../composition/animate/displacement';
import { getPlaneSize } from '../../composition/planeUnits';
import { getCompositionAspect } from '../../composition/framing';
import { getHalfExtent, getPixelsPerUnit } from '../../shader/artworkUnits';
import type { DetailTarget, ShaderPass } from '../../shader/shaderPass';
import { invertTransform } from '../../utils/affineTransform';
import type { Position, Size } from '../../utils/geometry';
import { getDensityScale } from '../texelGrid';
import type { FrameRequest } from '../types';
import { MIN_PIXELS_PER_TEXEL } from './edgeAtlas';
import { planEdgeDetail } from './edgeDetail';
import { MIN_FALLOFF_LENGTH } from './foldShading';
import { getArtworkTransform, placeMeshProgram } from './meshPlacement';
import type { SolvedMesh } from './solveMesh';

/** Bilinear error is f″ / 8: under a level for an exponential of 64 levels over this many texels. */
const TEXELS_PER_FALLOFF = 3;

/** Returns the texels per artwork unit that `mesh` needs along `axis`, given in plane units. */
function getMeshDensity(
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

/** Returns the pass that draws `mesh` on the artwork of a request. */
export function createMeshPass(
  mesh: SolvedMesh,
  request: FrameRequest,
  displacement?: Displacement,
): ShaderPass {
  'worklet';
  const {
    design,
    size,
    isPlayback = false,
    isDrawnOnce,
    isAtlasDisabled,
  } = request;
  const artworkToPlane = invertTransform(getArtworkTransform(design, size));
  const { xAxis, yAxis } = artworkToPlane;
  const planeSize = getPlaneSize(getCompositionAspect(design));
  // Large outputs get a finer field, which costs little beside their last pass.
  // Folds get a finer one still, which narrows their strips.
  const hasFolds = mesh.foldProfiles.length > 0;
  const minResolution =
    (hasFolds ? 5 : 2.25) * Math.sqrt(Math.min(size.width, size.height));
  const minScale = minResolution * getPixelsPerUnit(size);
  const densityScale = getDensityScale(request);
  const densityX = Math.max(
    densityScale * getMeshDensity(mesh, planeSize, xAxis),
    minScale / size.width,
  );
  const densityY = Math.max(
    densityScale * getMeshDensity(mesh, planeSize, yAxis),
    minScale / size.height,
  );
  const halfExtent = getHalfExtent(size);
  const placement = { artworkToPlane, halfExtent, displacement };
  const { source, uniforms } = placeMeshProgram(mesh, placement);
  const edgeOptions = {
    density: { x: densityX, y: densityY },
    densityScale,
    isMovingStill: displacement !== undefined && !isPlayback,
    isStatic: isPlayback && design.motion.colorShift === 0,
  };
  const detail = {
    uniforms: { ...uniforms, detailScale: 1 },
    minAtlasDensity:
      isDrawnOnce || isAtlasDisabled
        ? Infinity
        : MIN_PIXELS_PER_TEXEL * Math.sqrt(densityX * densityY),
    createPlan: (target: DetailTarget) =>
      planEdgeDetail(mesh, placement, edgeOptions, target),
  };
  return {
    source,
    uniforms: { ...uniforms, detailScale: 0 },
    sampleRadius: 0,
    isGenerator: true,
    density: Math.max(densityX, densityY),
    maxAxisDensity: { x: densityX, y: densityY },
    detail: hasFolds ? detail : undefined,
  };
}
