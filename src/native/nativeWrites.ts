import { StorageFullError } from '../services/fileStore';
import { getErrorMessage } from '../utils/errors';

/** Nitro passes whole buffers, so a view of part of a buffer is copied. */
export function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return (isWholeBuffer ? bytes : bytes.slice()).buffer as ArrayBuffer;
}

/** Rethrows an error of `huefold-native`, as `StorageFullError` if it reports `ENOSPC`. */
export function rethrowWriteError(error: unknown): never {
  const message = getErrorMessage(error);
  throw message.includes('ENOSPC') ? new StorageFullError(message) : error;
}
