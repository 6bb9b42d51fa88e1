import {
  createCopyName,
  filterByName,
  getDisplayName,
} from '../../src/document/projectName';

test.each([
  ['', 'Untitled'],
  ['\u202EDusk', 'Dusk'],
  ['Dusk\u0000', 'Dusk'],
  [' \n ', 'Untitled'],
  [' one\r\ntwo ', 'one two'],
])('the name %j is displayed as %j', (name, expected) => {
  expect(getDisplayName(name)).toBe(expected);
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
