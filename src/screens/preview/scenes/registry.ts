import type { ComponentType } from 'react';
import type { IconName } from '../../../theme/iconName';
import type { Rect } from '../../../utils/geometry';
import {
  getPlainRect,
  getSlideRect,
  getWebHeaderRect,
  getWindowRect,
} from './artworkRects';
import { LockScreenOverlay } from './LockScreenOverlay';
import type {
  SceneOverlayProps,
  SceneSpace,
  TextAlignment,
} from './sceneProps';
import { SlideOverlay } from './SlideOverlay';
import { WebOverlay } from './WebOverlay';

interface Scene {
  label: string;
  icon: IconName;
  getArtworkRect: (space: SceneSpace) => Rect;
  Overlay: ComponentType<SceneOverlayProps> | null;
  defaultAlignment: TextAlignment;
}

export const SCENES = {
  plain: {
    label: 'Plain',
    icon: 'image',
    getArtworkRect: getPlainRect,
    Overlay: null,
    defaultAlignment: 'center',
  },
  lockScreen: {
    label: 'Wallpaper',
    icon: 'phone-portrait',
    getArtworkRect: getWindowRect,
    Overlay: LockScreenOverlay,
    defaultAlignment: 'center',
  },
  slide: {
    label: 'Slide',
    icon: 'easel',
    getArtworkRect: getSlideRect,
    Overlay: SlideOverlay,
    defaultAlignment: 'left',
  },
  web: {
    label: 'Web',
    icon: 'browsers',
    getArtworkRect: getWebHeaderRect,
    Overlay: WebOverlay,
    defaultAlignment: 'center',
  },
} satisfies Record<string, Scene>;

export type SceneKey = keyof typeof SCENES;

export const SCENE_KEYS = Object.keys(SCENES) as SceneKey[];
