import { createBrowserFileExchange } from '../../../dev/services/fileExchange';
import { createBrowserPhotoService } from '../../../dev/services/photoService';
import { loadPhoto } from '../../../src/photo/loadPhoto';
import { createProjectFromPhoto } from '../../../src/photo/projectFromPhoto';

const services = {
  photos: createBrowserPhotoService(),
  fileExchange: createBrowserFileExchange(),
};

export async function importImage({ base64, byteCount, swatchCounts }) {
  const uri = `data:application/octet-stream;base64,${base64}`;
  const photo = await loadPhoto(services, { uri, name: 'image', byteCount });
  return swatchCounts.map(count => createProjectFromPhoto(photo, count));
}
