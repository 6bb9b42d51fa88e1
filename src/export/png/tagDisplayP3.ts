import { gzipSync, zlibSync } from 'fflate';
import { encodeAscii, encodeInt32 } from './bytes';
import { createDisplayP3Profile } from './displayP3Profile';

const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and CRC fields. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const COLOR_SPACE_CHUNK_TYPES = ['sRGB', 'iCCP', 'cICP', 'gAMA', 'cHRM'];

/** fflate exposes its CRC-32 only in the gzip trailer (RFC 1952). */
function computeCrc32(bytes: number[]): number {
  const trailer = gzipSync(Uint8Array.from(bytes)).slice(-8);
  return new DataView(trailer.buffer).getUint32(0, true);
}

function createProfileChunk(): number[] {
  const nameTerminator = 0;
  const compressionMethod = 0;
  const data = [
    ...encodeAscii('Display P3'),
    nameTerminator,
    compressionMethod,
    ...zlibSync(createDisplayP3Profile()),
  ];
  const typeAndData = [...encodeAscii('iCCP'), ...data];
  return [
    ...encodeInt32(data.length),
    ...typeAndData,
    ...encodeInt32(computeCrc32(typeAndData)),
  ];
}

/**
 * Replaces the colour space of `png` with Display P3, leaving its pixels alone.
 * Returns the file in two parts, so that the image data is not copied.
 */
export function tagDisplayP3(png: Uint8Array): Uint8Array[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const header = [...png.subarray(0, SIGNATURE_BYTE_COUNT)];
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset < png.length) {
    const type = String.fromCharCode(...png.subarray(offset + 4, offset + 8));
    if (type === 'IDAT') {
      header.push(...createProfileChunk());
      return [Uint8Array.from(header), png.subarray(offset)];
    }
    const endOffset =
      offset + view.getUint32(offset) + CHUNK_OVERHEAD_BYTE_COUNT;
    if (!COLOR_SPACE_CHUNK_TYPES.includes(type)) {
      header.push(...png.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  throw new Error('png has no IDAT chunk');
}
