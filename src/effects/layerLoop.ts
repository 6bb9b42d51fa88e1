import type { ShaderPass } from '../shader/shaderPass';
import type { Position } from '../utils/geometry';
import { lerp } from '../utils/math';
import { getSeededValue } from '../utils/seededHash';
import type { LayerLoop } from './definition';

/** The step rate at the lowest intensity, as a fraction of that at the highest. */
const MIN_STEP_RATE_RATIO = 0.3;
/** In cells. Far enough for unrelated noise, and near enough for exact hashes. */
const MAX_NOISE_SHIFT = 400;

/** Returns how many periods a pattern has slid. It slides a whole number of them in a loop. */
export function getSlide(loop: LayerLoop, maxPeriodCount: number): number {
  'worklet';
  return loop.phase * Math.max(1, Math.round(maxPeriodCount * loop.intensity));
}

/** Returns how many steps fit in the loop. `maxStepRate` is in steps per second. */
export function countSteps(loop: LayerLoop, maxStepRate: number): number {
  'worklet';
  const stepRate = maxStepRate * lerp(MIN_STEP_RATE_RATIO, 1, loop.intensity);
  return Math.ceil(stepRate * loop.durationSec);
}

export function getStepIndex({ phase }: LayerLoop, stepCount: number): number {
  'worklet';
  // A frame on the boundary of two steps must not fall short of it by a rounding error.
  return Math.floor(phase * stepCount + 1e-6) % stepCount;
}

/** Returns a shift, in cells, that shows other noise in every step. */
export function getNoiseShift(loop: LayerLoop, maxStepRate: number): Position {
  'worklet';
  const stepIndex = getStepIndex(loop, countSteps(loop, maxStepRate));
  const scale = stepIndex === 0 ? 0 : MAX_NOISE_SHIFT;
  return {
    x: scale * getSeededValue(0, stepIndex, 0),
    y: scale * getSeededValue(0, stepIndex, 1),
  };
}

/** Declares `float2 shift` for the source of `pass`. Without a loop it is a constant zero, which costs nothing. */
export function addShift(
  pass: ShaderPass,
  loop: LayerLoop | undefined,
  getShift: (loop: LayerLoop) => Position,
): ShaderPass {
  'worklet';
  if (!loop || loop.intensity === 0) {
    return { ...pass, source: `const float2 shift = float2(0);${pass.source}` };
  }
  return {
    ...pass,
    source: `uniform float2 shift;${pass.source}`,
    uniforms: { ...pass.uniforms, shift: getShift(loop) },
  };
}
