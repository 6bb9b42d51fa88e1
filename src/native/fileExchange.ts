import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { nativeDocumentTree, nativeFileAccess } from 'huefold-native';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type {
  DialogOutcome,
  ExternalFile,
  FileExchange,
  OutputFile,
} from '../services/fileExchange';
import { getItem } from '../utils/getItem';
import { createIncomingFileSource } from './incomingFiles';
import {
  assertCompleted,
  throwIfStorageIsFull,
  throwUnreadableFileError,
} from './nativeErrors';
import { toFileUri, toLocalFile } from './storagePaths';

/** Declared under `UTExportedTypeDeclarations` in Info.plist. */
const IOS_DOCUMENT_TYPE = 'app.huefold.document';

/** The picker library rejects when the user cancels. */
function convertCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function pickFile(type: string): Promise<ExternalFile | null> {
  const files = await pick({ type, mode: 'import' }).catch(
    convertCancellationToNull,
  );
  if (!files) {
    return null;
  }
  // A provider may fail to report metadata for a file that is still readable.
  const [{ uri, name, size }] = files;
  return { uri, name: name ?? '', byteCount: size ?? 0 };
}

async function readFile(
  file: ExternalFile,
  maxByteCount: number,
): Promise<Uint8Array> {
  return new Uint8Array(
    await nativeFileAccess
      .readBytes(file.uri, maxByteCount)
      .catch(throwUnreadableFileError),
  );
}

async function saveWithDialog(files: OutputFile[]): Promise<DialogOutcome> {
  const { path, mimeType } = getItem(files, 0);
  const results = await saveDocuments({
    sourceUris: files.map(file => toFileUri(file.path)),
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType,
    // Without this, iOS moves the files.
    copy: true,
  }).catch(convertCancellationToNull);
  const errorMessage = results?.find(result => result.error)?.error;
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return results ? 'completed' : 'cancelled';
}

async function saveFiles(files: OutputFile[]): Promise<DialogOutcome> {
  if (!nativeDocumentTree || files.length === 1) {
    return saveWithDialog(files).catch(async error => {
      await throwIfStorageIsFull(error);
      throw error;
    });
  }
  // Android's save dialog takes one file, so the user picks a directory for several.
  const directory = await pickDirectory().catch(convertCancellationToNull);
  if (!directory) {
    return 'cancelled';
  }
  const status = await nativeDocumentTree.copyFiles(
    files.map(toLocalFile),
    directory.uri,
  );
  assertCompleted(status, 'DocumentTree.copyFiles', {
    denied: 'Huefold can’t save to this folder. Choose another one.',
  });
  return 'completed';
}

async function shareFiles(files: OutputFile[]): Promise<DialogOutcome> {
  const urls = files.map(file => toFileUri(file.path));
  const { success } = await Share.open({
    // On Android, `urls` hides the apps that take only one file.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    // The library widens this type to cover the other files.
    type: getItem(files, 0).mimeType,
    failOnCancel: false,
  });
  return success ? 'completed' : 'cancelled';
}

export function createFileExchange(): FileExchange {
  return {
    // Android cannot filter by a custom extension; the reader validates the contents.
    pickDocument: () =>
      pickFile(Platform.OS === 'ios' ? IOS_DOCUMENT_TYPE : '*/*'),
    pickImageFile: () => pickFile(types.images),
    readFile,
    saveFiles,
    shareFiles,
    subscribeToIncomingFiles: createIncomingFileSource(),
  };
}
