import { isSameData } from '../../src/utils/isSameData';

it('a deep copy is the same data', () => {
  const data = { points: [{ x: 1, tags: ['a', null] }], isOpen: true };
  expect(isSameData(data, JSON.parse(JSON.stringify(data)))).toBe(true);
});

it.each([
  ['a nested value', [{ x: 1 }], [{ x: 2 }]],
  ['length', [1], [1, 2]],
  ['the number of keys', { x: 1 }, { x: 1, y: 2 }],
  ['a key whose value is undefined', { x: undefined }, { y: 1 }],
])('data that differs in %s is not the same', (_name, first, second) => {
  expect([isSameData(first, second), isSameData(second, first)]).toEqual([
    false,
    false,
  ]);
});
