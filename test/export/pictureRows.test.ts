import fc from 'fast-check';
import { arrangeInRows } from '../../src/screens/export/pictureRows';

const BOUNDS = { width: 264, height: 82 };
const GAP = 6;

test('any set of pictures fits the preview, in order', () => {
  const edge = fc.integer({ min: 16, max: 7680 });
  const picture = fc.record({ size: fc.record({ width: edge, height: edge }) });
  fc.assert(
    fc.property(
      fc.array(picture, { minLength: 1, maxLength: 14 }),
      pictures => {
        const { rows, rowHeight } = arrangeInRows(pictures, BOUNDS, GAP);
        const rowWidths = rows.map(row =>
          row.reduce(
            (total, { size }) =>
              total + GAP + (rowHeight * size.width) / size.height,
            -GAP,
          ),
        );
        expect(rows.flat()).toEqual(pictures);
        expect(rowHeight).toBeGreaterThan(0);
        expect(Math.max(...rowWidths)).toBeLessThan(BOUNDS.width + 1e-6);
        expect(rows.length * (rowHeight + GAP) - GAP).toBeLessThan(
          BOUNDS.height + 1e-6,
        );
      },
    ),
    { seed: 1 },
  );
});
