import sharp from 'sharp';
import { parseHexColor } from '../../src/color/hex';
import { loadPhoto } from '../../src/photo/loadPhoto';

export const STRIPE_HEX_COLORS = [
  '#264653',
  '#2A9D8F',
  '#E9C46A',
  '#635BFF',
  '#E76F51',
];

/** Builds a `PixelBuffer` from `getPixel(x, y)`, which maps fractions to RGB or RGBA bytes. */
export function createImage(width, height, getPixel) {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const x = ((index % width) + 0.5) / width;
    const y = (Math.floor(index / width) + 0.5) / height;
    pixels.set(getPixel(x, y), index * 4);
  }
  return { width, height, pixels };
}

/** Vertical stripes of equal width. */
export function createStripes(hexColors, width = 128, height = 72) {
  const stripes = hexColors.map(hex => {
    const { r, g, b, a } = parseHexColor(hex);
    return [r, g, b, a].map(channel => Math.round(channel * 255));
  });
  return createImage(
    width,
    height,
    x => stripes[Math.floor(x * stripes.length)],
  );
}

export function toSharpImage({ width, height, pixels }) {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Returns an upright sRGB `PixelBuffer` of at most `maxLongEdge` pixels. */
export async function downscaleImage(
  sharpImage,
  kernel = 'mitchell',
  maxLongEdge = 128,
) {
  const { data, info } = await sharpImage
    .autoOrient()
    .resize(maxLongEdge, maxLongEdge, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel,
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Runs `loadPhoto` on an encoded image, with sharp as the decoder. */
export function loadPhotoWithSharp(bytes, kernel = 'mitchell') {
  const photos = {
    measurePhoto: async () => (await sharp(bytes).metadata()).autoOrient,
    decodePhoto: (_file, maxLongEdge) =>
      downscaleImage(sharp(bytes), kernel, maxLongEdge),
  };
  return loadPhoto(
    { photos },
    { uri: 'file:///image', name: 'image', byteCount: bytes.length },
  );
}

/** Vertical stripes of `stripeWidth` pixels that cycle through `hexColors`. */
export function createRepeatingStripes(hexColors, stripeWidth, width, height) {
  const stripeColors = Array.from(
    { length: Math.round(width / stripeWidth) },
    (_, index) => hexColors[index % hexColors.length],
  );
  return createStripes(stripeColors, width, height);
}
