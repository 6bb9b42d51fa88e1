import { isAreaOnFold } from '../composition/areaEdge';
import { getCompositionAspect } from '../composition/framing';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import type { CurveFold, Fold, Project, RingFold } from '../document/types';
import type { LayerArea } from '../effects/layerArea';
import { getDistance, type Position } from '../utils/geometry';
import { convertToDegrees } from '../utils/math';
import { addVector, getAngle, getUnitVector, getVector } from '../utils/vector';
import { findFold, isOrb, replaceFold } from './folds';
import { clampArea } from './layerAreas';

/** An orb scales its Circle. A horizon keeps the distance between their edges. */
function moveWithRing(
  area: LayerArea,
  oldRing: RingFold,
  newRing: RingFold,
): LayerArea {
  'worklet';
  return {
    ...area,
    center: addVector(area.center, getVector(oldRing.center, newRing.center)),
    size: isOrb(oldRing)
      ? (area.size * newRing.radius) / oldRing.radius
      : area.size + newRing.radius - oldRing.radius,
  };
}

/** Returns the line from the first handle to the last, in plane units and radians. */
function getChord({ handles }: CurveFold, aspect: number) {
  'worklet';
  const start = mapToPlane(handles[0] as Position, aspect);
  const end = mapToPlane(handles.at(-1) as Position, aspect);
  return { start, angle: getAngle(start, end) };
}

/** A Half or Band cannot bend, so it moves and rotates with the curve's chord. */
function moveWithCurve(
  area: LayerArea,
  oldCurve: CurveFold,
  newCurve: CurveFold,
  aspect: number,
): LayerArea {
  'worklet';
  const oldChord = getChord(oldCurve, aspect);
  const newChord = getChord(newCurve, aspect);
  const rotation = newChord.angle - oldChord.angle;
  const oldCenter = mapToPlane(area.center, aspect);
  const newCenter = addVector(
    newChord.start,
    getUnitVector(getAngle(oldChord.start, oldCenter) + rotation),
    getDistance(oldChord.start, oldCenter),
  );
  return {
    ...area,
    center: mapFromPlane(newCenter, aspect),
    angle: (area.angle + convertToDegrees(rotation)) % 360,
  };
}

function moveWithFold(
  area: LayerArea,
  oldFold: Fold,
  newFold: Fold,
  aspect: number,
): LayerArea {
  'worklet';
  return clampArea(
    oldFold.shape === 'ring'
      ? moveWithRing(area, oldFold, newFold as RingFold)
      : moveWithCurve(area, oldFold, newFold as CurveFold, aspect),
  );
}

/** Replaces the fold that has the id and shape of `newFold`, and moves the areas that lie on it. */
export function replaceFoldAndAreas(project: Project, newFold: Fold): Project {
  'worklet';
  const oldFold = findFold(project, newFold.id);
  const aspect = getCompositionAspect(project);
  const effects = project.effects.map(layer =>
    oldFold && layer.area && isAreaOnFold(layer.area, oldFold, aspect)
      ? { ...layer, area: moveWithFold(layer.area, oldFold, newFold, aspect) }
      : layer,
  );
  return replaceFold({ ...project, effects }, newFold);
}
