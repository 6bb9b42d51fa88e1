import { createFoldEdge, getEdgeDistance } from '../composition/foldEdge';
import { getCompositionAspect, leaveStretch } from '../composition/framing';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import { CURVE_HANDLE_COUNT_RANGE } from '../document/limits';
import type { Project } from '../document/types';
import { findMinBy, sumBy } from '../utils/aggregate';
import { getDistance, type Position } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { getPolylineLength, resamplePolyline } from '../utils/polyline';
import { getCentroid } from '../utils/vector';
import { createCurve, createRing } from './foldDefaults';
import { fillRing } from './foldPlacement/fillRing';
import { styleCurve } from './foldPlacement/styleCurve';
import { addFold } from './folds';

const SAMPLE_COUNT = 37;
/** Samples dropped from each end, where a finger hooks as it lands and lifts. */
const TRIMMED_SAMPLE_COUNT = 1;
/** A further handle must reduce the RMS error by this fraction of the stroke's length. */
const HANDLE_COST = 0.0025;
/** In samples, from coarse to fine. */
const HANDLE_SEARCH_STEPS = [4, 2, 1];
/** A stroke whose ends are closer than this fraction of its length is a loop. */
const MAX_LOOP_GAP = 0.2;

/** Returns evenly spaced positions in plane units, each the mean of its neighbours. */
function smoothStroke(stroke: Position[], aspect: number): Position[] {
  const samples = resamplePolyline(
    stroke.map(position => mapToPlane(position, aspect)),
    SAMPLE_COUNT,
  );
  const windowSize = 2 * TRIMMED_SAMPLE_COUNT + 1;
  return samples
    .slice(windowSize - 1)
    .map((_, index) => getCentroid(samples.slice(index, index + windowSize)));
}

/** Returns the `handleCount` of `samples` whose curve follows all of them best, and its RMS error. */
function fitHandles(samples: Position[], handleCount: number, aspect: number) {
  const measureFit = (indices: number[]) => {
    const handles = indices.map(index =>
      mapFromPlane(getItem(samples, index), aspect),
    );
    const edge = createFoldEdge(createCurve('', handles), aspect);
    const squaredError = sumBy(
      samples,
      sample => getEdgeDistance(edge, sample) ** 2,
    );
    return {
      indices,
      handles,
      error: Math.sqrt(squaredError / samples.length),
    };
  };
  const spacing = (samples.length - 1) / (handleCount - 1);
  const isSpacedApart = (indices: number[]) =>
    indices
      .slice(1)
      .every((end, index) => end - getItem(indices, index) >= spacing / 2);

  let fit = measureFit(
    Array.from({ length: handleCount }, (_, index) =>
      Math.round(index * spacing),
    ),
  );
  for (const step of HANDLE_SEARCH_STEPS) {
    for (let movedIndex = 1; movedIndex < handleCount - 1; movedIndex++) {
      const alternatives = [-step, step]
        .map(shift =>
          fit.indices.map((sampleIndex, index) =>
            index === movedIndex ? sampleIndex + shift : sampleIndex,
          ),
        )
        .filter(isSpacedApart)
        .map(measureFit);
      fit = findMinBy([fit, ...alternatives], ({ error }) => error);
    }
  }
  return fit;
}

function fitCurve(stroke: Position[], foldId: string, aspect: number) {
  const samples = smoothStroke(stroke, aspect);
  const handleCost = HANDLE_COST * getPolylineLength(samples);
  const { min, max } = CURVE_HANDLE_COUNT_RANGE;
  const fits = Array.from({ length: max - min + 1 }, (_, index) =>
    fitHandles(samples, min + index, aspect),
  );
  const { handles } = findMinBy(
    fits,
    fit => fit.error + handleCost * fit.handles.length,
  );
  return createCurve(foldId, handles);
}

/** The centre is that of the bounding box, which a gap or an overlap in the loop does not shift. */
function fitRing(stroke: Position[], foldId: string, aspect: number) {
  const samples = smoothStroke(stroke, aspect);
  const getMidrange = (values: number[]) =>
    (Math.min(...values) + Math.max(...values)) / 2;
  const center = {
    x: getMidrange(samples.map(({ x }) => x)),
    y: getMidrange(samples.map(({ y }) => y)),
  };
  const radius =
    sumBy(samples, sample => getDistance(sample, center)) / samples.length;
  return createRing(foldId, mapFromPlane(center, aspect), radius);
}

/**
 * Adds a smooth curve with few handles that follows `stroke`, or a ring when it
 * is a loop. `stroke` has at least two positions, in the points' coordinates.
 */
export function addDrawnFold(
  project: Project,
  foldId: string,
  stroke: Position[],
): Project {
  const samples = smoothStroke(stroke, getCompositionAspect(project));
  const endGap = getDistance(
    getItem(samples, 0),
    getItem(samples, samples.length - 1),
  );
  if (endGap < MAX_LOOP_GAP * getPolylineLength(samples)) {
    const aspect = getCompositionAspect(leaveStretch(project));
    return fillRing(addFold(project, fitRing(stroke, foldId, aspect)), foldId);
  }
  const curve = fitCurve(stroke, foldId, getCompositionAspect(project));
  return addFold(project, styleCurve(project, curve));
}
