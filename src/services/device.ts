import type { Color } from '../color/types';
import { ClassifiedError } from '../utils/errors';
import type { OutputFile } from './fileExchange';

/** Raised by any service when an allocation fails. */
export class OutOfMemoryError extends ClassifiedError {
  constructor(message: string) {
    super(
      message,
      'This device is out of memory. Close other apps, then try again.',
    );
  }
}

export interface DeviceMemory {
  /** Returns null when the platform does not know. */
  getAvailableByteCount(): number | null;
}

export type HapticEvent = 'grab' | 'add' | 'reorder' | 'snap' | 'success';

export interface Haptics {
  playFeedback(event: HapticEvent): void;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
}

export interface SystemColorPicker {
  /**
   * Calls `onChange` for each selection, and resolves when the user closes the
   * picker. Aborting `signal` closes it, and rejects the call.
   */
  pickColor(
    initialColor: Color,
    onChange: (color: Color) => void,
    signal: AbortSignal,
  ): Promise<void>;
}

/** Add-only access to the system's photo library. */
export interface PhotoLibrary {
  /** Adds all of the stills and videos in `files`, or none. */
  saveFiles(files: OutputFile[]): Promise<'completed' | 'denied'>;
}

export interface Wallpaper {
  /** Resolves when the system's screen opens. That screen reads `file` later, and reports no outcome. */
  setWallpaper(file: OutputFile): Promise<void>;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until every holder has called the function that it received. */
  acquire(): () => void;
}
