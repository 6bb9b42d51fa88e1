import { convertToOklab, type OklabColor } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { createFoldEdge, type RingEdge } from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { mapFromPlane } from '../../composition/planeUnits';
import type { Project } from '../../document/types';
import { findMaxBy } from '../../utils/aggregate';
import { getDistance } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { convertToRadians } from '../../utils/math';
import { addVector, getUnitVector } from '../../utils/vector';
import { findFold, getRingPointIdPrefix } from '../folds';
import { estimateColor, getPlanePoints, splitPoints } from './planePoints';
import { canAddPoint, clampToComposition } from '../meshPoints';
import { getCoreRadius } from '../ringCore';
import { getSwatchColor } from '../swatches';

const MIN_POINT_COUNT = 3;
/** A fraction of the radius. */
const POINT_DISTANCE = 0.75;
/** Upper left, right and lower left. */
const POINT_DIRECTIONS = [-125, -5, 115].map(degrees =>
  getUnitVector(convertToRadians(degrees)),
);
/** The OKLab distance between an orb's colours that is distinct, yet blends cleanly. */
const COLOR_STEP = 0.2;

/** Prefers a vivid colour that differs from the ground and neighbours the ring's other colours. */
function rateColor(
  color: OklabColor,
  groundColor: OklabColor,
  ringColors: OklabColor[],
): number {
  const steps = ringColors.map(other => getOklabDistance(color, other));
  const step = steps.length > 0 ? Math.min(...steps) : COLOR_STEP;
  return (
    Math.min(getOklabDistance(color, groundColor), 1.5 * COLOR_STEP) +
    Math.hypot(color.a, color.b) -
    2 * Math.abs(step - COLOR_STEP)
  );
}

function addRingPoint(project: Project, edge: RingEdge, id: string): Project {
  const [inner, outer] = splitPoints(getPlanePoints(project), edge);
  if (inner.length >= MIN_POINT_COUNT || !canAddPoint(project)) {
    return project;
  }
  const distance = Math.min(
    POINT_DISTANCE * edge.radius,
    getCoreRadius(edge.radius),
  );
  const position = findMaxBy(
    POINT_DIRECTIONS.map(direction =>
      addVector(edge.center, direction, distance),
    ),
    candidate => Math.min(...inner.map(point => getDistance(point, candidate))),
  );
  const groundColor = estimateColor(outer, position);
  const ringColors = inner.map(({ color }) => color);
  const swatchIndex = findMaxBy([...project.palette.keys()], index =>
    rateColor(
      convertToOklab(getItem(project.palette, index)),
      groundColor,
      ringColors,
    ),
  );
  const point = {
    id,
    ...clampToComposition(
      mapFromPlane(position, getCompositionAspect(project)),
    ),
    color: getSwatchColor(getItem(project.palette, swatchIndex)),
    influence: 1,
    swatchIndex,
  };
  return { ...project, points: [...project.points, point] };
}

/** Gives a new ring enough points for a gradient of its own, in the palette's colours. */
export function fillRing(project: Project, foldId: string): Project {
  const fold = findFold(project, foldId);
  const edge = fold && createFoldEdge(fold, getCompositionAspect(project));
  if (edge?.shape !== 'ring') {
    return project;
  }
  return POINT_DIRECTIONS.reduce(
    (filled, _, index) =>
      addRingPoint(filled, edge, `${getRingPointIdPrefix(foldId)}${index}`),
    project,
  );
}
