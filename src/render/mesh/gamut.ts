import type { Vector3 } from '../../color/conversion';

// A blend can leave the RGB cube, and clipping it there would draw a crease.
// The shader compresses it smoothly instead. Point colours first go through the
// inverse, so they come out unchanged.

/** The shoulder maps 1 ± this width onto the top of the range. */
const SHOULDER_WIDTH = 0.2;
/** The toe starts at the dot product of these weights and the linear colour. */
const TOE_WEIGHTS: Vector3 = [0.025, 0.05, 0.008];
/** The gamut is narrowest in cyan, so red needs the widest toe. */
const RED_TOE_SCALE = 2.5;
const TOE_ITERATION_COUNT = 6;

export const GAMUT_SHADER = `
const float SHOULDER_WIDTH = ${SHOULDER_WIDTH};
const float3 TOE_WEIGHTS = float3(${TOE_WEIGHTS.join(', ')});

float3 compressShoulder(float3 value) {
  float3 depth = clamp(value - (1 - SHOULDER_WIDTH), 0, 2 * SHOULDER_WIDTH);
  return min(value, 1 + SHOULDER_WIDTH) - depth * depth / (4 * SHOULDER_WIDTH);
}

float3 compressGamut(float3 linear) {
  float3 toe = float3(${RED_TOE_SCALE}, 1, 1) * max(dot(linear, TOE_WEIGHTS), 1e-7);
  float3 ramp = saturate((linear + 2 * toe) / (3 * toe));
  return compressShoulder(toe * ramp * ramp * ramp + max(linear - toe, 0));
}

float compressAlpha(float alpha) {
  float centered = 2 * alpha - 1;
  return 0.5 + 0.5 * sign(centered) * compressShoulder(float3(abs(centered))).x;
}
`;

function expandShoulder(value: number): number {
  'worklet';
  return value <= 1 - SHOULDER_WIDTH
    ? value
    : 1 +
        SHOULDER_WIDTH -
        2 * Math.sqrt(SHOULDER_WIDTH * Math.max(0, 1 - value));
}

function getToe(linear: Vector3): number {
  'worklet';
  return (
    linear[0] * TOE_WEIGHTS[0] +
    linear[1] * TOE_WEIGHTS[1] +
    linear[2] * TOE_WEIGHTS[2]
  );
}

/** Measures how fast a blend leaving `linear` lifts its weakest channel. Pure blue is highest. */
export function getToeSteepness(linear: Vector3): number {
  'worklet';
  return Math.max(...linear) / (Math.min(...linear) + getToe(linear) + 0.001);
}

function expandToe(value: number, toe: number): number {
  'worklet';
  return value >= toe ? value : toe * (3 * Math.cbrt(value / toe) - 2);
}

/** The inverse of the shader's `compressGamut`. */
export function expandGamut(linear: Vector3): Vector3 {
  'worklet';
  const red = expandShoulder(linear[0]);
  const green = expandShoulder(linear[1]);
  const blue = expandShoulder(linear[2]);
  // The toe depends on the expanded colour, so it is found by fixed-point iteration.
  let expanded: Vector3 = [red, green, blue];
  let previousToe: number | undefined;
  for (let iteration = 0; iteration < TOE_ITERATION_COUNT; iteration++) {
    const toe = getToe(expanded);
    if (toe === previousToe) {
      break;
    }
    previousToe = toe;
    expanded = [
      expandToe(red, toe * RED_TOE_SCALE),
      expandToe(green, toe),
      expandToe(blue, toe),
    ];
  }
  return expanded;
}

/** The inverse of the shader's `compressAlpha`. */
export function expandAlpha(alpha: number): number {
  'worklet';
  const centered = 2 * alpha - 1;
  return 0.5 + 0.5 * Math.sign(centered) * expandShoulder(Math.abs(centered));
}
