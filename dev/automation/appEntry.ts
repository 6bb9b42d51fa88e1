import { StorageFullError } from '../../src/services/fileStore';
import type { Services } from '../../src/services/services';
import { loadSkia } from '../loadSkia';
import './fontScale';

// The browser entry with its services exposed, for tests and benchmarks.

declare global {
  interface Window {
    services: Services;
    StorageFullError: typeof StorageFullError;
    prepareServices?: (services: Services) => unknown;
  }
}

await loadSkia();
const { mountApp } = await import('../mountApp');

window.StorageFullError = StorageFullError;
await mountApp(services => {
  window.services = services;
  return window.prepareServices?.(services);
});
