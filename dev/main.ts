import { loadSkia } from './loadSkia';

await loadSkia();
const { mountApp } = await import('./mountApp');
await mountApp();
