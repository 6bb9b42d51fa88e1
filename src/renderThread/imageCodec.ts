import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { PixelBuffer } from '../render/types';
import type { ImageEncoding } from '../services/backgroundRenderer';
import { BYTES_PER_PIXEL } from './tiles';

const SKIA_FORMATS = {
  png: ImageFormat.PNG,
  jpeg: ImageFormat.JPEG,
  webp: ImageFormat.WEBP,
};

export function isLossless({ format, quality }: ImageEncoding): boolean {
  'worklet';
  return format === 'png' || (format === 'webp' && quality === 100);
}

/** Copies the pixels into Skia. An opaque image encodes with no alpha channel. */
export function createRasterImage(
  { width, height, pixels }: PixelBuffer,
  isOpaque: boolean,
): SkImage {
  'worklet';
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: isOpaque ? AlphaType.Opaque : AlphaType.Unpremul,
    },
    data,
    width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) {
    throw new RangeError(`Image allocation failed for ${width}x${height}`);
  }
  return image;
}

export function encodeAndDisposeImage(
  image: SkImage,
  { format, quality }: ImageEncoding,
): Uint8Array {
  'worklet';
  try {
    // Null on failure, which for a valid raster image means a failed allocation.
    const bytes: Uint8Array | null = image.encodeToBytes(
      SKIA_FORMATS[format],
      quality,
    );
    if (!bytes) {
      throw new RangeError(`Encoder allocation failed for format ${format}`);
    }
    return bytes;
  } finally {
    image.dispose();
  }
}
