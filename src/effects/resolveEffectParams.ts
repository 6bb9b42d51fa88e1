import { clamp } from '../utils/math';
import type { EffectParameter } from './definition';
import { EFFECTS, type EffectType } from './registry';

function clampValue(parameter: EffectParameter, value: number): number {
  'worklet';
  switch (parameter.kind) {
    case 'range':
      return clamp(value, parameter.min, parameter.max);
    case 'choice':
      return clamp(Math.round(value), 0, parameter.options.length - 1);
    case 'seed':
      return Math.round(value);
  }
}

/** Returns a valid value for every parameter of the layer's effect, and no others. */
export function resolveEffectParams(layer: {
  type: EffectType;
  params: Record<string, number>;
}): Record<string, number> {
  'worklet';
  const params: Record<string, number> = {};
  Object.entries(EFFECTS[layer.type].parameters).forEach(([key, parameter]) => {
    params[key] = clampValue(
      parameter,
      layer.params[key] ?? parameter.defaultValue,
    );
  });
  return params;
}
