import { OutOfMemoryError } from '../services/device';
import { StorageFullError } from '../services/fileStore';
import { toUserFacingError, UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { formatSize } from './labels';

export const EXPORT_FAILED_MESSAGE = 'Export failed';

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
  if (error instanceof OutOfMemoryError) {
    return new UserFacingError(
      'Not enough memory—try a lower resolution',
      `${formatSize(size)} needs more memory than is free.`,
    );
  }
  return toUserFacingError(error, EXPORT_FAILED_MESSAGE);
}
