import {
  getCompositionAspect,
  mapToComposition,
} from '../../composition/framing';
import { getPlaneSize, mapToPlane } from '../../composition/planeUnits';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Project, RingFold } from '../../document/types';
import { getDistance, type Position, type Size } from '../../utils/geometry';
import { createRing } from '../foldDefaults';

// A new fold is laid out on the visible canvas, whatever the design's frame. In
// canvas units the origin is the canvas's centre and one unit is its short edge.

export function getCanvasSize(project: Project): Size {
  return getPlaneSize(ASPECT_RATIO_VALUES[project.aspectRatio]);
}

/** Maps `position` from canvas units to the points' coordinates. */
export function mapFromCanvasUnits(
  project: Project,
  { x, y }: Position,
): Position {
  const size = getCanvasSize(project);
  return mapToComposition(project, size, {
    x: x + size.width / 2,
    y: y + size.height / 2,
  });
}

/** `center` and `radius` are in canvas units. */
export function createCanvasRing(
  project: Project,
  foldId: string,
  center: Position,
  radius: number,
): RingFold {
  const aspect = getCompositionAspect(project);
  const ringCenter = mapFromCanvasUnits(project, center);
  const top = mapFromCanvasUnits(project, { ...center, y: center.y - radius });
  return createRing(
    foldId,
    ringCenter,
    getDistance(mapToPlane(ringCenter, aspect), mapToPlane(top, aspect)),
  );
}
