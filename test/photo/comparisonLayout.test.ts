import {
  COMPARISON_GAP,
  getComparisonLayout,
} from '../../src/screens/import/comparisonLayout';

const BOUNDS = { width: 330, height: 400 };

test('a panorama spans the width, above its gradient', () => {
  expect(getComparisonLayout(5, 21 / 9, BOUNDS)).toMatchObject({
    isRow: false,
    photoSize: { width: 330, height: 66 },
  });
});

test('a tall photo and its gradient share the width, at one height', () => {
  const { photoSize, gradientSize } = getComparisonLayout(0.4, 9 / 16, BOUNDS);

  expect(photoSize.height).toBe(gradientSize.height);
  expect(photoSize.width + COMPARISON_GAP + gradientSize.width).toBeCloseTo(
    330,
  );
});

test("a thin strip's frame is tall enough for its caption", () => {
  expect(getComparisonLayout(100, 21 / 9, BOUNDS).photoSize.height).toBe(55);
});
