/** Pixels per point that a moving canvas can use, highest first. */
const DENSITY_STEPS = [3, 2, 1.5, 1, 0.75, 0.5];
const MIN_DENSITY = 0.5;
/** An unmeasured canvas starts low and climbs, so that a slow device never stalls. */
const INITIAL_DENSITY = 1;

const TARGET_FRAME_MS = 1000 / 60;
const SLOW_FRAME_MS = 25;
const SLOW_FRAME_LIMIT = 2;
/** An isolated slow frame is forgotten after this many fast ones. */
const SLOW_FRAME_WINDOW = 6;
/** Longer than a GPU's queue of frames, which delays the first slow one. */
const INITIAL_RECOVERY_FRAME_COUNT = 6;
const MIN_BACKOFF_FRAME_COUNT = 120;

export interface DensityState {
  density: number;
  slowFrameCount: number;
  fastFrameCount: number;
  /** Consecutive fast frames needed before a higher density is tried. */
  recoveryFrameCount: number;
}

export function createDensityState(maxDensity: number): DensityState {
  'worklet';
  return {
    density: Math.min(INITIAL_DENSITY, maxDensity),
    slowFrameCount: 0,
    fastFrameCount: 0,
    recoveryFrameCount: INITIAL_RECOVERY_FRAME_COUNT,
  };
}

function recordSlowFrame(state: DensityState, frameMs: number): DensityState {
  'worklet';
  const slowFrameCount = state.slowFrameCount + 1;
  if (slowFrameCount < SLOW_FRAME_LIMIT) {
    return { ...state, slowFrameCount, fastFrameCount: 0 };
  }
  // Frame time grows with the pixel count, which is the density squared.
  const maxSustainableDensity =
    state.density * Math.sqrt(TARGET_FRAME_MS / frameMs);
  const density =
    DENSITY_STEPS.find(step => step <= maxSustainableDensity) ?? MIN_DENSITY;
  // Backs off, so that a device at its limit does not alternate densities.
  const recoveryFrameCount =
    density < state.density
      ? Math.max(MIN_BACKOFF_FRAME_COUNT, 2 * state.recoveryFrameCount)
      : state.recoveryFrameCount;
  return { density, slowFrameCount: 0, fastFrameCount: 0, recoveryFrameCount };
}

function recordFastFrame(
  state: DensityState,
  maxDensity: number,
): DensityState {
  'worklet';
  const fastFrameCount = state.fastFrameCount + 1;
  if (
    fastFrameCount < state.recoveryFrameCount ||
    state.density >= maxDensity
  ) {
    const slowFrameCount =
      fastFrameCount < SLOW_FRAME_WINDOW ? state.slowFrameCount : 0;
    return { ...state, slowFrameCount, fastFrameCount };
  }
  const higherSteps = DENSITY_STEPS.filter(step => step > state.density);
  return {
    ...state,
    density: Math.min(maxDensity, ...higherSteps),
    slowFrameCount: 0,
    fastFrameCount: 0,
  };
}

/** Lowers the density after repeated slow frames, and raises it after many fast ones. */
export function recordFrameTime(
  state: DensityState,
  frameMs: number,
  maxDensity: number,
): DensityState {
  'worklet';
  return frameMs > SLOW_FRAME_MS
    ? recordSlowFrame(state, frameMs)
    : recordFastFrame(state, maxDensity);
}
