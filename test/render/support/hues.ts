import { converter } from 'culori';

const convertToOklch = converter('oklch');

export function getPixelOklch(pixel) {
  const [r, g, b] = Array.from(pixel, level => level / 255);
  return convertToOklch({ mode: 'rgb', r, g, b });
}

/** Returns the shortest arc of OKLCH hues, in degrees, that holds the hues of `colors`. */
export function getHueSpan(colors) {
  const hues = colors
    .map(({ r, g, b }) => convertToOklch({ mode: 'rgb', r, g, b }))
    .filter(({ c }) => c > 0.001)
    .map(({ h }) => h);
  const spans = hues.map(start => ({
    start,
    width: Math.max(...hues.map(hue => (hue - start + 360) % 360)),
  }));
  return spans.sort((first, second) => first.width - second.width)[0];
}

/** Returns the share of pixels with chroma above 0.02 and a hue over 10° outside `span`. */
export function getForeignHueShare({ pixels }, span) {
  let foreignCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const { c, h } = getPixelOklch(pixels.subarray(offset, offset + 3));
    if (c > 0.02 && (h - span.start + 370) % 360 > span.width + 20) {
      foreignCount++;
    }
  }
  return foreignCount / (pixels.length / 4);
}
