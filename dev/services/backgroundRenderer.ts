import type { BackgroundRenderer } from '../../src/services/backgroundRenderer';

// SCAFFOLD(export)
export function createWorkerRenderer(): BackgroundRenderer {
  return {} as BackgroundRenderer;
}
