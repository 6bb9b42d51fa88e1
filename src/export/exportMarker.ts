import type { KeyValueStore } from '../services/keyValueStore';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { ignoreWriteFailure } from './ignoreWriteFailure';
import { formatSize } from './labels';

// A marker that is still set at launch shows that the process ended mid-export.
// It cannot show whether the user closed the app or the system reclaimed its memory.
const MARKER_KEY = 'runningExportSize';

export function setExportMarker(storage: KeyValueStore, size: Size): void {
  ignoreWriteFailure(() => storage.setItem(MARKER_KEY, formatSize(size)));
}

export function clearExportMarker(storage: KeyValueStore): void {
  ignoreWriteFailure(() => storage.removeItem(MARKER_KEY));
}

export function readInterruptedExport(
  storage: KeyValueStore,
): UserFacingError | null {
  const sizeLabel = storage.getItem(MARKER_KEY);
  return sizeLabel === null
    ? null
    : new UserFacingError(
        'Export interrupted',
        `Huefold closed before your ${sizeLabel} export finished. Your design is safe. If it closed by itself, try a lower resolution.`,
      );
}
