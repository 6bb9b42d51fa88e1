import { ASPECT_RATIO_VALUES } from '../document/aspectRatio';
import type { Preset } from './preset';
import type { PresetSection } from './sections';

interface HeaderItem {
  kind: 'header';
  section: PresetSection;
  columnSpan: number;
}

interface CardItem {
  kind: 'card';
  preset: Preset;
  columnSpan: number;
}

export type GridItem = HeaderItem | CardItem;

const MAX_WIDE_CARD_FRACTION = 1 / 3;

function getAspect(preset: Preset): number {
  return ASPECT_RATIO_VALUES[preset.projectTemplate.aspectRatio];
}

/** The `wideCount` widest designs of the row span two columns. */
function createRow(presets: readonly Preset[], wideCount: number): CardItem[] {
  const widePresets = [...presets]
    .sort((first, second) => getAspect(second) - getAspect(first))
    .slice(0, wideCount);
  return presets.map(preset => ({
    kind: 'card',
    preset,
    columnSpan: widePresets.includes(preset) ? 2 : 1,
  }));
}

/** Spreads the cells that the last row would leave empty over wide cards. */
function createCards(
  presets: readonly Preset[],
  columnCount: number,
): CardItem[] {
  const rowCount = Math.ceil(presets.length / columnCount);
  let emptyCellCount = rowCount * columnCount - presets.length;
  if (emptyCellCount > presets.length * MAX_WIDE_CARD_FRACTION) {
    return createRow(presets, 0);
  }

  const cards: CardItem[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const wideCount = Math.ceil(emptyCellCount / (rowCount - rowIndex));
    const endIndex = cards.length + columnCount - wideCount;
    cards.push(...createRow(presets.slice(cards.length, endIndex), wideCount));
    emptyCellCount -= wideCount;
  }
  return cards;
}

export function createGridItems(
  sections: PresetSection[],
  columnCount: number,
): GridItem[] {
  return sections.flatMap<GridItem>(section => [
    { kind: 'header', section, columnSpan: columnCount },
    ...createCards(section.presets, columnCount),
  ]);
}
