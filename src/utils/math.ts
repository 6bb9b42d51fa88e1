export interface NumberRange {
  min: number;
  max: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

/** Returns the first of `snapValues` within `tolerance` of `value`, or else `value`. */
export function snapValue(
  value: number,
  snapValues: number[],
  tolerance: number,
): number {
  'worklet';
  return (
    snapValues.find(other => Math.abs(other - value) <= tolerance) ?? value
  );
}
