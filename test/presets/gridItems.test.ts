import fc from 'fast-check';
import { createGridItems } from '../../src/presets/gridItems';
import { createPreset } from './samplePresets';

function createPresets(count) {
  return Array.from({ length: count }, (_, index) => createPreset(`P${index}`));
}

function getCards(presets, columnCount) {
  return createGridItems([{ presets }], columnCount).filter(
    item => item.kind === 'card',
  );
}

/** Wraps cards as a grid does, and returns the filled column count of each row. */
function getRowWidths(cards, columnCount) {
  const widths = [0];
  for (const { columnSpan } of cards) {
    if (widths.at(-1) + columnSpan > columnCount) {
      widths.push(0);
    }
    widths[widths.length - 1] += columnSpan;
  }
  return widths;
}

test('each section starts with a full-width header', () => {
  const sections = ['A', 'B'].map(name => ({ presets: [createPreset(name)] }));
  expect(createGridItems(sections, 3)).toMatchObject([
    { section: sections[0], columnSpan: 3 },
    { preset: { name: 'A' } },
    { section: sections[1], columnSpan: 3 },
    { preset: { name: 'B' } },
  ]);
});

test.each([2, 3, 4, 5, 6])(
  'nine presets fill every row of %i columns',
  columnCount => {
    const rowWidths = getRowWidths(
      getCards(createPresets(9), columnCount),
      columnCount,
    );
    expect(new Set(rowWidths)).toEqual(new Set([columnCount]));
  },
);

test('the widest design of a row takes the empty column', () => {
  const presets = [
    createPreset('A'),
    createPreset('B', { aspectRatio: '16:9' }),
    createPreset('C'),
  ];
  expect(getCards(presets, 4).map(card => card.columnSpan)).toEqual([1, 2, 1]);
});

test('any count keeps its order and leaves no gap before the last row', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: 2, max: 12 }),
      (presetCount, columnCount) => {
        const presets = createPresets(presetCount);
        const cards = getCards(presets, columnCount);
        const gaps = getRowWidths(cards, columnCount)
          .slice(0, -1)
          .filter(width => width < columnCount);
        expect(cards.map(card => card.preset.id)).toEqual(
          presets.map(preset => preset.id),
        );
        expect(gaps).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
