import type { FileExchange } from '../../src/services/fileExchange';

// SCAFFOLD(gallery)
export function createBrowserFileExchange(): FileExchange {
  return {} as FileExchange;
}
