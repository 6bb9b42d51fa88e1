import fc from 'fast-check';
import * as v from 'valibot';
import { formatHexColor } from '../../src/color/hex';
import { projectSchema } from '../../src/document/schema';
import { createProjectFromPhoto } from '../../src/photo/projectFromPhoto';
import {
  createImage,
  createStripes,
  STRIPE_HEX_COLORS,
} from '../support/images';

const createProject = (sample, size = sample) =>
  createProjectFromPhoto({ size, sample }, 5);

test.each([
  [3024, 4032, '3:4'],
  [1290, 2796, '9:16'],
  [1800, 1200, '16:9'],
  [1050, 1000, '1:1'],
  [12000, 2000, '21:9'],
])('a %i × %i photo gives a %s design', (width, height, expected) => {
  const project = createProject(createStripes(['#635BFF'], 4, 4), {
    width,
    height,
  });

  expect(project.aspectRatio).toBe(expected);
});

test("the points follow the photo's layout", () => {
  const getQuadrantColor = (x, y) => [x < 0.5 ? 0 : 255, y < 0.5 ? 0 : 255, 0];
  const { points } = createProject(createImage(64, 64, getQuadrantColor));

  expect(
    points.map(({ color }) => [color.r * 255, color.g * 255, color.b]),
  ).toEqual(points.map(({ x, y }) => getQuadrantColor(x, y)));
});

test('every swatch is on a point, even one that falls between grid cells', () => {
  const { points } = createProject(createStripes(STRIPE_HEX_COLORS));

  expect(new Set(points.map(({ color }) => formatHexColor(color)))).toEqual(
    new Set(STRIPE_HEX_COLORS),
  );
});

test('a transparent area takes the colour next to it', () => {
  const { points } = createProject(
    createStripes(['#000000', '#FFFFFF', '#FF000000']),
  );

  expect(formatHexColor(points.at(-1).color)).toBe('#FFFFFF');
});

test('any tiny image with a visible pixel gives a valid project', () => {
  const edge = fc.integer({ min: 1, max: 9 });
  const image = fc.tuple(edge, edge).chain(([width, height]) => {
    const byteCount = width * height * 4;
    return fc
      .uint8Array({ minLength: byteCount, maxLength: byteCount })
      .filter(pixels => pixels.at(-1) > 0)
      .map(pixels => ({ width, height, pixels }));
  });

  fc.assert(
    fc.property(image, sample => v.is(projectSchema, createProject(sample))),
    { seed: 1, numRuns: 300 },
  );
});
