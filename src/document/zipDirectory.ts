// JSZip exposes neither these fields nor a limit on entries. The offsets are
// those of PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16.

const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTE_COUNT = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTE_COUNT = 20;

export interface ZipHeader {
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
}

function findEndRecordOffset(view: DataView): number {
  const maxOffset = view.byteLength - END_RECORD_BYTE_COUNT;
  const minOffset = Math.max(0, maxOffset - MAX_COMMENT_BYTE_COUNT);
  for (let offset = maxOffset; offset >= minOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new RangeError('archive has no end of central directory record');
}

function findDirectoryOffset(view: DataView): number {
  const endOffset = findEndRecordOffset(view);
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
  if (
    locatorOffset >= 0 &&
    view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const zip64EndOffset = view.getUint32(locatorOffset + 8, true);
    return view.getUint32(zip64EndOffset + 48, true);
  }
  const directoryByteCount = view.getUint32(endOffset + 12, true);
  return endOffset - directoryByteCount;
}

/**
 * Reads the first `maxHeaderCount` headers of the central directory. Throws
 * `RangeError` when `archive` has no complete directory.
 */
export function readZipHeaders(
  archive: Uint8Array,
  maxHeaderCount: number,
): ZipHeader[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const headers: ZipHeader[] = [];
  let offset = findDirectoryOffset(view);
  while (
    headers.length < maxHeaderCount &&
    view.getUint32(offset, true) === HEADER_SIGNATURE
  ) {
    headers.push({
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
    });
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += HEADER_BYTE_COUNT + nameLength + extraLength + commentLength;
  }
  return headers;
}
