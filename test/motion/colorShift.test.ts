import fc from 'fast-check';
import { getColorDistance } from '../../src/color/distance';
import { formatHexColor, parseHexColor } from '../../src/color/hex';
import {
  convertFromOklch,
  convertToOklch,
  getHueDifference,
} from '../../src/color/oklch';
import { shiftColors } from '../../src/composition/animate/colorShift';
import { hasMovement } from '../../src/composition/animatePoints';
import { createAnimatedProject } from '../support/motion';
import { createPoints } from '../support/projects';
import { listPhases } from './support/loop';

const ACCENT_HEXES = ['#FF2D95', '#7A3CFF', '#00C2FF'];

function createShiftedDesign(hexes, pointOverrides = {}) {
  const points = createPoints(
    hexes.map((hex, index) => [index / hexes.length, 0.5, hex]),
  ).map((point, swatchIndex) => ({ ...point, swatchIndex, ...pointOverrides }));
  const palette = hexes.map(hex => parseHexColor(hex));
  return createAnimatedProject(
    { colorShift: 1, durationSec: 2 },
    { points, palette },
  );
}

function listLoopColors(design, pointIndex) {
  return listPhases(360).map(
    phase => shiftColors(design, 2 * phase)[pointIndex].color,
  );
}

function getMaxChange(design, pointIndex) {
  const restColor = design.points[pointIndex].color;
  return Math.max(
    ...listLoopColors(design, pointIndex).map(color =>
      getColorDistance(color, restColor),
    ),
  );
}

test('the first and last frames have the resting colours', () => {
  const design = createShiftedDesign(ACCENT_HEXES);
  expect(shiftColors(design, 0)).toBe(design.points);
  expect(shiftColors(design, 2)).toBe(design.points);
});

test('an amount of 0 changes no colour', () => {
  const design = createAnimatedProject();
  expect(shiftColors(design, 1)).toBe(design.points);
});

test('a colour shift alone counts as movement', () => {
  const { motion } = createAnimatedProject({ intensity: 0, colorShift: 0.5 });
  expect(hasMovement(motion)).toBe(true);
});

test.each(ACCENT_HEXES)('the hue of %s passes through an accent point', hex => {
  const { hue } = convertToOklch(parseHexColor(hex));
  const hueErrors = listLoopColors(createShiftedDesign(ACCENT_HEXES), 0).map(
    color => Math.abs(convertToOklch(color).hue - hue),
  );
  expect(Math.min(...hueErrors)).toBeLessThan(3);
});

test('a colour never jumps, at the seam or between opposite hues', () => {
  const colors = listLoopColors(createShiftedDesign(['#2F4BFF', '#FFE600']), 0);
  const steps = colors.map((color, index) =>
    getColorDistance(color, colors.at(index - 1)),
  );
  expect(Math.max(...steps)).toBeLessThan(0.03);
});

test.each(['#05030F', '#FAF7F2'])('the ground %s keeps its colour', hex => {
  expect(getMaxChange(createShiftedDesign([hex, ...ACCENT_HEXES]), 0)).toBe(0);
});

test('a lone accent varies in tone', () => {
  expect(
    getMaxChange(createShiftedDesign(['#FF2D95', '#000000']), 0),
  ).toBeGreaterThan(0.05);
});

test.each(['pinned', 'custom'])('a %s point keeps its colour', flag => {
  expect(
    getMaxChange(createShiftedDesign(ACCENT_HEXES, { [flag]: true }), 0),
  ).toBe(0);
});

test('a point keeps its opacity', () => {
  const color = { ...parseHexColor(ACCENT_HEXES[0]), a: 0.4 };
  const [point] = shiftColors(
    createShiftedDesign(ACCENT_HEXES, { color }),
    0.5,
  );
  expect(point.color.a).toBe(0.4);
});

test('hues stay within 5° of a palette that spans 150°', () => {
  const toneArbitrary = fc.record({
    lightness: fc.integer({ min: 30, max: 90 }).map(value => value / 100),
    chroma: fc.integer({ min: 5, max: 35 }).map(value => value / 100),
    hueOffset: fc.integer({ min: -75, max: 75 }),
  });
  const property = fc.property(
    fc.nat(359),
    fc.array(toneArbitrary, { minLength: 2, maxLength: 6 }),
    (middleHue, tones) => {
      const hexes = tones.map(tone =>
        formatHexColor(
          convertFromOklch(
            { ...tone, hue: middleHue + tone.hueOffset },
            'srgb',
          ),
        ),
      );
      const hueOffsets = listLoopColors(createShiftedDesign(hexes), 0).map(
        color =>
          Math.abs(getHueDifference(middleHue, convertToOklch(color).hue)),
      );
      expect(Math.max(...hueOffsets)).toBeLessThan(80);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});
