import { ASPECT_RATIO_VALUES, type AspectRatio } from '../document/aspectRatio';
import type { Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { justifyRows, type RowMetrics } from './justifiedRows';
import type { Preset } from './preset';
import type { PresetSection } from './sections';

interface HeaderItem {
  kind: 'header';
  key: string;
  section: PresetSection;
}

interface RowItem {
  kind: 'row';
  key: string;
  cards: { preset: Preset; pictureSize: Size }[];
}

export type GridItem = HeaderItem | RowItem;

/**
 * Presets of similar shapes share a row. Rows follow the order of their first
 * presets, except that a later row which leaves a gap goes last.
 */
function createRows(
  presets: readonly Preset[],
  aspectRatio: AspectRatio | null,
  metrics: RowMetrics,
): RowItem[] {
  const entries = presets
    .map((preset, index) => ({
      preset,
      index,
      aspect: ASPECT_RATIO_VALUES[aspectRatio ?? preset.aspectRatio],
    }))
    .sort(
      (first, second) =>
        first.aspect - second.aspect || first.index - second.index,
    );
  const aspects = entries.map(entry => entry.aspect);

  return justifyRows(aspects, metrics)
    .map(({ startIndex, endIndex, height, fillsWidth }) => {
      const members = entries
        .slice(startIndex, endIndex)
        .sort((first, second) => first.index - second.index);
      const firstIndex = getItem(members, 0).index;
      const order =
        fillsWidth || firstIndex === 0 ? firstIndex : presets.length;
      return { members, height, order };
    })
    .sort((first, second) => first.order - second.order)
    .map(({ members, height }) => ({
      kind: 'row',
      key: getItem(members, 0).preset.id,
      cards: members.map(({ preset, aspect }) => ({
        preset,
        pictureSize: { width: height * aspect, height },
      })),
    }));
}

/** Lays every picture out whole, in `aspectRatio` or, when that is null, in its own. */
export function createGridItems(
  sections: PresetSection[],
  aspectRatio: AspectRatio | null,
  metrics: RowMetrics,
): GridItem[] {
  return sections.flatMap<GridItem>(section => [
    { kind: 'header', key: section.title, section },
    ...createRows(section.presets, aspectRatio, metrics),
  ]);
}
