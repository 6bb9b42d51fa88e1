import {
  modeLrgb,
  modeRgb,
  useMode as registerMode,
  wcagContrast,
} from 'culori/fn';
import path from 'node:path';
import sharp from 'sharp';
import { LIGHT_COLORS } from '../../src/theme/colors';

const BANNER_DIRECTORY = path.join(__dirname, '../../src/assets/banners');

// Percentages of the banner that its text can cover.
const TEXT_REGIONS = [
  ['the title on a 320 pt phone', { left: 0, top: 48, width: 50, height: 28 }],
  [
    'the subtitle on a 320 pt phone',
    { left: 0, top: 74, width: 78, height: 16 },
  ],
  ['both lines in a short window', { left: 0, top: 15, width: 38, height: 70 }],
];

registerMode(modeRgb);
registerMode(modeLrgb);

async function getMinContrast(name, region) {
  const pixels = await sharp(path.join(BANNER_DIRECTORY, `${name}.webp`))
    .resize(100, 100, { fit: 'fill' })
    .extract(region)
    .removeAlpha()
    .raw()
    .toBuffer();
  const contrasts = Array.from({ length: pixels.length / 3 }, (_, index) => {
    const hex = `#${pixels.toString('hex', index * 3, index * 3 + 3)}`;
    return wcagContrast(hex, LIGHT_COLORS.artworkLight);
  });
  return Math.min(...contrasts);
}

describe.each(['gallery', 'presets', 'settings'])('the %s banner', name => {
  test.each(TEXT_REGIONS)(
    'has a contrast of 4.5:1 behind %s',
    async (_description, region) => {
      expect(await getMinContrast(name, region)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
