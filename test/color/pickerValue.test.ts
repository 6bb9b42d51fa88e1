import fc from 'fast-check';
import { formatColorText } from '../../src/color/colorText';
import { parseHexColor } from '../../src/color/hex';
import {
  changeHsv,
  changeSpace,
  createPickerValue,
} from '../../src/color/pickerValue';
import { colorArbitrary } from '../support/colors';

test('a colour survives the round trip through HSV exactly', () => {
  fc.assert(
    fc.property(colorArbitrary, color => {
      expect(changeHsv(createPickerValue(color), {}).color).toEqual(color);
    }),
    { seed: 1 },
  );
});

test('an sRGB colour survives a switch to P3 and back exactly', () => {
  fc.assert(
    fc.property(colorArbitrary, channels => {
      const color = { ...channels, space: 'srgb' };
      const p3Value = changeSpace(createPickerValue(color), 'p3');
      expect(changeSpace(p3Value, 'srgb').color).toEqual(color);
    }),
    { seed: 2 },
  );
});

test('switching to P3 keeps the appearance', () => {
  const value = changeSpace(createPickerValue(parseHexColor('#F00')), 'p3');

  expect(formatColorText(value.color)).toBe('P3 #EA3323');
});

test('the hue survives a drag through black', () => {
  const blue = createPickerValue(parseHexColor('#0080FF'));
  const black = changeHsv(blue, { brightness: 0 });

  expect(changeHsv(black, { brightness: 1 }).color).toEqual(blue.color);
});
