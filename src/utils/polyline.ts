import { sumBy } from './aggregate';
import { getDistance, type Position } from './geometry';
import { getItem } from './getItem';
import { lerpPosition } from './vector';

function getSegments(polyline: Position[]) {
  return polyline.slice(1).map((end, index) => {
    const start = getItem(polyline, index);
    return { start, end, length: getDistance(start, end) };
  });
}

export function getPolylineLength(polyline: Position[]): number {
  return sumBy(getSegments(polyline), ({ length }) => length);
}

/** Returns `count` positions at equal distances along `polyline`, which has at least two. */
export function resamplePolyline(
  polyline: Position[],
  count: number,
): Position[] {
  const spacing = getPolylineLength(polyline) / (count - 1);
  const samples: Position[] = [];
  let startDistance = 0;
  for (const { start, end, length } of getSegments(polyline)) {
    while (samples.length * spacing < startDistance + length) {
      const fraction = (samples.length * spacing - startDistance) / length;
      samples.push(lerpPosition(start, end, fraction));
    }
    startDistance += length;
  }
  const last = getItem(polyline, polyline.length - 1);
  return Array.from({ length: count }, (_, index) => samples[index] ?? last);
}
