import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { nativeFileAccess } from 'huefold-native';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type {
  DialogOutcome,
  ExternalFile,
  FileExchange,
} from '../services/fileExchange';
import { createIncomingFileSource } from './incomingFiles';
import { toFileUri } from './storagePaths';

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
    await nativeFileAccess.readBytes(file.uri, maxByteCount),
  );
}

async function saveFile(
  path: string,
  mimeType: string,
): Promise<DialogOutcome> {
  const results = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType,
    // Without this, iOS moves the file.
    copy: true,
  }).catch(convertCancellationToNull);
  if (results?.[0].error) {
    throw new Error(results[0].error);
  }
  return results ? 'completed' : 'cancelled';
}

async function shareFile(
  path: string,
  mimeType: string,
): Promise<DialogOutcome> {
  const { success } = await Share.open({
    url: toFileUri(path),
    type: mimeType,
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
    saveFile,
    shareFile,
    subscribeToIncomingFiles: createIncomingFileSource(),
  };
}
