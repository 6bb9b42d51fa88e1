import type { ExternalFile, FileExchange } from '../services/fileExchange';
import { detectImageFormat, SIGNATURE_BYTE_COUNT } from './imageFormat';

const IMAGE_FILE_NAME = /\.(avif|bmp|gif|hei[cf]|jfif|jpe?g|png|tiff?|webp)$/i;

/** Also inspects the contents, because an app can share a photo under a name with no extension. */
export async function isImageFile(
  fileExchange: FileExchange,
  file: ExternalFile,
): Promise<boolean> {
  if (IMAGE_FILE_NAME.test(file.name)) {
    return true;
  }
  const header = await fileExchange.readFile(file, SIGNATURE_BYTE_COUNT);
  return detectImageFormat(header) !== null;
}
