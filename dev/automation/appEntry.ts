import type { Services } from '../../src/services/services';
import { loadSkia } from '../loadSkia';

// The browser entry with its services exposed, for tests and benchmarks.

declare global {
  interface Window {
    services: Services;
    prepareServices?: (services: Services) => unknown;
  }
}

await loadSkia();
const [{ createBrowserServices }, { mountApp }] = await Promise.all([
  import('../services/browserServices'),
  import('../mountApp'),
]);

window.services = createBrowserServices();
await window.prepareServices?.(window.services);
mountApp(window.services);
