import * as v from 'valibot';
import type { Color, NamedPalette } from '../color/types';
import { SWATCH_COUNT_RANGE } from '../document/limits';
import { getDisplayName } from '../document/projectName';
import { colorSchema } from '../document/schema';
import type { KeyValueStore } from '../services/keyValueStore';
import { ClassifiedError } from '../utils/errors';
import { createId } from '../utils/id';

const STORAGE_KEY = 'palettes';
const MAX_PALETTE_COUNT = 100;

const paletteSchema = v.object({
  id: v.string(),
  name: v.string(),
  colors: v.pipe(
    v.array(colorSchema),
    v.minLength(SWATCH_COUNT_RANGE.min),
    v.maxLength(SWATCH_COUNT_RANGE.max),
  ),
});

const entryListSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.array(v.unknown())),
  [],
);

/** Entries stay unparsed, so that a write preserves one that this version cannot read. */
function readEntries(storage: KeyValueStore): readonly unknown[] {
  return v.parse(entryListSchema, storage.getItem(STORAGE_KEY));
}

function writeEntries(storage: KeyValueStore, entries: unknown[]): void {
  storage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

function hasId(entry: unknown, id: string): entry is NamedPalette {
  return v.is(paletteSchema, entry) && entry.id === id;
}

/** Returns the saved palettes, newest first. */
export function listPalettes(storage: KeyValueStore): NamedPalette[] {
  return readEntries(storage).filter(entry => v.is(paletteSchema, entry));
}

export function addPalette(
  storage: KeyValueStore,
  name: string,
  colors: Color[],
): void {
  if (listPalettes(storage).length >= MAX_PALETTE_COUNT) {
    throw new ClassifiedError(
      `The palette count has reached its limit of ${MAX_PALETTE_COUNT}`,
      `You have ${MAX_PALETTE_COUNT} palettes already. Delete one first.`,
    );
  }
  // Parsing drops the lock from a swatch.
  const palette = v.parse(paletteSchema, {
    id: createId(),
    name: getDisplayName(name),
    colors,
  });
  writeEntries(storage, [palette, ...readEntries(storage)]);
}

export function renamePalette(
  storage: KeyValueStore,
  id: string,
  name: string,
): void {
  writeEntries(
    storage,
    readEntries(storage).map(entry =>
      hasId(entry, id) ? { ...entry, name: getDisplayName(name) } : entry,
    ),
  );
}

export function deletePalette(storage: KeyValueStore, id: string): void {
  writeEntries(
    storage,
    readEntries(storage).filter(entry => !hasId(entry, id)),
  );
}
