import { loadSkia } from './loadSkia';

await loadSkia();
const [{ createBrowserServices }, { mountApp }] = await Promise.all([
  import('./services/browserServices'),
  import('./mountApp'),
]);
mountApp(createBrowserServices());
