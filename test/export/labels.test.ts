import { formatByteCount, formatTimeLeft } from '../../src/export/labels';

test.each([
  [80, '1 KB'],
  [999_600, '1 MB'],
  [2_340_000, '2.3 MB'],
  [796_262_400, '796 MB'],
  [1_415_577_600, '1.4 GB'],
])('%d bytes read as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [0.1, 'About 1 s left'],
  [61, 'About 61 s left'],
  [200, 'About 3 min left'],
])('%d seconds read as %s', (remainingSec, expected) => {
  expect(formatTimeLeft(remainingSec)).toBe(expected);
});
