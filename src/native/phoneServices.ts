import { nativeDeviceInfo } from 'huefold-native';
import type { Services } from '../services/services';
import { createSqlProjectRepository } from '../storage/sqlProjectRepository';
import { createWorkletRenderer } from './backgroundRenderer';
import {
  clipboard,
  createSystemColorPicker,
  deviceMemory,
  haptics,
  wakeLock,
} from './device';
import { createPhotoLibrary, createWallpaper } from './exportDestinations';
import { createFileExchange } from './fileExchange';
import { fileStore } from './fileStore';
import { createFrameView } from './frameView';
import { createKeyValueStore } from './keyValueStore';
import { LinearGradient } from './LinearGradient';
import { photoService } from './photoService';
import { deletePickedCopies } from './pickedCopies';
import { createSqlDatabase } from './sqlDatabase';
import { createVideoEncoder } from './videoEncoder';

// A process that ended during Image Import has left its copies.
deletePickedCopies();

const processServices: Omit<Services, 'fileExchange'> = {
  projects: createSqlProjectRepository(createSqlDatabase()),
  keyValueStore: createKeyValueStore(),
  files: fileStore,
  photos: photoService,
  photoLibrary: createPhotoLibrary(),
  wallpaper: createWallpaper(),
  wakeLock,
  renderer: createWorkletRenderer(),
  videoEncoder: createVideoEncoder(),
  memory: deviceMemory,
  haptics,
  clipboard,
  systemColorPicker: createSystemColorPicker(),
  desktopInput: null,
  views: {
    LinearGradient,
    FrameView: createFrameView(nativeDeviceInfo.hasP3Canvas() ? 'p3' : 'srgb'),
  },
};

/**
 * Call once for each root view. Android can start a new activity, with a launch
 * file of its own, in a JavaScript runtime that is already running.
 */
export function createPhoneServices(): Services {
  return { ...processServices, fileExchange: createFileExchange() };
}
