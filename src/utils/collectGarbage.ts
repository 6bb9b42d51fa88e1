/**
 * Runs a full collection of the calling runtime, finalizers included, before it
 * returns. Only Hermes defines `gc`.
 */
export function collectGarbage(): void {
  'worklet';
  (globalThis as { gc?: () => void }).gc?.();
}
