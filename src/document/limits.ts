import type { NumberRange } from '../utils/math';

export const UNIT_RANGE: NumberRange = { min: 0, max: 1 };
export const POINT_COUNT_RANGE: NumberRange = { min: 4, max: 36 };
export const GRID_SIZE_RANGE: NumberRange = { min: 2, max: 6 };
export const INFLUENCE_RANGE: NumberRange = { min: 0.1, max: 2 };
export const SWATCH_COUNT_RANGE: NumberRange = { min: 1, max: 36 };
export const INTENSITY_RANGE: NumberRange = { min: 0, max: 100 };
export const DURATION_SEC_RANGE: NumberRange = { min: 2, max: 30 };
export const MAX_EFFECT_LAYER_COUNT = 12;
export const MAX_FOLD_COUNT = 6;
export const CURVE_HANDLE_COUNT_RANGE: NumberRange = { min: 2, max: 5 };
export const RING_RADIUS_RANGE: NumberRange = { min: 0.01, max: 8 };
/** Bounds positions that may lie outside the composition: those of folds and areas. */
export const PLANE_COORDINATE_RANGE: NumberRange = { min: -10, max: 11 };
export const FRAME_ASPECT_RANGE: NumberRange = { min: 0.1, max: 10 };
export const FRAME_OFFSET_RANGE: NumberRange = { min: -2, max: 2 };
export const FRAME_SCALE_RANGE: NumberRange = { min: 0.25, max: 4 };
export const ANGLE_RANGE: NumberRange = { min: -360, max: 360 };

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 1000;
/** Limits on archive entries apply to their inflated size. */
export const MAX_PROJECT_JSON_BYTE_COUNT = 1 * BYTES_PER_MEGABYTE;
export const MAX_THUMBNAIL_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;
