import * as v from 'valibot';
import { foldSchema } from './foldSchema';
import { frameSchema } from './frameSchema';
import {
  DURATION_SEC_RANGE,
  MAX_EFFECT_LAYER_COUNT,
  MAX_FOLD_COUNT,
} from './limits';
import { effectLayerSchema, projectEntries } from './schema';
import type { Design, Motion } from './types';

const DISABLED_MOTION: Motion = {
  enabled: false,
  intensity: 0,
  durationSec: DURATION_SEC_RANGE.min,
  style: 'drift',
  seed: 0,
  colorShift: 0,
};

const designSchema = v.object({
  aspectRatio: projectEntries.aspectRatio,
  backgroundColor: projectEntries.backgroundColor,
  points: projectEntries.points,
  palette: v.optional(projectEntries.palette, []),
  folds: projectEntries.folds,
  frame: projectEntries.frame,
  effects: projectEntries.effects,
  motion: v.optional(projectEntries.motion, DISABLED_MOTION),
  flow: projectEntries.flow,
  flowSeed: projectEntries.flowSeed,
  softness: projectEntries.softness,
});

function filterValidItems(items: unknown, itemSchema: v.GenericSchema) {
  return Array.isArray(items)
    ? items.filter(item => v.is(itemSchema, item))
    : [];
}

function filterValidFields(
  fields: unknown,
  entries: Record<string, v.GenericSchema>,
) {
  if (!v.is(v.looseObject({}), fields)) {
    return {};
  }
  return Object.fromEntries(
    Object.entries(entries)
      .filter(([key, schema]) => v.is(schema, fields[key]))
      .map(([key]) => [key, fields[key]]),
  );
}

/**
 * Reads a later schema version without the folds, effects and settings that
 * this one lacks. Returns null when the mesh or the canvas is not understood.
 */
export function parseNewerDesign(
  fields: Record<string, unknown>,
): Design | null {
  const folds = filterValidItems(fields.folds, foldSchema);
  const effects = filterValidItems(fields.effects, effectLayerSchema);
  const knownFields = filterValidFields(
    {
      ...fields,
      folds: folds.slice(0, MAX_FOLD_COUNT),
      frame: filterValidFields(fields.frame, frameSchema.entries),
      effects: effects.slice(0, MAX_EFFECT_LAYER_COUNT),
    },
    designSchema.entries,
  );
  const result = v.safeParse(designSchema, knownFields, { abortEarly: true });
  return result.success ? result.output : null;
}
