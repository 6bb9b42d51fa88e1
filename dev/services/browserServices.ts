import type { Services } from '../../src/services/services';
import { createWorkerRenderer } from './backgroundRenderer';
import { createDesktopInput } from './desktopInput';
import { createBrowserMemory } from './deviceMemory';
import { createBrowserFileExchange, downloadFiles } from './fileExchange';
import { createBrowserFileStore } from './fileStore';
import { FrameView } from './FrameView';
import { browserKeyValueStore } from './keyValueStore';
import { LinearGradient } from './LinearGradient';
import { createBrowserPhotoService } from './photoService';
import { createBrowserProjectRepository } from './projectRepository';
import { webCodecsEncoder } from './videoEncoder';
import { browserWakeLock } from './wakeLock';

const VIBRATION_MS = 10;

export function createBrowserServices(): Services {
  return {
    projects: createBrowserProjectRepository(),
    keyValueStore: browserKeyValueStore,
    files: createBrowserFileStore(),
    fileExchange: createBrowserFileExchange(),
    photos: createBrowserPhotoService(),
    // A browser has neither a photo library nor a wallpaper, so both download.
    photoLibrary: { saveFiles: downloadFiles },
    wallpaper: {
      async setWallpaper(file) {
        await downloadFiles([file]);
      },
    },
    wakeLock: browserWakeLock,
    renderer: createWorkerRenderer(),
    videoEncoder: webCodecsEncoder,
    memory: createBrowserMemory(),
    haptics: { playFeedback: () => navigator.vibrate(VIBRATION_MS) },
    clipboard: navigator.clipboard,
    systemColorPicker: null,
    desktopInput: createDesktopInput(),
    views: { LinearGradient, FrameView },
  };
}
