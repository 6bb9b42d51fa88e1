import {
  abbreviateName,
  createCopyName,
  filterByName,
  getDisplayName,
  isBlankName,
} from '../../src/document/projectName';

test.each([
  ['', 'Untitled'],
  ['\u202EDusk', 'Dusk'],
  ['Dusk\u0000', 'Dusk'],
  [' \n ', 'Untitled'],
  ['\u200B', 'Untitled'],
  [' one\r\ntwo ', 'one two'],
])('the name %j is displayed as %j', (name, expected) => {
  expect(getDisplayName(name)).toBe(expected);
});

test.each([
  ['a zero-width space', '\u200B'],
  ['joiners and a byte-order mark', '\u200D\u2060\uFEFF'],
  ['a soft hyphen', '\u00AD'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['a variation selector between spaces', ' \uFE0F\u00A0'],
  ['a tag character', '\u{E0041}'],
])('a name of %s is blank', (_description, name) => {
  expect(isBlankName(name)).toBe(true);
});

test.each(['.', '0', '👩‍👩‍👧', '❤️', '夕', 'غروب', 'कि'])(
  'the name %j is displayed unchanged',
  name => {
    expect(getDisplayName(name)).toBe(name);
  },
);

test.each([
  ['Dusk copy', 'Dusk copy'],
  ['Quarterly review title slide', 'Quarterly review title…'],
  ['Quarterly review title slide copy 2', 'Quarterly review title… copy 2'],
])('%j is abbreviated to %j', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ['Dusk', [], 'Dusk copy'],
  ['Dusk', ['Dusk copy'], 'Dusk copy 2'],
  ['Dusk copy 2', ['Dusk copy', 'Dusk copy 2'], 'Dusk copy 3'],
  ['', [], 'Untitled copy'],
])('a copy of %j beside %j is named %j', (name, existingNames, expected) => {
  expect(createCopyName(name, existingNames)).toBe(expected);
});

test.each([
  ['CREME', ['Crème brûlée']],
  ['slide launch', ['Launch slide (50%)']],
  ['(50%', ['Launch slide (50%)']],
  ['untitled', ['']],
  ['.*', []],
  ['  ', ['Crème brûlée', 'Launch slide (50%)', '']],
])('searching for %j finds %j', (query, expected) => {
  const items = ['Crème brûlée', 'Launch slide (50%)', ''].map(name => ({
    name,
  }));
  expect(filterByName(items, query).map(item => item.name)).toEqual(expected);
});

test.each([
  ['Mum’s card', "mum's"],
  ["Mum's card", 'mum’s'],
  ['Q3 – launch', 'q3 - launch'],
  ['Hero', 'ｈｅｒｏ'],
  ['Hero', '\u200Bhero'],
])('the name %j is found by the query %j', (name, query) => {
  expect(filterByName([{ name }, { name: 'Other' }], query)).toEqual([
    { name },
  ]);
});
