import * as v from 'valibot';
import { AREA_SHAPES, AREA_SIZE_RANGE } from '../effects/layerArea';
import { EFFECT_TYPES } from '../effects/registry';
import { MOTION_STYLES } from '../motion/registry';
import { ASPECT_RATIOS } from './aspectRatio';
import { foldListSchema } from './foldSchema';
import { frameSchema } from './frameSchema';
import {
  DURATION_SEC_RANGE,
  GRID_SIZE_RANGE,
  INFLUENCE_RANGE,
  INTENSITY_RANGE,
  MAX_EFFECT_LAYER_COUNT,
  POINT_COUNT_RANGE,
  SWATCH_COUNT_RANGE,
  UNIT_RANGE,
} from './limits';
import type { Project } from './types';
import { schemaVersionSchema, upgradeProject } from './upgradeProject';
import {
  angleSchema,
  createIntegerSchema,
  createNumberSchema,
  planePositionSchema,
  unitSchema,
} from './valueSchemas';

export const DEFAULT_SOFTNESS = 0.7;

const coordinateSchema = v.pipe(
  v.number(),
  v.toMinValue(UNIT_RANGE.min),
  v.toMaxValue(UNIT_RANGE.max),
);
const integerSchema = v.pipe(v.number(), v.safeInteger());

export const colorSchema = v.object({
  r: unitSchema,
  g: unitSchema,
  b: unitSchema,
  a: unitSchema,
  space: v.picklist(['srgb', 'p3']),
});

const swatchSchema = v.object({
  ...colorSchema.entries,
  locked: v.optional(v.boolean()),
});

const swatchListSchema = v.pipe(
  v.array(swatchSchema),
  v.maxLength(SWATCH_COUNT_RANGE.max),
);

const pointSchema = v.object({
  id: v.string(),
  x: coordinateSchema,
  y: coordinateSchema,
  color: colorSchema,
  influence: createNumberSchema(INFLUENCE_RANGE),
  swatchIndex: v.optional(v.pipe(integerSchema, v.minValue(0))),
  custom: v.optional(v.boolean()),
  pinned: v.optional(v.boolean()),
});

const areaSchema = v.object({
  shape: v.picklist(AREA_SHAPES),
  center: v.optional(planePositionSchema, { x: 0.5, y: 0.5 }),
  angle: v.optional(angleSchema, 0),
  size: v.optional(createNumberSchema(AREA_SIZE_RANGE), 0.25),
  feather: v.optional(unitSchema, 0),
  inverted: v.optional(v.boolean(), false),
});

export const effectLayerSchema = v.object({
  id: v.string(),
  type: v.picklist(EFFECT_TYPES),
  visible: v.boolean(),
  order: integerSchema,
  opacity: unitSchema,
  params: v.optional(v.record(v.string(), v.pipe(v.number(), v.finite())), {}),
  area: v.optional(areaSchema),
  animated: v.optional(v.boolean()),
});

const motionSchema = v.object({
  enabled: v.boolean(),
  intensity: createIntegerSchema(INTENSITY_RANGE),
  durationSec: createNumberSchema(DURATION_SEC_RANGE),
  style: v.picklist(MOTION_STYLES),
  seed: integerSchema,
  colorShift: v.optional(unitSchema, 0),
});

export const projectEntries = {
  id: v.string(),
  name: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  aspectRatio: v.picklist(ASPECT_RATIOS),
  backgroundColor: colorSchema,
  meshCols: createIntegerSchema(GRID_SIZE_RANGE),
  meshRows: createIntegerSchema(GRID_SIZE_RANGE),
  points: v.pipe(
    v.array(pointSchema),
    v.minLength(POINT_COUNT_RANGE.min),
    v.maxLength(POINT_COUNT_RANGE.max),
  ),
  palette: swatchListSchema,
  folds: v.optional(foldListSchema, []),
  frame: v.optional(frameSchema, {}),
  effects: v.pipe(
    v.array(effectLayerSchema),
    v.maxLength(MAX_EFFECT_LAYER_COUNT),
    v.sortItems((first, second) => first.order - second.order),
  ),
  motion: motionSchema,
  flow: v.optional(unitSchema, 0),
  flowSeed: v.optional(integerSchema, 0),
  softness: v.optional(unitSchema, DEFAULT_SOFTNESS),
  thumbnailPath: v.nullable(v.string()),
  sourcePresetId: v.nullable(v.string()),
  schemaVersion: schemaVersionSchema,
};

/** The parser of rows, drafts, documents and presets. It upgrades earlier versions. */
export function createProjectSchema(
  minSwatchCount: number,
): v.GenericSchema<unknown, Project> {
  return v.pipe(
    v.unknown(),
    v.transform(upgradeProject),
    v.object({
      ...projectEntries,
      palette: v.pipe(swatchListSchema, v.minLength(minSwatchCount)),
    }),
  );
}

export const projectSchema = createProjectSchema(SWATCH_COUNT_RANGE.min);
