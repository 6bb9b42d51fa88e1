import {
  mapToCanvas,
  mapToComposition,
  type Framing,
} from '../composition/framing';
import { getPlaneTransform } from '../composition/planeUnits';
import type { LayerArea } from '../effects/layerArea';
import { getDirection } from '../effects/parameters';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Position, Size } from '../utils/geometry';
import { convertToDegrees } from '../utils/math';

/** How far a Half's widest feather reaches from its edge, in plane units. */
const MAX_HALF_FEATHER = 1;

/** Where an area lies on a canvas, measured from its top left corner in the units of its size. */
export interface AreaPlacement {
  center: Position;
  /** A unit vector at right angles to a straight edge. A Half covers the side that it points to. */
  normal: Position;
  /** A Circle's radius, or half of a Band's width. */
  radius: number;
}

export interface AreaGeometry extends AreaPlacement {
  /** How far the transition reaches to each side of the edge. */
  featherRadius: number;
}

/** Maps the normal of a line. The result's length is the factor by which distances from the line scale. */
function transformNormal(
  transform: AffineTransform,
  normal: Position,
): Position {
  'worklet';
  const { xAxis, yAxis } = invertTransform(transform);
  const x = xAxis.x * normal.x + xAxis.y * normal.y;
  const y = yAxis.x * normal.x + yAxis.y * normal.y;
  return { x: x / (x * x + y * y), y: y / (x * x + y * y) };
}

/** Returns the canvas length of one unit of `LayerArea.size`, and the area's normal. */
function measureArea(
  { shape, angle }: LayerArea,
  framing: Framing,
  canvasSize: Size,
) {
  'worklet';
  const transform = getPlaneTransform(framing, canvasSize);
  const { xAxis, yAxis } = transform;
  const { x, y } = transformNormal(transform, getDirection(angle));
  const normalScale = Math.hypot(x, y);
  // A stretched composition keeps a circle's share of the picture, not its outline.
  const meanScale = Math.sqrt(Math.abs(xAxis.x * yAxis.y - xAxis.y * yAxis.x));
  return {
    normal: { x: x / normalScale, y: y / normalScale },
    scale: shape === 'circle' ? meanScale : normalScale,
  };
}

export function getAreaGeometry(
  area: LayerArea,
  framing: Framing,
  canvasSize: Size,
): AreaGeometry {
  'worklet';
  const { normal, scale } = measureArea(area, framing, canvasSize);
  const maxFeather = area.shape === 'half' ? MAX_HALF_FEATHER : area.size;
  return {
    center: mapToCanvas(framing, canvasSize, area.center),
    normal,
    radius: area.size * scale,
    featherRadius: area.feather * maxFeather * scale,
  };
}

/** The inverse of `getAreaGeometry`. The size may lie outside `AREA_SIZE_RANGE`. */
export function placeArea(
  area: LayerArea,
  framing: Framing,
  canvasSize: Size,
  placement: AreaPlacement,
): LayerArea {
  'worklet';
  const toPlane = invertTransform(getPlaneTransform(framing, canvasSize));
  const { x, y } = transformNormal(toPlane, placement.normal);
  const angle = (convertToDegrees(Math.atan2(y, x)) + 360) % 360;
  const { scale } = measureArea({ ...area, angle }, framing, canvasSize);
  return {
    ...area,
    center: mapToComposition(framing, canvasSize, placement.center),
    angle,
    size: placement.radius / scale,
  };
}
