import { nativePhotoLibrary, nativeWallpaper } from 'huefold-native';
import type { PhotoLibrary, Wallpaper } from '../services/device';
import { assertCompleted } from './nativeErrors';
import { toLocalFile } from './storagePaths';

export function createPhotoLibrary(): PhotoLibrary | null {
  if (!nativePhotoLibrary.hasAddOnlyAccessLevel()) {
    return null;
  }
  return {
    async saveFiles(files) {
      const status = await nativePhotoLibrary.saveFiles(files.map(toLocalFile));
      if (status === 'denied') {
        return 'denied';
      }
      assertCompleted(status, 'PhotoLibrary.saveFiles', {
        unsupported:
          'Photos on this device doesn’t accept this format or size. Use Share or Save to Files instead.',
      });
      return 'completed';
    },
  };
}

export function createWallpaper(): Wallpaper | null {
  const wallpaper = nativeWallpaper;
  if (!wallpaper) {
    return null;
  }
  return {
    async setWallpaper(file) {
      const status = await wallpaper.openWallpaperScreen(toLocalFile(file));
      assertCompleted(status, 'Wallpaper.openWallpaperScreen', {
        denied: 'This device doesn’t allow its wallpaper to be changed.',
        unsupported: 'This device or profile has no wallpaper to set.',
      });
    },
  };
}
