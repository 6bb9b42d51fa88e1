/** Frees `bytes` at once on engines that implement `ArrayBuffer.transfer`. */
export function detachBuffer(bytes: Uint8Array): void {
  'worklet';
  (bytes.buffer as { transfer?: (byteCount: number) => unknown }).transfer?.(0);
}

/** Hermes collects only while allocating, so it would keep large unreachable buffers. */
export function collectGarbage(): void {
  'worklet';
  (globalThis as { gc?: () => void }).gc?.();
}
