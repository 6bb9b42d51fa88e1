import type { IconName } from '../components/Icon';
import type { ShaderPass } from '../render/types';
import type { Position } from '../utils/geometry';

/** A continuous value, shown as a slider. */
export interface RangeParameter {
  kind: 'range';
  label: string;
  min: number;
  max: number;
  step: number;
  defaultValue: number;
  /** `percent` shows the value multiplied by 100. */
  unit: 'percent' | 'degrees';
}

/** One of several modes. The value is an index into `options`. */
export interface ChoiceParameter {
  kind: 'choice';
  label: string;
  options: string[];
  defaultValue: number;
}

/** An integer that selects a noise pattern, shown as a reroll button. */
export interface SeedParameter {
  kind: 'seed';
  label: string;
  defaultValue: number;
}

export type EffectParameter = (
  RangeParameter | ChoiceParameter | SeedParameter
) & {
  /** The parameter applies only while the choice `key` has one of `values`. */
  appliesWhen?: { key: string; values: number[] };
};

export interface PassContext {
  /** Texels per artwork unit of the picture below the layer. */
  inputDensity: number;
  /** Half of the artwork's width and height, in artwork units. */
  halfExtent: Position;
}

/** The functions are worklets, and receive a value in range for every parameter. */
export interface EffectDefinition<Key extends string = string> {
  label: string;
  icon: IconName;
  /** Keyed by the name used in `EffectLayer.params`, in display order. */
  parameters: Record<Key, EffectParameter>;
  /** Each pass samples the output of the one before it. */
  createPasses(params: Record<Key, number>, context: PassContext): ShaderPass[];
  /** For an effect that removes detail: lets the layers below it be drawn smaller. */
  getMaxInputDensity?(params: Record<Key, number>): number;
}
