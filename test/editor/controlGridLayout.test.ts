import fc from 'fast-check';
import { getControlGridLayout } from '../../src/screens/editor/controlGridLayout';

const LIMITS = { minCellWidth: 112, maxColumnCount: 3 };

test.each([
  [362, 1, { columnCount: 3, isDense: false }],
  [292, 1, { columnCount: 3, isDense: true }],
  [362, 1.2, { columnCount: 2, isDense: false }],
  [292, 1.6, { columnCount: 1, isDense: false }],
])(
  'a width of %i at a font scale of %d gives %j',
  (width, fontScale, expected) => {
    expect(getControlGridLayout(width, fontScale, LIMITS)).toMatchObject(
      expected,
    );
  },
);

test('a row of cells is never as wide as the grid', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 250, max: 700 }),
      fc.double({ min: 1, max: 1.6, noNaN: true }),
      (width, fontScale) => {
        const { columnCount, columnGap, cellWidth } = getControlGridLayout(
          width,
          fontScale,
          LIMITS,
        );
        expect(columnCount * (cellWidth + columnGap) - columnGap).toBeLessThan(
          width,
        );
      },
    ),
    { seed: 1 },
  );
});
