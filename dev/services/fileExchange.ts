import { DOCUMENT_EXTENSION } from '../../src/document/documentType';
import type {
  DialogOutcome,
  ExternalFile,
  FileExchange,
  OutputFile,
} from '../../src/services/fileExchange';
import { createExternalFile, pickBrowserFile } from './fileInput';
import { getStoredFile } from './opfsPaths';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;
/** Chromium drops the downloads after the tenth in one second. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Copies the bytes, because the app may delete the original during a download. */
async function copyStoredFile({ path, mimeType }: OutputFile): Promise<File> {
  const file = await getStoredFile(path);
  return new File([await file.arrayBuffer()], file.name, { type: mimeType });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export async function downloadFiles(files: OutputFile[]): Promise<'completed'> {
  for (const [index, file] of files.entries()) {
    if (index > 0) {
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
    downloadFile(await copyStoredFile(file));
  }
  return 'completed';
}

/** Browsers share few file types, and some have no share sheet; the rest download. */
async function shareOrDownloadFiles(
  files: OutputFile[],
): Promise<DialogOutcome> {
  const shareData = { files: await Promise.all(files.map(copyStoredFile)) };
  if (!navigator.canShare?.(shareData)) {
    return downloadFiles(files);
  }
  try {
    await navigator.share(shareData);
    return 'completed';
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === 'AbortError';
    return isCancelled ? 'cancelled' : downloadFiles(files);
  }
}

function subscribeToDroppedFiles(onFile: (file: ExternalFile) => void) {
  const acceptFileDrag = (event: DragEvent) => {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  };
  const handleDrop = (event: DragEvent) => {
    acceptFileDrag(event);
    for (const file of event.dataTransfer?.files ?? []) {
      onFile(createExternalFile(file));
    }
  };
  window.addEventListener('dragover', acceptFileDrag);
  window.addEventListener('drop', handleDrop);
  return () => {
    window.removeEventListener('dragover', acceptFileDrag);
    window.removeEventListener('drop', handleDrop);
  };
}

export function createBrowserFileExchange(): FileExchange {
  return {
    pickDocument: () => pickBrowserFile(`.${DOCUMENT_EXTENSION}`),
    pickImageFile: () => pickBrowserFile('image/*'),
    async readFile(file, maxByteCount) {
      const blob = await (await fetch(file.uri)).blob();
      return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
    },
    saveFiles: downloadFiles,
    shareFiles: shareOrDownloadFiles,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
  };
}
