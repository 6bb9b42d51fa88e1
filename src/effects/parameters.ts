import type { Position } from '../utils/geometry';
import type { ChoiceParameter, RangeParameter } from './definition';

export function createPercentParameter(
  label: string,
  defaultValue: number,
): RangeParameter {
  return {
    kind: 'range',
    label,
    min: 0,
    max: 1,
    step: 0.01,
    defaultValue,
    unit: 'percent',
  };
}

export function createAngleParameter(
  maxDegrees: number,
  defaultValue = 0,
): RangeParameter {
  return {
    kind: 'range',
    label: 'Angle',
    min: 0,
    max: maxDegrees,
    step: 1,
    defaultValue,
    unit: 'degrees',
  };
}

export function createChoiceParameter(
  label: string,
  options: string[],
  pictureParams?: ChoiceParameter['pictureParams'],
): ChoiceParameter {
  return { kind: 'choice', label, options, pictureParams, defaultValue: 0 };
}

/** Returns the unit vector `angleDegrees` clockwise from the positive x axis. */
export function getDirection(angleDegrees: number): Position {
  'worklet';
  const angle = (angleDegrees * Math.PI) / 180;
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** Interpolates by equal ratios, which is how a size slider feels even. */
export function lerpExponential(
  start: number,
  end: number,
  fraction: number,
): number {
  'worklet';
  return start * Math.pow(end / start, fraction);
}
