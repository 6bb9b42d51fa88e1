import { StorageFullError } from '../../src/services/fileStore';
import type { Services } from '../../src/services/services';
import { loadSkia } from '../loadSkia';

// The browser entry with its services exposed, for tests and benchmarks.

declare global {
  interface Window {
    services: Services;
    StorageFullError: typeof StorageFullError;
    prepareServices?: (services: Services) => unknown;
  }
}

await loadSkia();
const [{ createBrowserServices }, { mountApp }] = await Promise.all([
  import('../services/browserServices'),
  import('../mountApp'),
]);

window.StorageFullError = StorageFullError;
window.services = createBrowserServices();
await window.prepareServices?.(window.services);
mountApp(window.services);
