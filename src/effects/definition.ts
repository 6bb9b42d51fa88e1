import type { IconName } from '../components/Icon';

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

export interface EffectDefinition {
  label: string;
  icon: IconName;
  /** Keyed by the name used in `EffectLayer.params`, in display order. */
  parameters: Record<string, EffectParameter>;
}
