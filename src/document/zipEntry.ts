import JSZip from 'jszip';
import { getErrorMessage } from '../utils/errors';
import { InvalidDocumentError } from './errors';
import { BYTES_PER_MEGABYTE } from './limits';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but absent from its typings. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const ZIP_SIGNATURE = [0x50, 0x4b];

function hasZipSignature(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the least nested entry named `fileName`, in any letter case. */
function findEntry(zip: JSZip, fileName: string): JSZip.JSZipObject | null {
  const [first, second] = Object.values(zip.files)
    .map(entry => ({
      entry,
      segments: entry.name.toLowerCase().split(/[/\\]/),
    }))
    .filter(({ entry }) => !entry.dir)
    .filter(({ segments }) => segments[segments.length - 1] === fileName)
    .filter(({ segments }) => !segments.includes('__macosx'))
    .sort((left, right) => left.segments.length - right.segments.length);

  if (first && first.segments.length === second?.segments.length) {
    throw new InvalidDocumentError(
      `It holds more than one ${fileName}. Zip one design at a time.`,
    );
  }
  return first?.entry ?? null;
}

/** Counts bytes as they inflate, because an archive's declared sizes can be false. */
function assertInflatedSize(
  entry: JSZip.JSZipObject,
  fileName: string,
  maxByteCount: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    const countChunk = (chunk: Uint8Array) => {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        stream.pause();
        reject(
          new InvalidDocumentError(
            `Its ${fileName} is larger than the limit of ${maxByteCount / BYTES_PER_MEGABYTE} MB.`,
          ),
        );
      }
    };
    stream.on('data', countChunk).on('error', reject).on('end', resolve);
    stream.resume();
  });
}

/**
 * JSZip verifies CRCs only for a whole archive, inflating it without a limit,
 * so `entry` is repacked alone. Repacking keeps the original CRC only under the
 * entry's own compression method, which JSZip does not expose.
 */
async function assertChecksum(zip: JSZip, entry: JSZip.JSZipObject) {
  for (const other of zip.filter((_, file) => file !== entry && !file.dir)) {
    zip.remove(other.name);
  }
  for (const compression of ['STORE', 'DEFLATE'] as const) {
    const bytes = await zip.generateAsync({ type: 'uint8array', compression });
    await JSZip.loadAsync(bytes, { checkCRC32: true });
  }
}

function describeZipFailure(archive: Uint8Array, error: unknown): string {
  if (archive.length === 0) {
    return 'The file is empty.';
  }
  if (!hasZipSignature(archive)) {
    return "It isn't a Huefold document.";
  }
  return getErrorMessage(error).startsWith('Encrypted')
    ? 'It is protected by a password. Zip it again without one.'
    : 'It is damaged or incomplete. Try copying or downloading it again.';
}

/**
 * Returns the entry named `fileName` once its size and checksum are verified,
 * or null when there is none. Rejects with `InvalidDocumentError`.
 */
export async function openZipEntry(
  archive: Uint8Array,
  fileName: string,
  maxByteCount: number,
): Promise<JSZip.JSZipObject | null> {
  try {
    const zip = await JSZip.loadAsync(archive);
    const entry = findEntry(zip, fileName);
    if (entry) {
      await assertInflatedSize(entry, fileName, maxByteCount);
      await assertChecksum(zip, entry);
    }
    return entry;
  } catch (error) {
    throw error instanceof InvalidDocumentError
      ? error
      : new InvalidDocumentError(describeZipFailure(archive, error));
  }
}
