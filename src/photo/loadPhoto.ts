import type { PixelBuffer } from '../render/types';
import type { ExternalFile } from '../services/fileExchange';
import type { PhotoService } from '../services/photoService';
import type { Services } from '../services/services';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { downscaleFlatArtwork, type PhotoSample } from './flatArtwork';
import {
  detectImageFormat,
  SIGNATURE_BYTE_COUNT,
  type ImageFormat,
} from './imageFormat';
import { getRepeatedPixelFraction } from './rgb';

export const UNREADABLE_IMAGE_MESSAGE = "Can't open this image";
const MAX_MEGAPIXELS = 40;
const SAMPLE_LONG_EDGE = 128;
/** Limits the full-size decode of artwork to 50 MB. */
const MAX_ARTWORK_PIXEL_COUNT = 4096 * 3072;
const MAX_ARTWORK_BYTE_COUNT = 400_000;
const MIN_ARTWORK_REPEATED_FRACTION = 0.7;
/** Every platform decodes these, so a failure means a damaged file. */
const UNIVERSAL_FORMATS: ImageFormat[] = ['JPEG', 'PNG', 'GIF', 'WebP'];

export interface Photo {
  file: ExternalFile;
  /** The upright size of the original, in pixels. */
  size: Size;
  /** The downscaled copy that colours are taken from. */
  sample: PhotoSample;
}

function assertSizeAllowed({ width, height }: Size): void {
  // Rounded up, so that a refused image never appears to be at the limit.
  const megapixels = Math.ceil((width * height) / 100_000) / 10;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UserFacingError(
      'Image too large',
      `This image is ${width} × ${height} (${megapixels} MP). The limit is ${MAX_MEGAPIXELS} MP.`,
    );
  }
}

function hasVisiblePixel({ pixels }: PixelBuffer): boolean {
  return pixels.some((value, index) => index % 4 === 3 && value > 0);
}

function describeDecodeFailure(header: Uint8Array): string {
  const format = detectImageFormat(header);
  if (format === null) {
    return "This file isn't an image that Huefold can read. Choose a JPEG, PNG, WebP or GIF.";
  }
  return UNIVERSAL_FORMATS.includes(format)
    ? `This ${format} file is damaged or incomplete.`
    : `This ${format} image can't be read here. Save it as a JPEG or PNG and try again.`;
}

/**
 * The decoder averages pixels, which suits photos but mixes the colours of flat
 * artwork. A small file or one with flat areas may be such artwork, so it is
 * also inspected at full size.
 */
async function decodeSample(
  photos: PhotoService,
  file: ExternalFile,
  { width, height }: Size,
): Promise<PhotoSample> {
  const averaged = await photos.decodePhoto(file, SAMPLE_LONG_EDGE);
  const isPossibleArtwork =
    file.byteCount <= MAX_ARTWORK_BYTE_COUNT ||
    getRepeatedPixelFraction(averaged) >= MIN_ARTWORK_REPEATED_FRACTION;
  if (!isPossibleArtwork) {
    return averaged;
  }
  const scale = Math.min(
    1,
    Math.sqrt(MAX_ARTWORK_PIXEL_COUNT / (width * height)),
  );
  const fullSize = await photos
    .decodePhoto(file, Math.floor(Math.max(width, height) * scale))
    // The file has decoded once, so this is a lack of memory, and `averaged` is still usable.
    .catch(() => averaged);
  return downscaleFlatArtwork(fullSize, averaged) ?? averaged;
}

/** Checks the size from the header, then decodes a small copy. */
export async function loadPhoto(
  { photos, fileExchange }: Pick<Services, 'photos' | 'fileExchange'>,
  file: ExternalFile,
): Promise<Photo> {
  const throwDecodeError = async (): Promise<never> => {
    const header = await fileExchange.readFile(file, SIGNATURE_BYTE_COUNT);
    throw new UserFacingError(
      UNREADABLE_IMAGE_MESSAGE,
      describeDecodeFailure(header),
    );
  };

  const size = await photos.measurePhoto(file).catch(throwDecodeError);
  assertSizeAllowed(size);
  const sample = await decodeSample(photos, file, size).catch(throwDecodeError);
  if (!hasVisiblePixel(sample)) {
    throw new UserFacingError(
      'No colours in this image',
      'Every pixel is transparent.',
    );
  }
  return { file, size, sample };
}
