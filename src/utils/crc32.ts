import { gzipSync } from 'fflate';

/** fflate exposes its CRC-32 only in the gzip trailer (RFC 1952). */
export function computeCrc32(bytes: Uint8Array): number {
  const trailer = gzipSync(bytes, { level: 0 }).slice(-8);
  return new DataView(trailer.buffer).getUint32(0, true);
}
