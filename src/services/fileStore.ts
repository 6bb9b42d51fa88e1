import { ClassifiedError, type ErrorOptions } from '../utils/errors';

/** The operating system may empty `presetThumbnails` and `exports` at any time. */
export type StorageDirectory =
  'thumbnails' | 'presetThumbnails' | 'exports' | 'reserve';

/** Raised by any service's write when the device has no storage left. */
export class StorageFullError extends ClassifiedError {
  constructor(message: string, options?: ErrorOptions) {
    super(
      message,
      'This device is out of storage. Free some space, then try again.',
      options,
    );
  }
}

/**
 * The app's private files. A `path` is `<StorageDirectory>/<file name>`, and is
 * relative because the container's location changes between iOS app updates.
 */
export interface FileStore {
  /** Creates or replaces the file. A failed write leaves no partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`. */
  listFiles(directory: StorageDirectory): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  /** Returns a URI for `<Image>`, or null when the file is absent. */
  getImageUri(path: string): Promise<string | null>;
}
