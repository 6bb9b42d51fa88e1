import JSZip from 'jszip';
import { DAMAGED_DOCUMENT_DETAIL, InvalidDocumentError } from './errors';
import { MAX_ARCHIVE_ENTRY_COUNT } from './limits';
import { readZipHeaders, type ZipHeader } from './zipDirectory';

const ZIP_SIGNATURE = [0x50, 0x4b];

const UNSUPPORTED_METHOD_NAMES: Record<number, string> = {
  9: 'Deflate64',
  12: 'bzip2',
  14: 'LZMA',
  93: 'Zstandard',
  95: 'XZ',
  98: 'PPMd',
};

export interface ZipArchive {
  entries: JSZip.JSZipObject[];
  /** The CRC-32 values that the central directory declares. */
  checksums: number[];
}

function assertSupportedHeaders(headers: ZipHeader[]): void {
  if (headers.length > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new InvalidDocumentError(
      `It holds more than the limit of ${MAX_ARCHIVE_ENTRY_COUNT} files and folders. Zip only project.json and thumb.png.`,
    );
  }
  for (const { isEncrypted, compressionMethod } of headers) {
    if (isEncrypted) {
      throw new InvalidDocumentError(
        'It is protected by a password. Zip it again without one.',
      );
    }
    const methodName = UNSUPPORTED_METHOD_NAMES[compressionMethod];
    if (methodName) {
      throw new InvalidDocumentError(
        `It is compressed with ${methodName}. Zip it again with the standard method, Deflate.`,
      );
    }
  }
}

function describeUnreadableArchive(archive: Uint8Array): string {
  if (archive.length === 0) {
    return 'The file is empty.';
  }
  return ZIP_SIGNATURE.every((byte, index) => archive[index] === byte)
    ? DAMAGED_DOCUMENT_DETAIL
    : "It isn't a Huefold document.";
}

/** Lists the entries of `archive`, inflating none. Rejects with `InvalidDocumentError`. */
export async function openZipArchive(archive: Uint8Array): Promise<ZipArchive> {
  try {
    const headers = readZipHeaders(archive, MAX_ARCHIVE_ENTRY_COUNT + 1);
    assertSupportedHeaders(headers);
    const { files } = await JSZip.loadAsync(archive);
    return {
      entries: Object.values(files),
      checksums: headers.map(header => header.crc32),
    };
  } catch (error) {
    throw error instanceof InvalidDocumentError
      ? error
      : new InvalidDocumentError(describeUnreadableArchive(archive));
  }
}
