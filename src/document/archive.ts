import { fromByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import JSZip from 'jszip';
import * as v from 'valibot';
import { InvalidDocumentError } from './errors';
import { importProject } from './importProject';
import {
  BYTES_PER_MEGABYTE,
  MAX_DOCUMENT_BYTE_COUNT,
  MAX_PROJECT_JSON_BYTE_COUNT,
  MAX_THUMBNAIL_BYTE_COUNT,
} from './limits';
import { parseNewerDesign } from './newerDesign';
import type { Design, Project } from './types';
import { hasNewerSchemaVersion } from './upgradeProject';
import { openZipArchive, type ZipArchive } from './zipArchive';
import { readZipEntry } from './zipEntry';

const PROJECT_FILE_NAME = 'project.json';
const THUMBNAIL_FILE_NAME = 'thumb.png';
const BYTE_ORDER_MARK = /^\uFEFF/;

/** A document of a later schema version, which may be shown but never saved. */
export interface NewerDocument {
  kind: 'newer';
  name: string;
  /** The part of the design that this version can draw, if any. */
  design: Design | null;
  /** A data URI of the document's own picture, if it has a readable one. */
  thumbnailUri: string | null;
}

export type OpenedDocument =
  { kind: 'editable'; project: Project } | NewerDocument;

export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new InvalidDocumentError(
      `It is larger than the limit of ${MAX_DOCUMENT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB for a document.`,
    );
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // The strict decoder that Hermes has. JSZip's replaces invalid bytes.
    return decodeURIComponent(escape(strFromU8(bytes, true)));
  } catch {
    throw new InvalidDocumentError(
      "Its project.json isn't saved as UTF-8. Save it again with the UTF-8 encoding.",
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    throw new InvalidDocumentError(
      "Its project.json isn't valid JSON. Look for a comment, or a missing or extra comma, quote or bracket.",
    );
  }
}

async function readProjectFields(zip: ZipArchive) {
  const bytes = await readZipEntry(
    zip,
    PROJECT_FILE_NAME,
    MAX_PROJECT_JSON_BYTE_COUNT,
  );
  if (!bytes) {
    throw new InvalidDocumentError('It has no project.json inside.');
  }
  if (bytes.length === 0) {
    throw new InvalidDocumentError('Its project.json is empty.');
  }
  const fields = parseJson(decodeUtf8(bytes));
  if (Array.isArray(fields) || !v.is(v.looseObject({}), fields)) {
    throw new InvalidDocumentError("Its project.json doesn't hold a design.");
  }
  return fields;
}

async function readThumbnailUri(zip: ZipArchive): Promise<string | null> {
  // The picture is optional, so a damaged one counts as absent.
  const png = await readZipEntry(
    zip,
    THUMBNAIL_FILE_NAME,
    MAX_THUMBNAIL_BYTE_COUNT,
  ).catch(() => null);
  return png && `data:image/png;base64,${fromByteArray(png)}`;
}

/**
 * Reads a `.huefold` file. An editable project gets a new id and timestamps.
 * Rejects with `InvalidDocumentError`.
 */
export async function readDocument(
  archive: Uint8Array,
): Promise<OpenedDocument> {
  assertDocumentSize(archive.length);
  const zip = await openZipArchive(archive);
  const fields = await readProjectFields(zip);
  if (hasNewerSchemaVersion(fields)) {
    return {
      kind: 'newer',
      name: typeof fields.name === 'string' ? fields.name : '',
      design: parseNewerDesign(fields),
      thumbnailUri: await readThumbnailUri(zip),
    };
  }
  return { kind: 'editable', project: importProject(fields) };
}

export function writeDocument(
  project: Project,
  thumbnailPng: Uint8Array | null,
): Promise<Uint8Array> {
  const zip = new JSZip();
  const json = JSON.stringify({ ...project, thumbnailPath: null }, null, 2);
  // JSZip encodes a string in chunks, which can split a surrogate pair.
  zip.file(PROJECT_FILE_NAME, strToU8(json), { compression: 'DEFLATE' });
  if (thumbnailPng) {
    zip.file(THUMBNAIL_FILE_NAME, thumbnailPng);
  }
  return zip.generateAsync({ type: 'uint8array' });
}
