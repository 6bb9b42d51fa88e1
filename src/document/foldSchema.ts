import * as v from 'valibot';
import {
  CURVE_HANDLE_COUNT_RANGE,
  MAX_FOLD_COUNT,
  RING_RADIUS_RANGE,
} from './limits';
import {
  createNumberSchema,
  planePositionSchema,
  unitSchema,
} from './valueSchemas';

const sharedEntries = {
  id: v.string(),
  sharpness: v.optional(unitSchema, 1),
  fade: v.optional(unitSchema, 0),
  shadow: v.optional(unitSchema, 0),
  light: v.optional(unitSchema, 0),
  flipped: v.optional(v.boolean(), false),
  pinned: v.optional(v.boolean(), false),
};

const curveSchema = v.object({
  ...sharedEntries,
  shape: v.literal('curve'),
  handles: v.pipe(
    v.array(planePositionSchema),
    v.minLength(CURVE_HANDLE_COUNT_RANGE.min),
    v.maxLength(CURVE_HANDLE_COUNT_RANGE.max),
  ),
});

const ringSchema = v.object({
  ...sharedEntries,
  shape: v.literal('ring'),
  center: planePositionSchema,
  radius: createNumberSchema(RING_RADIUS_RANGE),
});

export const foldSchema = v.variant('shape', [curveSchema, ringSchema]);

export const foldListSchema = v.pipe(
  v.array(foldSchema),
  v.maxLength(MAX_FOLD_COUNT),
);
