import { parseHexColor } from '../../src/color/hex';
import {
  addPalette,
  deletePalette,
  listPalettes,
  renamePalette,
} from '../../src/storage/paletteStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const COLORS = [parseHexColor('#0A254080'), parseHexColor('#FF0000', 'p3')];

function createStorage(...names) {
  const storage = createMemoryKeyValueStore();
  names.forEach(name => addPalette(storage, name, COLORS));
  return storage;
}

const listNames = storage => listPalettes(storage).map(({ name }) => name);

test('lists the newest palette first', () => {
  expect(listNames(createStorage('Old', 'New'))).toEqual(['New', 'Old']);
});

test('keeps opacity and colour space, but not locks', () => {
  const storage = createStorage();

  addPalette(
    storage,
    'Brand',
    COLORS.map(color => ({ ...color, locked: true })),
  );

  expect(listPalettes(storage)[0].colors).toEqual(COLORS);
});

test('renames one of two palettes that share a name', () => {
  const storage = createStorage('Brand', 'Brand');

  renamePalette(storage, listPalettes(storage)[0].id, '"Café" \\ 🎨');

  expect(listNames(storage)).toEqual(['"Café" \\ 🎨', 'Brand']);
});

test('deletes only the given palette', () => {
  const storage = createStorage('Old', 'New');

  deletePalette(storage, listPalettes(storage)[1].id);

  expect(listNames(storage)).toEqual(['New']);
});

test('refuses a palette past the limit of 100, and keeps the others', () => {
  const storage = createStorage(...Array(100).fill('Brand'));

  expect(() => addPalette(storage, 'Extra', COLORS)).toThrow('limit of 100');
  expect(listPalettes(storage)).toHaveLength(100);
});

test('hides an entry that it cannot read, and preserves it through a write', () => {
  const unreadable = {
    id: 'a',
    name: 'Future',
    colors: [{ space: 'rec2020' }],
  };
  const storage = createMemoryKeyValueStore({
    palettes: JSON.stringify([unreadable]),
  });

  addPalette(storage, 'Brand', COLORS);

  expect(listNames(storage)).toEqual(['Brand']);
  expect(JSON.parse(storage.getItem('palettes'))).toContainEqual(unreadable);
});

test.each(['[{"id":', '{}', 'null'])(
  'reads the stored value %s as no palettes',
  value => {
    expect(
      listPalettes(createMemoryKeyValueStore({ palettes: value })),
    ).toEqual([]);
  },
);
