import type { KeyValueStore } from '../services/keyValueStore';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { OUT_OF_MEMORY_MESSAGE } from './exportErrors';
import { formatSize } from './labels';

// Running out of memory usually kills the process. A marker that is still set
// at launch is the only way to detect that.
const MARKER_KEY = 'runningExportSize';

export function setExportMarker(storage: KeyValueStore, size: Size): void {
  storage.setItem(MARKER_KEY, formatSize(size));
}

export function clearExportMarker(storage: KeyValueStore): void {
  storage.removeItem(MARKER_KEY);
}

export function readInterruptedExport(
  storage: KeyValueStore,
): UserFacingError | null {
  const sizeLabel = storage.getItem(MARKER_KEY);
  return sizeLabel === null
    ? null
    : new UserFacingError(
        OUT_OF_MEMORY_MESSAGE,
        `Huefold closed before your ${sizeLabel} export finished. Your design is safe.`,
      );
}
