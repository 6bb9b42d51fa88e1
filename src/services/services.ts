import type { BackgroundRenderer } from './backgroundRenderer';
import type { DesktopInput } from './desktopInput';
import type {
  Clipboard,
  DeviceMemory,
  Haptics,
  PhotoLibrary,
  ScreenWakeLock,
  SystemColorPicker,
  Wallpaper,
} from './device';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { PhotoService } from './photoService';
import type { PlatformViews } from './platformViews';
import type { ProjectRepository } from './projectRepository';
import type { VideoEncoder } from './videoEncoder';

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Services {
  projects: ProjectRepository;
  keyValueStore: KeyValueStore;
  files: FileStore;
  fileExchange: FileExchange;
  photos: PhotoService;
  /** Null where adding a photo needs a permission that also grants reading. */
  photoLibrary: PhotoLibrary | null;
  /** Null where apps cannot open the system's wallpaper screen. */
  wallpaper: Wallpaper | null;
  wakeLock: ScreenWakeLock;
  renderer: BackgroundRenderer;
  videoEncoder: VideoEncoder;
  memory: DeviceMemory;
  haptics: Haptics;
  clipboard: Clipboard;
  /** Null where the system has no colour picker. */
  systemColorPicker: SystemColorPicker | null;
  /** Null on phones and tablets. */
  desktopInput: DesktopInput | null;
  views: PlatformViews;
}
