import { formatModifiedDate } from '../../src/utils/formatModifiedDate';

test.each([
  ['2026-03-01T09:12', 'Today, 09:12'],
  ['2026-03-01T00:05', 'Today, 00:05'],
  ['2026-02-28T23:59', 'Yesterday'],
  ['2026-02-28T00:00', 'Yesterday'],
  ['2026-02-27T23:59', '27 Feb'],
  ['2025-01-04T12:00', '4 Jan 2025'],
  ['2026-03-02T08:00', '2 Mar'],
])('on 1 March 2026 the local time %s reads %j', (localTime, expected) => {
  const isoDate = new Date(localTime).toISOString();
  expect(formatModifiedDate(isoDate, new Date('2026-03-01T10:00'))).toBe(
    expected,
  );
});

test('an invalid date is reported as unknown', () => {
  expect(formatModifiedDate('soon', new Date())).toBe('Date unknown');
});
