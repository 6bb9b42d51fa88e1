import * as v from 'valibot';
import { DURATION_SEC_RANGE, MAX_EFFECT_LAYER_COUNT } from './limits';
import { effectLayerSchema, projectSchema } from './schema';
import type { Design, Motion } from './types';

const DISABLED_MOTION: Motion = {
  enabled: false,
  intensity: 0,
  durationSec: DURATION_SEC_RANGE.min,
  style: 'drift',
  seed: 0,
  colorShift: 0,
};

const { entries } = projectSchema;

const knownEffectsSchema = v.pipe(
  v.fallback(v.array(v.unknown()), []),
  v.transform(layers =>
    layers
      .filter(layer => v.is(effectLayerSchema, layer))
      .slice(0, MAX_EFFECT_LAYER_COUNT),
  ),
  entries.effects,
);

const newerDesignSchema = v.object({
  aspectRatio: entries.aspectRatio,
  backgroundColor: entries.backgroundColor,
  points: entries.points,
  palette: v.fallback(entries.palette, []),
  folds: entries.folds,
  frame: entries.frame,
  effects: knownEffectsSchema,
  motion: v.fallback(entries.motion, DISABLED_MOTION),
  flow: entries.flow,
  flowSeed: entries.flowSeed,
  softness: entries.softness,
});

/**
 * Reads a later schema version without the effects and motion that this one
 * lacks. Returns null when the mesh or the canvas is not understood.
 */
export function parseNewerDesign(fields: unknown): Design | null {
  const result = v.safeParse(newerDesignSchema, fields, { abortEarly: true });
  return result.success ? result.output : null;
}
