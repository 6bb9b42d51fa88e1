import { StorageFullError } from '../services/fileStore';
import {
  getErrorMessage,
  toUserFacingError,
  UserFacingError,
} from '../utils/errors';
import type { Size } from '../utils/geometry';
import { formatSize } from './labels';

export const EXPORT_FAILED_MESSAGE = 'Export failed';
export const OUT_OF_MEMORY_MESSAGE = 'Not enough memory—try a lower resolution';

// An error loses its class between threads, and each engine words this differently.
const ALLOCATION_FAILURE_PATTERN = /alloc|out ?of ?memory|\bOOM\b/i;

// A file error quotes the design's name, which can contain any word.
const OUTPUT_FILE_NAME = /[^/"“]*\.(png|webp|mp4)/g;

export function describeExportError(
  error: unknown,
  size: Size,
): UserFacingError {
  if (error instanceof StorageFullError) {
    return new UserFacingError(
      'Not enough storage',
      'This device is full. Free some space or choose a lower resolution.',
    );
  }
  const message = getErrorMessage(error).replace(OUTPUT_FILE_NAME, '');
  if (ALLOCATION_FAILURE_PATTERN.test(message)) {
    return new UserFacingError(
      OUT_OF_MEMORY_MESSAGE,
      `${formatSize(size)} needs more memory than is free.`,
    );
  }
  return toUserFacingError(error, EXPORT_FAILED_MESSAGE);
}
