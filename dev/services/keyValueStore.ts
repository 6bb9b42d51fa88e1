import { StorageFullError } from '../../src/services/fileStore';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import { isDomException } from './domException';

export const browserKeyValueStore: KeyValueStore = {
  getItem: key => localStorage.getItem(key),
  setItem(key, value) {
    try {
      localStorage.setItem(key, value);
    } catch (cause) {
      throw isDomException(cause, 'QuotaExceededError')
        ? new StorageFullError(`No storage quota is left for ${key}`, { cause })
        : cause;
    }
  },
  removeItem: key => localStorage.removeItem(key),
};
