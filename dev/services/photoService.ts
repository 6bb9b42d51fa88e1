import type { PhotoService } from '../../src/services/photoService';
import { pickBrowserFile } from './fileInput';

export function createBrowserPhotoService(): PhotoService {
  return {
    async pickPhoto() {
      const file = await pickBrowserFile('image/*');
      return file ? { status: 'picked', file } : { status: 'cancelled' };
    },

    measurePhoto(file) {
      // An image element reads the header on load, and decodes only when drawn.
      return new Promise((resolve, reject) => {
        const image = new Image();
        image.onload = () =>
          resolve({ width: image.naturalWidth, height: image.naturalHeight });
        image.onerror = () =>
          reject(new Error(`The browser cannot read "${file.name}"`));
        image.src = file.uri;
      });
    },

    async decodePhoto(file, maxLongEdge) {
      const blob = await (await fetch(file.uri)).blob();
      const bitmap = await createImageBitmap(blob);
      const longEdge = Math.max(bitmap.width, bitmap.height);
      const scale = Math.min(1, maxLongEdge / longEdge);
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      // A software canvas avoids uploading the full-size bitmap to the GPU.
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      if (!context) {
        throw new Error('OffscreenCanvas returned no 2D context');
      }
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const { data } = context.getImageData(0, 0, width, height);
      return { width, height, pixels: new Uint8Array(data.buffer) };
    },
  };
}
