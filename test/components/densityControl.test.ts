import fc from 'fast-check';
import {
  createDensityState,
  listDensitySteps,
  recordFrameTime,
  recordPaintTime,
  recordRefreshInterval,
} from '../../src/components/liveCanvas/densityControl';

const SCREEN_DENSITY = 3;
const PHONE_STATE = createDensityState(SCREEN_DENSITY, listDensitySteps(390));

function getDensityAfter(frameTimesMs, initialDensity = SCREEN_DENSITY) {
  return frameTimesMs.reduce(
    (state, frameMs) => recordFrameTime(state, frameMs, SCREEN_DENSITY),
    { ...PHONE_STATE, density: initialDensity },
  ).density;
}

/** Returns the density of each frame on a device whose frames end at a refresh. */
function simulateDevice({
  refreshMs,
  fullDensityMs,
  initialState = PHONE_STATE,
}) {
  let state = initialState;
  return Array.from({ length: 600 }, () => {
    const { density } = state;
    const paintMs = fullDensityMs * (density / SCREEN_DENSITY) ** 2;
    const frameMs = Math.ceil(paintMs / refreshMs) * refreshMs;
    state = recordFrameTime(state, frameMs, SCREEN_DENSITY);
    return density;
  });
}

function countOtherValues(values, expected) {
  return values.filter(value => value !== expected).length;
}

test('an unmeasured canvas starts at the screen density', () => {
  expect(PHONE_STATE.density).toBe(3);
});

test('a device that keeps up stays at the screen density', () => {
  expect(getDensityAfter(Array(300).fill(16.7))).toBe(3);
});

test('isolated slow frames do not lower the density', () => {
  expect(getDensityAfter([200, ...Array(10).fill(16.7), 200])).toBe(3);
});

test('repeated slow frames lower the density in proportion', () => {
  expect(getDensityAfter([60, 60])).toBe(1.5);
});

test('a shader compilation does not deepen a step down', () => {
  expect(getDensityAfter([400, 33.3])).toBe(2);
});

test('the density recovers from a stall within half a second', () => {
  expect(getDensityAfter([60, 60, ...Array(30).fill(16.7)])).toBe(3);
});

test('a device at its limit seldom leaves the density that it sustains', () => {
  const densities = simulateDevice({ refreshMs: 16.7, fullDensityMs: 60 });
  expect(countOtherValues(densities, 1.5)).toBeLessThanOrEqual(10);
});

test.each([
  [10, 3],
  [24, 3],
  [60, 1.5],
  [400, 0.5],
])('one timed frame of %i ms sets the density to %d', (paintMs, expected) => {
  const state = recordPaintTime(PHONE_STATE, paintMs);
  expect(state.density).toBe(expected);
});

test.each([
  [320, 0.35],
  [430, 0.35],
  [1024, 0.18],
])(
  'a window of %i points has a lowest density of %d',
  (windowEdge, expected) => {
    const state = createDensityState(
      SCREEN_DENSITY,
      listDensitySteps(windowEdge),
    );
    expect(recordPaintTime(state, 10_000).density).toBe(expected);
  },
);

describe('at 30 Hz', () => {
  const refreshMs = 33.3;

  test('a fast device returns to the screen density after one trial', () => {
    const densities = simulateDevice({ refreshMs, fullDensityMs: 10 });
    expect(countOtherValues(densities, 3)).toBeLessThanOrEqual(6);
  });

  test('a fast device makes no trial once idle frames have shown the rate', () => {
    const initialState = recordRefreshInterval(PHONE_STATE, refreshMs);
    const densities = simulateDevice({
      refreshMs,
      fullDensityMs: 10,
      initialState,
    });
    expect(countOtherValues(densities, 3)).toBe(0);
  });

  test('a slow device settles at the highest density that holds the rate', () => {
    const densities = simulateDevice({ refreshMs, fullDensityMs: 70 });
    expect(countOtherValues(densities.slice(100), 2)).toBeLessThanOrEqual(4);
  });
});

test('on a phone the density stays between 0.35 pixels per point and the screen density', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 2000 }), { maxLength: 400 }),
      frameTimesMs => {
        const density = getDensityAfter(frameTimesMs);
        expect(density).toBeGreaterThanOrEqual(0.35);
        expect(density).toBeLessThanOrEqual(SCREEN_DENSITY);
      },
    ),
    { seed: 1 },
  );
});
