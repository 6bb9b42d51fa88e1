import { loadSkia } from '../../../dev/loadSkia';

await loadSkia();
const { createBrowserServices } =
  await import('../../../dev/services/browserServices');
const { mountApp } = await import('../../../dev/mountApp');

window.services = createBrowserServices();
await window.prepareServices?.(window.services);
mountApp(window.services);
