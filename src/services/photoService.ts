import type { PixelBuffer } from '../render/types';
import type { Size } from '../utils/geometry';
import type { ExternalFile } from './fileExchange';

export type PhotoPickResult =
  | { status: 'picked'; file: ExternalFile }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** Measuring and decoding reject when the platform cannot read the image. */
export interface PhotoService {
  pickPhoto(): Promise<PhotoPickResult>;
  /**
   * Present where the pickers copy what is picked. The copies are deleted when
   * every holder has called the function that it received.
   */
  retainPickedPhotos?(): () => void;
  /** Opens the app's page in the system settings, where the platform has one. */
  openAccessSettings?(): Promise<void>;
  /** Returns the upright pixel size from the header, without decoding. */
  measurePhoto(file: ExternalFile): Promise<Size>;
  /** Returns upright sRGB pixels, downscaled to at most `maxLongEdge`. */
  decodePhoto(file: ExternalFile, maxLongEdge: number): Promise<PixelBuffer>;
}
