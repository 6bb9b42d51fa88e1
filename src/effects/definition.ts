import type { ShaderPass } from '../shader/shaderPass';
import type { IconName } from '../theme/iconName';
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

/** What an effect does to fine detail along one direction, on average. */
export interface AxisResampling {
  /** The length of input that one unit of output shows. */
  minification: number;
  /** Standard deviation of the blur that the effect intends, in artwork units. */
  blurSigma: number;
  /** How many passes sample between texels, which blurs by a fraction of a texel. */
  interpolationCount: number;
}

export interface Resampling {
  /** The direction of `primary`, in degrees, if it has one. `secondary` is at right angles to it. */
  angle?: number;
  primary: AxisResampling;
  secondary: AxisResampling;
}

export interface LayerResampling extends Resampling {
  opacity: number;
}

export interface PassContext {
  /** Texels per artwork unit of the picture below the layer. */
  inputDensity: number;
  /** Texels per artwork unit of a pass that asks for full resolution. */
  maxDensity: number;
  /** One entry for each layer above that resamples the picture. */
  resamplingAbove: LayerResampling[];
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
  /** For an effect that calls `sampleInput`: keeps grain below it equally strong at any `density`. */
  getResampling?(params: Record<Key, number>, density: number): Resampling;
}
