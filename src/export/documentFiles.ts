import {
  assertDocumentSize,
  readDocument,
  writeDocument,
} from '../document/archive';
import { getPixelSize } from '../document/aspectRatio';
import { DOCUMENT_EXTENSION } from '../document/documentType';
import { MAX_DOCUMENT_BYTE_COUNT } from '../document/limits';
import type { Project } from '../document/types';
import type { BackgroundRenderer } from '../services/backgroundRenderer';
import type { ExternalFile, FileExchange } from '../services/fileExchange';
import type { Services } from '../services/services';
import { findUnusedExportPath } from './exportFiles';
import { createSafeFileName } from './fileName';

const THUMBNAIL_LONG_EDGE = 512;

export async function readDocumentFile(
  fileExchange: FileExchange,
  file: ExternalFile,
) {
  assertDocumentSize(file.byteCount);
  // A provider may report no size; one byte more than the limit reveals an excess.
  return readDocument(
    await fileExchange.readFile(file, MAX_DOCUMENT_BYTE_COUNT + 1),
  );
}

export function getDocumentFileName(project: Project): string {
  return createSafeFileName(project.name, DOCUMENT_EXTENSION);
}

function renderThumbnailPng(renderer: BackgroundRenderer, project: Project) {
  return renderer.renderImage(
    {
      design: project,
      timeSec: 0,
      size: getPixelSize(project.aspectRatio, THUMBNAIL_LONG_EDGE),
      colorSpace: 'srgb',
    },
    { format: 'png', quality: 100 },
    { isUrgent: true },
  );
}

/** Writes `project` as a document, and returns the file's `FileStore` path. */
export async function writeDocumentFile(
  {
    files,
    renderer,
    keyValueStore,
  }: Pick<Services, 'files' | 'renderer' | 'keyValueStore'>,
  project: Project,
): Promise<string> {
  // This file may be the only copy of `project`, so a render failure is not fatal.
  const thumbnailPng = await renderThumbnailPng(renderer, project).catch(
    () => null,
  );
  const path = findUnusedExportPath(
    keyValueStore,
    project.name,
    DOCUMENT_EXTENSION,
  );
  await files.writeFile(path, await writeDocument(project, thumbnailPng));
  return path;
}
