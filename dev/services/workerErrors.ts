import { OutOfMemoryError } from '../../src/services/device';
import { StorageFullError } from '../../src/services/fileStore';

/** An error from a worker loses its class but keeps its `name`. */
export function rethrowWorkerError(cause: Error): never {
  switch (cause.name) {
    case 'QuotaExceededError':
      throw new StorageFullError(cause.message, { cause });
    case 'RangeError':
      throw new OutOfMemoryError(cause.message);
    default:
      throw cause;
  }
}
