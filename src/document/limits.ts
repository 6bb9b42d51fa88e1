import type { NumberRange } from '../utils/math';

export const UNIT_RANGE: NumberRange = { min: 0, max: 1 };
export const POINT_COUNT_RANGE: NumberRange = { min: 4, max: 36 };
export const GRID_SIZE_RANGE: NumberRange = { min: 2, max: 6 };
export const INFLUENCE_RANGE: NumberRange = { min: 0.1, max: 2 };
export const SWATCH_COUNT_RANGE: NumberRange = { min: 1, max: 36 };
export const INTENSITY_RANGE: NumberRange = { min: 0, max: 100 };
export const DURATION_SEC_RANGE: NumberRange = { min: 2, max: 30 };
export const MAX_EFFECT_LAYER_COUNT = 12;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
/** Limits on archive entries apply to their inflated size. */
export const MAX_PROJECT_JSON_BYTE_COUNT = 1 * BYTES_PER_MEGABYTE;
export const MAX_THUMBNAIL_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;
