import fc from 'fast-check';
import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
} from '../../src/document/aspectRatio';
import { createGridItems } from '../../src/presets/gridItems';
import { sumBy } from '../../src/utils/aggregate';

const PHONE = { width: 362, gap: 12, targetShortEdge: 175, maxHeight: 506 };
const SMALL_PHONE = {
  width: 292,
  gap: 12,
  targetShortEdge: 140,
  maxHeight: 341,
};
const TABLET = { width: 1310, gap: 12, targetShortEdge: 208, maxHeight: 614 };

/** Returns the cards of each row. A preset's id is its index in `ratios`. */
function createRows(ratios, metrics = PHONE, aspectRatio = null) {
  const presets = ratios.map((ratio, id) => ({ id, aspectRatio: ratio }));
  return createGridItems([{ presets }], aspectRatio, metrics)
    .slice(1)
    .map(row => row.cards);
}

const getIds = rows => rows.map(cards => cards.map(card => card.preset.id));

function getRowWidth(cards, { gap }) {
  return sumBy(cards, card => card.pictureSize.width + gap) - gap;
}

function assertForAnyLayout(check) {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...ASPECT_RATIOS), {
        minLength: 1,
        maxLength: 30,
      }),
      fc.constantFrom(SMALL_PHONE, PHONE, TABLET),
      (ratios, metrics) => {
        check({ ratios, metrics, rows: createRows(ratios, metrics) });
      },
    ),
    { seed: 1 },
  );
}

test('each section starts with a header', () => {
  const sections = ['a', 'b'].map(id => ({
    presets: [{ id, aspectRatio: '1:1' }],
  }));
  expect(createGridItems(sections, null, PHONE)).toMatchObject([
    { section: sections[0] },
    { cards: [{ preset: { id: 'a' } }] },
    { section: sections[1] },
    { cards: [{ preset: { id: 'b' } }] },
  ]);
});

test('every preset appears once', () => {
  assertForAnyLayout(({ ratios, rows }) => {
    const ids = getIds(rows).flat();
    expect(ids.sort((first, second) => first - second)).toEqual([
      ...ratios.keys(),
    ]);
  });
});

test('every picture has the ratio of its preset', () => {
  assertForAnyLayout(({ rows }) => {
    for (const { preset, pictureSize } of rows.flat()) {
      expect(pictureSize.width / pictureSize.height).toBeCloseTo(
        ASPECT_RATIO_VALUES[preset.aspectRatio],
      );
    }
  });
});

test('no row overflows', () => {
  assertForAnyLayout(({ rows, metrics }) => {
    const widths = rows.map(cards => getRowWidth(cards, metrics));
    expect(Math.max(...widths)).toBeLessThan(metrics.width + 0.001);
  });
});

test('no card is narrower than 80% of the target', () => {
  assertForAnyLayout(({ rows, metrics }) => {
    const widths = rows.flat().map(card => card.pictureSize.width);
    expect(Math.min(...widths)).toBeGreaterThanOrEqual(
      0.8 * metrics.targetShortEdge,
    );
  });
});

test('similar shapes share a row, in the order of its first preset', () => {
  const rows = createRows(['9:16', '16:9', '1:1', '9:16', '1:1']);
  expect(getIds(rows)).toEqual([[0, 3], [1], [2, 4]]);
});

test('an odd count of upright designs leaves no gap if one can fill a row', () => {
  const rows = createRows(['9:16', '9:16', '9:16', '3:4', '1:1']);
  expect(rows.map(cards => Math.round(getRowWidth(cards, PHONE)))).toEqual([
    362, 362, 362,
  ]);
});

test('a lone phone design keeps the target width', () => {
  const [[card]] = createRows(['9:16']);
  expect(card.pictureSize.width).toBeCloseTo(PHONE.targetShortEdge);
});

test('the first preset, which is the best match of a search, comes first', () => {
  assertForAnyLayout(({ rows }) => {
    expect(getIds(rows)[0][0]).toBe(0);
  });
});

test.each([
  ['9:16', [[0, 1], [2, 3], [4]]],
  ['1:1', [[0, 1], [2, 3], [4]]],
  ['16:9', [[0], [1], [2], [3], [4]]],
])(
  'at %s, a phone shows the presets in order as %j',
  (aspectRatio, expectedIds) => {
    const rows = createRows(ASPECT_RATIOS.slice(0, 5), PHONE, aspectRatio);
    expect(getIds(rows)).toEqual(expectedIds);
  },
);
