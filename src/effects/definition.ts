import type { Color } from '../color/types';
import type { ShaderPass } from '../shader/shaderPass';
import type { IconName } from '../theme/iconName';
import type { Position } from '../utils/geometry';
import type { LayerArea } from './layerArea';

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
  /** Shows the options as close-ups of the design, each with these values for the other parameters. */
  pictureParams?: Record<string, number>[];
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
  /** The parameter does not apply to a layer with an area. */
  isReplacedByArea?: boolean;
};

/** Where an animated layer is in the design's loop. */
export interface LayerLoop {
  /** 0–1. Phase 0 must draw the layer at rest, and phase 1 the same as phase 0. */
  phase: number;
  durationSec: number;
  /** 0–1. */
  intensity: number;
}

export interface PassContext {
  /** Texels per artwork unit of the picture below the layer. */
  inputDensity: number;
  /** Half of the artwork's width and height, in artwork units. */
  halfExtent: Position;
  /** The painter confines the layer to it. Absent means the whole canvas. */
  area?: LayerArea;
  /** Present only while the layer is `animated` and the design moves. */
  loop?: LayerLoop;
  /** Returns the design's swatches in the colour space of the output. */
  getPalette(): Color[];
}

export interface EffectPass extends ShaderPass {
  /**
   * The output is the whole effect at this fraction of its strength. A feathered
   * area blends through such outputs, which must be in ascending order.
   */
  partialStrength?: number;
}

/** The functions are worklets, and receive a value in range for every parameter. */
export interface EffectDefinition<Key extends string = string> {
  label: string;
  icon: IconName;
  /** Keyed by the name used in `EffectLayer.params`, in display order. */
  parameters: Record<Key, EffectParameter>;
  /** `createPasses` uses `context.loop`. */
  canAnimate?: boolean;
  /** A new area starts with no feather. */
  prefersHardEdge?: boolean;
  /** Each pass samples the output of the one before it. */
  createPasses(params: Record<Key, number>, context: PassContext): EffectPass[];
  /** True if the layer makes shapes of its own, which then travel with the design's motion. */
  isCarriedByMotion?(params: Record<Key, number>): boolean;
  /** For an effect whose pattern can be as fine as a pixel: its cells per artwork unit. */
  getPatternFrequency?(params: Record<Key, number>): number;
  /** For an effect that removes detail: lets the layers below it be drawn smaller. */
  getMaxInputDensity?(params: Record<Key, number>): number;
}
