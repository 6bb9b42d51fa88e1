import { parseTypedValue } from '../../src/components/typedValue';
import { formatPercent, formatSeconds } from '../../src/utils/format';

const createScale = (min, max, step, formatValue) => ({
  range: { min, max },
  step,
  formatValue,
});

const SCALES = {
  percent: createScale(0, 1, 0.01, formatPercent),
  influence: createScale(0.1, 2, 0.01, value => value.toFixed(2)),
  seconds: createScale(2, 30, 1, formatSeconds),
  angle: createScale(-180, 180, 1, value => `${value}°`),
  quality: createScale(50, 100, 1, value =>
    value === 100 ? '100 (lossless)' : String(value),
  ),
};

test.each([
  ['percent', '50%', 0.5],
  ['percent', ' 7 % ', 0.07],
  ['percent', '100', 1],
  ['percent', '５０％', 0.5],
  ['influence', '1,5', 1.5],
  ['influence', '.25', 0.25],
  ['influence', '2.', 2],
  ['seconds', '8 s', 8],
  ['seconds', '12 Seconds', 12],
  ['seconds', '7.5', 8],
  ['angle', '45°', 45],
  ['angle', '45º', 45],
  ['angle', '−30 deg', -30],
  ['quality', '100', 100],
  ['quality', '80%', 80],
])('the %s scale reads %p as %p', (scale, text, expectedValue) => {
  expect(parseTypedValue(text, SCALES[scale])).toBe(expectedValue);
});

test.each([
  ['percent', 'half'],
  ['percent', '101'],
  ['percent', '-1'],
  ['percent', '1/2'],
  ['influence', '1.2.3'],
  ['seconds', '8 min'],
  ['seconds', '20%'],
])('the %s scale refuses %p', (scale, text) => {
  expect(parseTypedValue(text, SCALES[scale])).toBeNull();
});
