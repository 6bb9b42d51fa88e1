import type { DeviceMemory } from '../../src/services/device';

// SCAFFOLD(export)
export function createBrowserMemory(): DeviceMemory {
  return {} as DeviceMemory;
}
