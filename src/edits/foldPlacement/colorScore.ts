import type { OklabColor } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { getEdgeDistance, type FoldEdge } from '../../composition/foldEdge';
import { sumBy } from '../../utils/aggregate';
import type { Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { estimateColor, splitPoints, type PlanePoint } from './planePoints';

/** The colours change along an edge that cuts across the design's bands. */
const ALONG_EDGE_WEIGHT = 0.5;
/** The picture changes far from an edge that cuts an area off from its points. */
const PICTURE_CHANGE_WEIGHT = 3;
const EMPTY_SIDE_SCORE = -0.1;

/** Compares each colour of `first` with the one at its index in `second`. */
export function getMeanDistance(
  first: OklabColor[],
  second: OklabColor[],
): number {
  const distances = first.map((color, index) =>
    getOklabDistance(color, getItem(second, index)),
  );
  return sumBy(distances, distance => distance) / Math.max(1, first.length);
}

/**
 * Returns the contrast across `edge` at `samples`, in OKLab distance, less what
 * it costs the design. `probes` hold the picture's colours without the edge.
 */
export function getColorScore(
  edge: FoldEdge,
  samples: Position[],
  points: PlanePoint[],
  probes: PlanePoint[],
): number {
  const [innerPoints, outerPoints] = splitPoints(points, edge);
  if (innerPoints.length === 0 || outerPoints.length === 0) {
    return EMPTY_SIDE_SCORE;
  }
  const inner = samples.map(sample => estimateColor(innerPoints, sample));
  const outer = samples.map(sample => estimateColor(outerPoints, sample));
  const changeAlongEdge =
    getMeanDistance(inner.slice(1), inner) / 2 +
    getMeanDistance(outer.slice(1), outer) / 2;
  const pictureChange = getMeanDistance(
    probes.map(({ color }) => color),
    probes.map(probe =>
      estimateColor(
        getEdgeDistance(edge, probe) > 0 ? innerPoints : outerPoints,
        probe,
      ),
    ),
  );
  return (
    getMeanDistance(inner, outer) -
    ALONG_EDGE_WEIGHT * changeAlongEdge -
    PICTURE_CHANGE_WEIGHT * pictureChange
  );
}
