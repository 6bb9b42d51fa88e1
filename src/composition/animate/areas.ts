import type { EffectLayer } from '../../document/types';
import type { LayerArea } from '../../effects/layerArea';
import { getDistance } from '../../utils/geometry';
import { addVector, getCentroid, getUnitVector } from '../../utils/vector';
import { getCompositionAspect, type Framing } from '../framing';
import { mapFromPlane, mapToPlane } from '../planeUnits';
import type { Displacement } from './displacement';
import { getMovedPosition } from './movedPosition';

const OUTLINE_SAMPLE_COUNT = 6;

/** Returns the circle nearest to the moved outline of `area`, which is exact for one on a ring. */
function moveCircle(
  area: LayerArea,
  displacement: Displacement,
  aspect: number,
): LayerArea {
  'worklet';
  const restCenter = mapToPlane(area.center, aspect);
  const outline = Array.from({ length: OUTLINE_SAMPLE_COUNT }, (_, index) => {
    const normal = getUnitVector((2 * Math.PI * index) / OUTLINE_SAMPLE_COUNT);
    const restPosition = addVector(restCenter, normal, area.size);
    return getMovedPosition(displacement, restPosition);
  });
  const center = getCentroid(outline);
  const size = outline.reduce(
    (sum, position) => sum + getDistance(center, position) / outline.length,
    0,
  );
  return { ...area, center: mapFromPlane(center, aspect), size };
}

/**
 * Returns `layer` with its Circle carried by the picture under it. A Half or a
 * Band is a fixed pane that the picture moves behind.
 */
export function moveArea(
  layer: EffectLayer,
  displacement: Displacement,
  framing: Framing,
): EffectLayer {
  'worklet';
  const aspect = getCompositionAspect(framing);
  return layer.area?.shape === 'circle'
    ? { ...layer, area: moveCircle(layer.area, displacement, aspect) }
    : layer;
}
