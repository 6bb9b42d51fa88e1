import type { FileStore } from '../../src/services/fileStore';

// SCAFFOLD(gallery)
export function createBrowserFileStore(): FileStore {
  return {} as FileStore;
}
