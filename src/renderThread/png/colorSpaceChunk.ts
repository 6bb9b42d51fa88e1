import { zlibSync } from 'fflate';
import type { ColorSpace } from '../../color/types';
import { computeCrc32 } from '../../utils/crc32';
import { encodeAscii, encodeInt32 } from './bytes';
import { createDisplayP3Profile } from './displayP3Profile';

const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and CRC fields. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const COLOR_SPACE_CHUNK_TYPES = ['sRGB', 'iCCP', 'cICP', 'gAMA', 'cHRM'];
const PERCEPTUAL_INTENT = 0;

function createChunk(type: string, data: number[]): number[] {
  const typeAndData = [...encodeAscii(type), ...data];
  return [
    ...encodeInt32(data.length),
    ...typeAndData,
    ...encodeInt32(computeCrc32(Uint8Array.from(typeAndData))),
  ];
}

export function createColorSpaceChunk(colorSpace: ColorSpace): number[] {
  if (colorSpace === 'srgb') {
    return createChunk('sRGB', [PERCEPTUAL_INTENT]);
  }
  const nameTerminator = 0;
  const compressionMethod = 0;
  return createChunk('iCCP', [
    ...encodeAscii('Display P3'),
    nameTerminator,
    compressionMethod,
    ...zlibSync(createDisplayP3Profile()),
  ]);
}

/**
 * Replaces the colour space chunks of `png` with `chunk`, leaving its pixels alone.
 * Returns the file in two parts, so that the image data is not copied.
 */
export function replaceColorSpaceChunks(
  png: Uint8Array,
  chunk: number[],
): Uint8Array[] {
  'worklet';
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const header = [...png.subarray(0, SIGNATURE_BYTE_COUNT)];
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset < png.length) {
    const type = String.fromCharCode(...png.subarray(offset + 4, offset + 8));
    if (type === 'IDAT') {
      return [Uint8Array.from([...header, ...chunk]), png.subarray(offset)];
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
