export function createFixedMemory(availableByteCount) {
  return { getAvailableByteCount: () => availableByteCount };
}
