import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
  type AspectRatio,
} from '../document/aspectRatio';
import { createBlankProject } from '../document/blankProject';
import { getGridPositions } from '../document/meshGrid';
import type { Project } from '../document/types';
import { findMinBy } from '../utils/aggregate';
import type { Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { createId } from '../utils/id';
import { extractPalette } from './extractPalette';
import { convertImageToLab } from './labPixels';
import type { Photo } from './loadPhoto';
import { placeSwatches } from './placeSwatches';

export const PHOTO_SWATCH_COUNTS = [4, 5, 6, 7, 8];
export const DEFAULT_PHOTO_SWATCH_COUNT = 5;

const GRID_SIZE = 4;
/** Hides the grid without losing the photo's layout. */
const BLEND_SETTINGS = { flow: 0.35, softness: 0.85 };

function findNearestAspectRatio({ width, height }: Size): AspectRatio {
  return findMinBy(ASPECT_RATIOS, ratio =>
    Math.abs(Math.log(width / height / ASPECT_RATIO_VALUES[ratio])),
  );
}

/** The palette is shorter than `swatchCount` when the photo has too few colours. */
export function createProjectFromPhoto(
  { size, sample }: Pick<Photo, 'size' | 'sample'>,
  swatchCount: number,
): Project {
  const pixels = convertImageToLab(sample);
  const palette = extractPalette(pixels, swatchCount);
  const positions = getGridPositions(GRID_SIZE, GRID_SIZE);
  const points = placeSwatches(pixels, sample, palette, positions).map(
    (swatchIndex, index) => ({
      id: createId(),
      ...getItem(positions, index),
      color: getItem(palette, swatchIndex),
      influence: 1,
      swatchIndex,
    }),
  );
  return {
    ...createBlankProject(),
    ...BLEND_SETTINGS,
    name: 'From image',
    aspectRatio: findNearestAspectRatio(size),
    meshCols: GRID_SIZE,
    meshRows: GRID_SIZE,
    points,
    palette,
  };
}
