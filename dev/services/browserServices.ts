import type { Services } from '../../src/services/services';
import { createWorkerRenderer } from './backgroundRenderer';
import { createDesktopInput } from './desktopInput';
import { createBrowserMemory } from './deviceMemory';
import { createBrowserFileExchange } from './fileExchange';
import { createBrowserFileStore } from './fileStore';
import { FrameView } from './FrameView';
import { LinearGradient } from './LinearGradient';
import { createBrowserPhotoService } from './photoService';
import { createBrowserProjectRepository } from './projectRepository';
import { createWebCodecsEncoder } from './videoEncoder';

const VIBRATION_MS = 10;

export function createBrowserServices(): Services {
  return {
    projects: createBrowserProjectRepository(),
    keyValueStore: localStorage,
    files: createBrowserFileStore(),
    fileExchange: createBrowserFileExchange(),
    photos: createBrowserPhotoService(),
    renderer: createWorkerRenderer(),
    videoEncoder: createWebCodecsEncoder(),
    memory: createBrowserMemory(),
    haptics: { playFeedback: () => navigator.vibrate(VIBRATION_MS) },
    clipboard: navigator.clipboard,
    systemColorPicker: null,
    desktopInput: createDesktopInput(),
    views: { LinearGradient, FrameView },
  };
}
