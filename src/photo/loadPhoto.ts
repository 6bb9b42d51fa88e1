import type { PixelBuffer } from '../render/types';
import type { ExternalFile } from '../services/fileExchange';
import type { Services } from '../services/services';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import {
  detectImageFormat,
  SIGNATURE_BYTE_COUNT,
  type ImageFormat,
} from './imageFormat';

export const UNREADABLE_IMAGE_MESSAGE = "Can't open this image";
const MAX_MEGAPIXELS = 40;
const SAMPLE_LONG_EDGE = 128;
/** Every platform decodes these, so a failure means a damaged file. */
const UNIVERSAL_FORMATS: ImageFormat[] = ['JPEG', 'PNG', 'GIF', 'WebP'];

export interface Photo {
  file: ExternalFile;
  /** The upright size of the original, in pixels. */
  size: Size;
  /** The downscaled copy that colours are taken from. */
  sample: PixelBuffer;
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
  const sample = await photos
    .decodePhoto(file, SAMPLE_LONG_EDGE)
    .catch(throwDecodeError);
  if (!hasVisiblePixel(sample)) {
    throw new UserFacingError(
      'No colours in this image',
      'Every pixel is transparent.',
    );
  }
  return { file, size, sample };
}
