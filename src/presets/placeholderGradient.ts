import { convertToOklab } from '../color/conversion';
import type { Color } from '../color/types';
import { formatViewColor } from '../color/viewColor';
import type { Design, MeshPoint } from '../document/types';
import type { LinearGradientProps } from '../services/platformViews';
import { findMinBy } from '../utils/aggregate';
import { getDistance, type Position } from '../utils/geometry';
import { lerp } from '../utils/math';

const STOP_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** Returns the unit vector along which the points get lighter. */
function getLightDirection(points: MeshPoint[]): Position {
  const lightnesses = points.map(point => convertToOklab(point.color).l);
  const mean = lightnesses.reduce((sum, value) => sum + value) / points.length;
  let x = 0;
  let y = 0;
  points.forEach((point, index) => {
    const deviation = (lightnesses[index] ?? mean) - mean;
    x += point.x * deviation;
    y += point.y * deviation;
  });
  const angle = Math.atan2(y, x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

function getNearestColor(points: MeshPoint[], position: Position): Color {
  return findMinBy(points, point => getDistance(point, position)).color;
}

function findClosestInLightness(palette: Color[], color: Color): Color {
  const lightness = convertToOklab(color).l;
  return findMinBy(palette, swatch =>
    Math.abs(convertToOklab(swatch).l - lightness),
  );
}

/**
 * Approximates `design`, in `palette` if one is given, without solving or
 * recolouring its mesh. It shows until the render loads.
 */
export function createPlaceholderGradient(
  { points }: Design,
  palette: Color[] | null = null,
): LinearGradientProps {
  const direction = getLightDirection(points);
  const start = { x: 0.5 - direction.x / 2, y: 0.5 - direction.y / 2 };
  const end = { x: 1 - start.x, y: 1 - start.y };
  const colors = STOP_FRACTIONS.map(fraction =>
    getNearestColor(points, {
      x: lerp(start.x, end.x, fraction),
      y: lerp(start.y, end.y, fraction),
    }),
  ).map(color => (palette ? findClosestInLightness(palette, color) : color));
  return { colors: colors.map(formatViewColor), start, end };
}
