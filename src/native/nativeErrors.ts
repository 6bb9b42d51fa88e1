import type { OperationStatus } from 'huefold-native';
import { getFSInfo } from 'react-native-fs';
import { OutOfMemoryError } from '../services/device';
import { StorageFullError } from '../services/fileStore';
import { ClassifiedError, getErrorMessage } from '../utils/errors';

/** A write that fails with less free storage than this is attributed to full storage. */
const MIN_FREE_BYTE_COUNT = 8 * 2 ** 20;

export function createStatusError(
  status: OperationStatus,
  message: string,
): Error {
  switch (status) {
    case 'storage-full':
      return new StorageFullError(message);
    case 'out-of-memory':
      return new OutOfMemoryError(message);
    default:
      return new Error(message);
  }
}

/**
 * Throws unless `status` is `completed`. `details` holds the user's text for
 * statuses whose meaning depends on the method.
 */
export function assertCompleted(
  status: OperationStatus,
  methodName: string,
  details: Partial<Record<OperationStatus, string>> = {},
): void {
  if (status !== 'completed') {
    const message = `${methodName} ended with status ${status}`;
    const detail = details[status];
    throw detail
      ? new ClassifiedError(message, detail)
      : createStatusError(status, message);
  }
}

export function throwUnreadableFileError(cause: unknown): never {
  throw new ClassifiedError(
    'Reading an external file failed',
    'Huefold can’t read this file. If it is stored in the cloud, download it to this device and try again.',
    { cause },
  );
}

/** Classifies a failed write by the free space, for libraries whose errors carry only text. */
export async function throwIfStorageIsFull(cause: unknown): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTE_COUNT) {
    throw new StorageFullError(getErrorMessage(cause), { cause });
  }
}
