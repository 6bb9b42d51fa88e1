import type { VideoEncoder } from '../../src/services/videoEncoder';

// SCAFFOLD(export)
export function createWebCodecsEncoder(): VideoEncoder {
  return {} as VideoEncoder;
}
