import type { ColorList } from '../color/colorList';
import { quoteColorText } from '../color/colorText';
import { compareLightness } from '../color/distance';
import { areColorsEqual } from '../color/equality';
import type { Color } from '../color/types';
import { SWATCH_COUNT_RANGE } from '../document/limits';
import type { MeshPoint, Project, Swatch } from '../document/types';
import { getItem } from '../utils/getItem';
import { addPoint, canAddPoint, findWidestGap } from './meshPoints';
import { getSwatchColor, getSwatchIndex, isPointLocked } from './swatches';

const MAX_NAMED_TOKEN_COUNT = 3;

/** Returns the locked swatches, followed by those of `colors` that are new. */
function mergeWithLocked(palette: Swatch[], colors: Color[]): Swatch[] {
  const lockedSwatches = palette.filter(swatch => swatch.locked);
  const newColors = colors.filter(
    color => !lockedSwatches.some(swatch => areColorsEqual(swatch, color)),
  );
  return [...lockedSwatches, ...newColors];
}

/** Returns the message for a list that cannot become the palette. */
export function findPasteError(
  palette: Swatch[],
  { colors, unreadableTokens }: ColorList,
): string | undefined {
  if (unreadableTokens.length > 0) {
    const namedTokens = unreadableTokens.slice(0, MAX_NAMED_TOKEN_COUNT);
    const otherCount = unreadableTokens.length - namedTokens.length;
    const suffix = otherCount > 0 ? ` and ${otherCount} more` : '';
    return `Can't read ${namedTokens.map(quoteColorText).join(', ')}${suffix}`;
  }
  if (colors.length === 0) {
    return 'Type or paste at least one colour';
  }
  const swatchCount = mergeWithLocked(palette, colors).length;
  return swatchCount > SWATCH_COUNT_RANGE.max
    ? `That makes ${swatchCount} swatches. A palette holds at most ${SWATCH_COUNT_RANGE.max}.`
    : undefined;
}

/** Returns up to `pointCount` new points in the widest gaps of the mesh. */
function createExtraPoints(project: Project, pointCount: number): MeshPoint[] {
  let extended = project;
  for (let index = 0; index < pointCount && canAddPoint(extended); index++) {
    extended = addPoint(extended, findWidestGap(extended));
  }
  return extended.points.slice(project.points.length);
}

/**
 * Replaces the unlocked swatches with `colors`, and puts each exactly on a
 * point, adding points when there are too few. Dark points take dark colours,
 * so the composition survives.
 */
export function pastePalette(project: Project, colors: Color[]): Project {
  const palette = mergeWithLocked(project.palette, colors);
  const newSwatches = palette.filter(swatch => !swatch.locked);
  const unlockedPoints = project.points.filter(
    point => !isPointLocked(project.palette, point),
  );
  const extraPoints = createExtraPoints(
    project,
    newSwatches.length - unlockedPoints.length,
  );
  const targets = [...unlockedPoints, ...extraPoints].sort((first, second) =>
    compareLightness(first.color, second.color),
  );
  const sources = [...(newSwatches.length > 0 ? newSwatches : palette)].sort(
    compareLightness,
  );

  const points = [...project.points, ...extraPoints].map(point => {
    const rank = targets.indexOf(point);
    if (rank === -1) {
      const oldIndex = getSwatchIndex(project.palette, point);
      const lockedSwatch = getItem(project.palette, oldIndex);
      return { ...point, swatchIndex: palette.indexOf(lockedSwatch) };
    }
    const fraction = (rank + 0.5) / targets.length;
    const swatch = getItem(sources, Math.floor(fraction * sources.length));
    return {
      ...point,
      color: getSwatchColor(swatch),
      swatchIndex: palette.indexOf(swatch),
    };
  });
  return { ...project, palette, points };
}
