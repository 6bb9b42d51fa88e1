import type { Design, Fold } from '../document/types';
import type { LayerArea } from '../effects/layerArea';
import { getDirection } from '../effects/parameters';
import { getDistance } from '../utils/geometry';
import { getVector } from '../utils/vector';
import { getCompositionAspect } from './framing';
import { mapToPlane } from './planeUnits';

/** In plane units. Handles this near to an area's edge lie on it, and centres this near coincide. */
const AREA_EDGE_TOLERANCE = 0.02;

function isOnStraightEdge(
  fold: Fold,
  area: LayerArea,
  aspect: number,
): boolean {
  'worklet';
  if (fold.shape !== 'curve' || area.shape === 'circle') {
    return false;
  }
  const center = mapToPlane(area.center, aspect);
  const normal = getDirection(area.angle);
  const distances = fold.handles.map(handle => {
    const { x, y } = getVector(center, mapToPlane(handle, aspect));
    return x * normal.x + y * normal.y;
  });
  const edgeDistances = area.shape === 'band' ? [-area.size, area.size] : [0];
  return edgeDistances.some(edgeDistance =>
    distances.every(
      distance => Math.abs(distance - edgeDistance) < AREA_EDGE_TOLERANCE,
    ),
  );
}

/** True for a Circle centred on a ring, and for a Half or Band with an edge along a curve. */
export function isAreaOnFold(
  area: LayerArea,
  fold: Fold,
  aspect: number,
): boolean {
  'worklet';
  if (fold.shape !== 'ring' || area.shape !== 'circle') {
    return isOnStraightEdge(fold, area, aspect);
  }
  const centerDistance = getDistance(
    mapToPlane(fold.center, aspect),
    mapToPlane(area.center, aspect),
  );
  return centerDistance < AREA_EDGE_TOLERANCE;
}

/** True for a curve along a visible Half or Band. The area cannot bend, so moving the curve would separate them. */
export function isOnAreaEdge(design: Design, fold: Fold): boolean {
  'worklet';
  const aspect = getCompositionAspect(design);
  return design.effects.some(
    ({ visible, area }) =>
      visible && area && isOnStraightEdge(fold, area, aspect),
  );
}
