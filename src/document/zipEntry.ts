import type JSZip from 'jszip';
import { computeCrc32 } from '../utils/crc32';
import { DAMAGED_DOCUMENT_DETAIL, InvalidDocumentError } from './errors';
import { BYTES_PER_MEGABYTE } from './limits';
import type { ZipArchive } from './zipArchive';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but absent from its typings. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Returns the least nested entry named `fileName`, in any letter case. */
function findEntry(
  entries: JSZip.JSZipObject[],
  fileName: string,
): JSZip.JSZipObject | null {
  const [first, second] = entries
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
function inflateEntry(
  entry: JSZip.JSZipObject,
  fileName: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const bytes = new Uint8Array(maxByteCount);
    let byteCount = 0;
    const appendChunk = (chunk: Uint8Array) => {
      if (byteCount + chunk.length > maxByteCount) {
        stream.pause();
        reject(
          new InvalidDocumentError(
            `Its ${fileName} is larger than the limit of ${maxByteCount / BYTES_PER_MEGABYTE} MB.`,
          ),
        );
        return;
      }
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
    };
    stream
      .on('data', appendChunk)
      .on('error', () =>
        reject(new InvalidDocumentError(DAMAGED_DOCUMENT_DETAIL)),
      )
      .on('end', () => resolve(bytes.subarray(0, byteCount)))
      .resume();
  });
}

/**
 * Returns the contents of the entry named `fileName`, or null when there is
 * none. Rejects with `InvalidDocumentError`.
 */
export async function readZipEntry(
  { entries, checksums }: ZipArchive,
  fileName: string,
  maxByteCount: number,
): Promise<Uint8Array | null> {
  const entry = findEntry(entries, fileName);
  if (!entry) {
    return null;
  }
  const bytes = await inflateEntry(entry, fileName, maxByteCount);
  // JSZip's own check would inflate every entry, without a limit.
  if (!checksums.includes(computeCrc32(bytes))) {
    throw new InvalidDocumentError(DAMAGED_DOCUMENT_DETAIL);
  }
  return bytes;
}
