// Statistics of `{ width, height, pixels }` RGBA images, in 8-bit levels.

export function getPixel({ width, pixels }, x, y) {
  const offset = (y * width + x) * 4;
  return Array.from(pixels.subarray(offset, offset + 4));
}

export function getChannel({ pixels }, channel) {
  return Float32Array.from(
    { length: pixels.length / 4 },
    (_, index) => pixels[index * 4 + channel],
  );
}

export function cropImage(image, { x, y, width, height }) {
  const pixels = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * image.width + x) * 4;
    pixels.set(
      image.pixels.subarray(start, start + width * 4),
      row * width * 4,
    );
  }
  return { width, height, pixels };
}

export function createFlatImage({ width, height }, pixel) {
  const pixels = new Uint8Array(width * height * 4);
  return { width, height, pixels: pixels.map((_, index) => pixel[index % 4]) };
}

/** `max` covers all four channels; `mean` and `shareWithinOneLevel` cover RGB. */
export function compareImages(first, second) {
  let max = 0;
  let sum = 0;
  let closeCount = 0;
  first.pixels.forEach((level, index) => {
    const difference = Math.abs(level - second.pixels[index]);
    max = Math.max(max, difference);
    if (index % 4 !== 3) {
      sum += difference;
      closeCount += Number(difference <= 1);
    }
  });
  const valueCount = first.width * first.height * 3;
  return {
    max,
    mean: sum / valueCount,
    shareWithinOneLevel: closeCount / valueCount,
  };
}

export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getStandardDeviation(values) {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map(value => (value - mean) ** 2)));
}

export function getColumnMeans(image, channel) {
  const sums = new Float64Array(image.width);
  getChannel(image, channel).forEach((level, index) => {
    sums[index % image.width] += level;
  });
  return Array.from(sums, sum => sum / image.height);
}

/** Returns the differences between neighbouring values. */
export function getSteps(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

export function getMaxMagnitude(values) {
  return values.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
}
