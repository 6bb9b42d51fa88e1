import type { DeviceMemory } from '../../src/services/device';

const BYTES_PER_GIB = 2 ** 30;

/** Browsers report installed memory only; this fraction of it counts as available. */
const AVAILABLE_FRACTION = 0.5;

export function createBrowserMemory(): DeviceMemory {
  return {
    getAvailableByteCount() {
      const { deviceMemory } = navigator as { deviceMemory?: number };
      return deviceMemory === undefined
        ? null
        : deviceMemory * BYTES_PER_GIB * AVAILABLE_FRACTION;
    },
  };
}
