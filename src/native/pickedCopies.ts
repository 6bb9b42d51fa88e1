import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs';

/** Names of the entries in which the pickers leave their copies. */
const COPY_NAME_PATTERNS = [
  // The image picker on Android, which makes two copies of each photo.
  /^rn_image_picker_lib_temp_/,
  // The image picker on iOS.
  /^[0-9A-F-]{36}\.(gif|jpg|png)$/,
  // The document picker's directory on iOS.
  /-Inbox$/,
];

async function deleteCopies(): Promise<void> {
  const entries = await readDir(
    Platform.OS === 'ios' ? TemporaryDirectoryPath : CachesDirectoryPath,
  );
  const copies = entries.filter(({ name }) =>
    COPY_NAME_PATTERNS.some(pattern => pattern.test(name)),
  );
  await Promise.all(copies.map(({ path }) => unlink(path)));
}

/** Ignores a failure, because the next call deletes whatever remains. */
export function deletePickedCopies(): void {
  void Promise.allSettled([deleteCopies()]);
}
