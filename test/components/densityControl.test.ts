import fc from 'fast-check';
import {
  createDensityState,
  recordFrameTime,
} from '../../src/components/liveCanvas/densityControl';

const SCREEN_DENSITY = 3;

function getDensityAfter(frameTimesMs, initialDensity = SCREEN_DENSITY) {
  return frameTimesMs.reduce(
    (state, frameMs) => recordFrameTime(state, frameMs, SCREEN_DENSITY),
    { ...createDensityState(SCREEN_DENSITY), density: initialDensity },
  ).density;
}

test('an unmeasured canvas starts at one pixel per point', () => {
  expect(createDensityState(SCREEN_DENSITY).density).toBe(1);
});

test('a device that keeps up reaches the screen density within 20 frames', () => {
  expect(getDensityAfter(Array(20).fill(16.7), 1)).toBe(3);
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

test('the density recovers one step after a long run of fast frames', () => {
  expect(getDensityAfter([60, 60, ...Array(130).fill(16.7)])).toBe(2);
});

test('a lowered density is kept through a short run of fast frames', () => {
  expect(getDensityAfter([60, 60, ...Array(100).fill(16.7)])).toBe(1.5);
});

test('the density stays between half a pixel per point and the screen density', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 2000 }), { maxLength: 400 }),
      frameTimesMs => {
        const density = getDensityAfter(frameTimesMs);
        expect(density).toBeGreaterThanOrEqual(0.5);
        expect(density).toBeLessThanOrEqual(SCREEN_DENSITY);
      },
    ),
    { seed: 1 },
  );
});
