import { strToU8, zipSync } from 'fflate';
import { constants, deflateRawSync } from 'node:zlib';

const MEGABYTE = 1024 * 1024;

/** Zips text or bytes by path, with a library other than the app's. */
export function createArchive(contentsByPath, options = {}) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(
    zipSync(Object.fromEntries(entries), { mtime: '2026-01-04', ...options }),
  );
}

export function createDocument(fields, otherContents = {}) {
  return createArchive({
    'project.json': JSON.stringify(fields),
    ...otherContents,
  });
}

/** Builds an archive whose first entry inflates to 1 GB while declaring 100 bytes. */
export function createZipBomb(bombPath, otherContents = {}) {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const deflated = Buffer.concat([
    ...Array(1024).fill(block),
    deflateRawSync(''),
  ]);
  const archive = createArchive(
    { [bombPath]: deflated, ...otherContents },
    { level: 0 },
  );
  // Field offsets in the local and central headers, from the ZIP specification.
  const centralOffset = archive.readUInt32LE(archive.length - 6);
  for (const methodOffset of [8, centralOffset + 10]) {
    archive.writeUInt16LE(8, methodOffset);
    archive.writeUInt32LE(100, methodOffset + 14);
  }
  return archive;
}
