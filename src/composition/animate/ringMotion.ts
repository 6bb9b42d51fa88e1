import { MOTION_DEFINITIONS } from '../../motion/registry';
import { getDistance, type Position } from '../../utils/geometry';
import {
  addVector,
  getAngle,
  getCentroid,
  getUnitVector,
} from '../../utils/vector';
import type { RingEdge } from '../foldEdge';
import { getPinGap, getRimGap, type Pins } from './pins';
import { getFreeOffset, type PlacedField } from './placedField';
import {
  fitStrain,
  getSimilarityOffset,
  IDENTITY,
  lerpSimilarity,
  multiplyComplex,
  type Similarity,
} from './similarity';

// A ring moves by a similarity. All rings share one, and each departs from it as
// far as the gap to its neighbours allows, so rings that touch move as one piece.

const RIM_SAMPLE_COUNT = 8;
const MAX_STRAIN = 0.55;
/** The share of the gap to a pin or to another rim that a rim may cross. */
const MAX_GAP_SHARE = 0.25;

/** A ring at its moved position. */
export interface MovedRing {
  center: Position;
  radius: number;
  /** The offset of the centre. */
  translation: Position;
  /** As complex numbers, the rim's offset at q is `translation + strain · (q − center)`. */
  strain: Position;
}

/** Returns positions on the part of the rim that faces the canvas. */
function sampleRim(field: PlacedField, ring: RingEdge): Position[] {
  'worklet';
  return Array.from({ length: RIM_SAMPLE_COUNT }, (_, index) => {
    const direction = getUnitVector((2 * Math.PI * index) / RIM_SAMPLE_COUNT);
    const probe = addVector(field.focus, direction, field.unit);
    const normal = getUnitVector(getAngle(ring.center, probe));
    return addVector(ring.center, normal, ring.radius);
  });
}

/** Returns the similarity that follows `field` on the rims of `rings`. */
function fitSimilarity(field: PlacedField, rings: RingEdge[]): Similarity {
  'worklet';
  const samples = rings.flatMap(ring => sampleRim(field, ring));
  const centroid = getCentroid(samples);
  const { x, y } = fitStrain(
    samples.map(sample => addVector(sample, getFreeOffset(field, sample), -1)),
    samples,
  );
  // Turning a horizon about its visible arc would swing its far side past the amplitude.
  const sampledShare =
    Math.max(...samples.map(sample => getDistance(centroid, sample))) /
    Math.max(
      ...rings.map(ring => getDistance(centroid, ring.center) + ring.radius),
    );
  const weight = sampledShare * sampledShare;
  const scale = MOTION_DEFINITIONS[field.style].resizesRings
    ? Math.hypot(1 + x, y) ** weight
    : 1;
  const turn = getUnitVector(weight * Math.atan2(y, 1 + x));
  const strain = { x: scale * turn.x - 1, y: scale * turn.y };
  const translation = addVector(
    getFreeOffset(field, centroid),
    multiplyComplex(strain, centroid),
    -1,
  );
  return { translation, strain };
}

/** Returns the greatest distance between the images of a position on `ring` under two similarities. */
function getMaxDeparture(
  first: Similarity,
  second: Similarity,
  { center, radius }: RingEdge,
): number {
  'worklet';
  return (
    radius * getDistance(first.strain, second.strain) +
    getDistance(
      getSimilarityOffset(first, center),
      getSimilarityOffset(second, center),
    )
  );
}

/** Returns a factor, smooth in its input, that brings each `[value, limit]` within its limit. */
function getLimitingFactor(constraints: [number, number][]): number {
  'worklet';
  const sum = constraints.reduce(
    (total, [value, limit]) => total + (value / (limit + 1e-12)) ** 8,
    1,
  );
  return sum ** (-1 / 8);
}

/** Weakens `similarity` until no rim moves further than `getMaxOffset` allows. */
function limitSimilarity(
  similarity: Similarity,
  rings: RingEdge[],
  getMaxOffset: (ring: RingEdge) => number,
): Similarity {
  'worklet';
  const factor = getLimitingFactor([
    [getDistance(IDENTITY.strain, similarity.strain), MAX_STRAIN],
    ...rings.map((ring): [number, number] => [
      getMaxDeparture(IDENTITY, similarity, ring),
      getMaxOffset(ring),
    ]),
  ]);
  return lerpSimilarity(IDENTITY, similarity, factor);
}

function applySimilarity(similarity: Similarity, ring: RingEdge): MovedRing {
  'worklet';
  const translation = getSimilarityOffset(similarity, ring.center);
  const { x, y } = similarity.strain;
  const scaleSquared = (1 + x) * (1 + x) + y * y;
  return {
    center: addVector(ring.center, translation),
    radius: ring.radius * Math.sqrt(scaleSquared),
    translation,
    strain: { x: 1 - (1 + x) / scaleSquared, y: y / scaleSquared },
  };
}

/** `rings` are those that are not among `pins`. */
export function moveRings(
  field: PlacedField,
  rings: RingEdge[],
  pins: Pins,
): MovedRing[] {
  'worklet';
  if (rings.length === 0) {
    return [];
  }
  const getSimilarity = (group: RingEdge[]) =>
    limitSimilarity(fitSimilarity(field, group), group, ring =>
      Math.min(field.amplitude, MAX_GAP_SHARE * getPinGap(ring, pins)),
    );
  const shared = getSimilarity(rings);
  return rings.map(ring => {
    const own = rings.length > 1 ? getSimilarity([ring]) : shared;
    const gaps = rings
      .filter(other => other !== ring)
      .map(other => getRimGap(ring, other));
    // Both rims may move into a gap, so each has half of it.
    const maxDeparture = (MAX_GAP_SHARE * Math.min(...gaps)) / 2;
    const independence = getLimitingFactor([
      [getMaxDeparture(shared, own, ring), maxDeparture],
    ]);
    return applySimilarity(lerpSimilarity(shared, own, independence), ring);
  });
}
