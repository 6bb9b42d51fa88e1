/** Pixels per point that a moving canvas can use, highest first. */
const DENSITY_STEPS = [3, 2, 1.5, 1, 0.75, 0.5, 0.35, 0.25, 0.18];
/** Along the window's short edge. With fewer pixels a fold's shape is lost. */
const MIN_PIXEL_COUNT = 112;

const TARGET_FRAME_MS = 1000 / 60;
/** Midway between one and two refreshes at 60 Hz, and between two and three. */
const FULL_RATE_LIMIT_MS = 1.5 * TARGET_FRAME_MS;
const HALF_RATE_LIMIT_MS = 2.5 * TARGET_FRAME_MS;

/** One slow frame is no evidence: it may have compiled a shader. */
const SLOW_FRAME_LIMIT = 2;
/** Longer than a GPU's queue of frames, which delays the effect of a new density. */
const OBSERVED_FRAME_COUNT = 6;
const MIN_RECOVERY_FRAME_COUNT = 12;
const MAX_RECOVERY_FRAME_COUNT = 360;
const BACKOFF_FACTOR = 4;

export interface DensityState {
  density: number;
  /** Those of `DENSITY_STEPS` that the window allows. */
  steps: number[];
  /** A timed frame or slow frames have set `density`. Until then it is the screen's. */
  isMeasured: boolean;
  /** The display refreshes at 30 Hz, as in a low-power mode. */
  isHalfRate: boolean;
  slowFrameTimesMs: number[];
  fastFrameCount: number;
  /** Consecutive fast frames needed before a higher density is tried. */
  recoveryFrameCount: number;
  /** The density was raised, and has not yet lasted `recoveryFrameCount` frames. */
  isProbing: boolean;
  /** The density that last gave 30 frames a second, until a lower one proves faster. */
  halfRateDensity: number | null;
}

/** `windowEdge` is the window's short edge, in points. */
export function listDensitySteps(windowEdge: number): number[] {
  'worklet';
  return DENSITY_STEPS.filter(step => step * windowEdge >= MIN_PIXEL_COUNT);
}

export function createDensityState(
  density: number,
  steps: number[],
): DensityState {
  'worklet';
  return {
    density,
    steps,
    isMeasured: false,
    isHalfRate: false,
    slowFrameTimesMs: [],
    fastFrameCount: 0,
    recoveryFrameCount: MIN_RECOVERY_FRAME_COUNT,
    isProbing: false,
    halfRateDensity: null,
  };
}

function getTargetMs({ isHalfRate }: DensityState): number {
  'worklet';
  return TARGET_FRAME_MS * (isHalfRate ? 2 : 1);
}

function isFrameSlow({ isHalfRate }: DensityState, frameMs: number): boolean {
  'worklet';
  return frameMs > (isHalfRate ? HALF_RATE_LIMIT_MS : FULL_RATE_LIMIT_MS);
}

function getStepBelow({ steps }: DensityState, density: number): number {
  'worklet';
  return steps.find(step => step < density) ?? Math.min(...steps);
}

/** `paintMs` is the time of a frame at `state.density`. It grows with the density squared. */
function getSustainableDensity(state: DensityState, paintMs: number): number {
  'worklet';
  return getStepBelow(
    state,
    state.density * Math.sqrt(getTargetMs(state) / paintMs),
  );
}

function lowerDensity(state: DensityState, frameMs: number): DensityState {
  'worklet';
  // A frame waits half a refresh on average.
  const paintMs = frameMs - getTargetMs(state) / 2;
  // A failed probe returns one step and backs off, so that a device at its limit seldom alternates densities.
  const backoff = state.isProbing ? BACKOFF_FACTOR : 1;
  return {
    ...state,
    density: state.isProbing
      ? getStepBelow(state, state.density)
      : getSustainableDensity(state, paintMs),
    isMeasured: true,
    slowFrameTimesMs: [],
    fastFrameCount: 0,
    recoveryFrameCount: Math.min(
      backoff * state.recoveryFrameCount,
      MAX_RECOVERY_FRAME_COUNT,
    ),
    isProbing: false,
    halfRateDensity: frameMs < HALF_RATE_LIMIT_MS ? state.density : null,
  };
}

function recordSlowFrame(state: DensityState, frameMs: number): DensityState {
  'worklet';
  const { halfRateDensity } = state;
  const slowFrameTimesMs = [...state.slowFrameTimesMs, frameMs];
  const isStillHalfRate =
    halfRateDensity !== null &&
    Math.max(...slowFrameTimesMs) < HALF_RATE_LIMIT_MS;
  const requiredCount = isStillHalfRate
    ? OBSERVED_FRAME_COUNT
    : SLOW_FRAME_LIMIT;
  if (slowFrameTimesMs.length < requiredCount) {
    return { ...state, slowFrameTimesMs, fastFrameCount: 0 };
  }
  // Fewer pixels were no faster, so the display sets the rate.
  return isStillHalfRate
    ? {
        ...createDensityState(halfRateDensity, state.steps),
        isMeasured: true,
        isHalfRate: true,
      }
    : lowerDensity(state, Math.min(...slowFrameTimesMs));
}

function recordFastFrame(
  state: DensityState,
  maxDensity: number,
): DensityState {
  'worklet';
  const fastFrameCount = state.fastFrameCount + 1;
  if (fastFrameCount < state.recoveryFrameCount) {
    const slowFrameTimesMs =
      fastFrameCount < OBSERVED_FRAME_COUNT ? state.slowFrameTimesMs : [];
    return {
      ...state,
      slowFrameTimesMs,
      fastFrameCount,
      halfRateDensity: null,
    };
  }
  const higherSteps = state.steps.filter(step => step > state.density);
  const density = Math.min(maxDensity, ...higherSteps);
  return {
    ...state,
    density,
    fastFrameCount: 0,
    recoveryFrameCount: state.isProbing
      ? MIN_RECOVERY_FRAME_COUNT
      : state.recoveryFrameCount,
    isProbing: density > state.density,
  };
}

/** Lowers the density after repeated slow frames, and raises it after a run of fast ones. */
export function recordFrameTime(
  state: DensityState,
  frameMs: number,
  maxDensity: number,
): DensityState {
  'worklet';
  const isHalfRate = state.isHalfRate && frameMs > FULL_RATE_LIMIT_MS;
  const rateState = { ...state, isHalfRate };
  return isFrameSlow(rateState, frameMs)
    ? recordSlowFrame(rateState, frameMs)
    : recordFastFrame(rateState, maxDensity);
}

/** `paintMs` is the time of one frame's draws at the screen's density, with no compilation. */
export function recordPaintTime(
  state: DensityState,
  paintMs: number,
): DensityState {
  'worklet';
  const density = isFrameSlow(state, paintMs)
    ? getSustainableDensity(state, paintMs)
    : state.density;
  return { ...state, density, isMeasured: true, slowFrameTimesMs: [] };
}

/** `intervalMs` is the time between frames in which nothing was painted. */
export function recordRefreshInterval(
  state: DensityState,
  intervalMs: number,
): DensityState {
  'worklet';
  return { ...state, isHalfRate: intervalMs > FULL_RATE_LIMIT_MS };
}
