import type { ComponentType } from 'react';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { IconName } from '../../../theme/iconName';
import { fitAspectInside, type Rect } from '../../../utils/geometry';
import { isLandscape } from '../previewLayout';
import { BROWSER_EDGE_HEIGHT } from './BrowserFrame';
import { LockScreenOverlay } from './LockScreenOverlay';
import type { SceneOverlayProps, SceneSpace } from './sceneProps';
import { SlideOverlay } from './SlideOverlay';
import { WebOverlay } from './WebOverlay';

interface Scene {
  label: string;
  icon: IconName;
  getArtworkRect: (space: SceneSpace) => Rect;
  Overlay: ComponentType<SceneOverlayProps> | null;
}

function getWindowRect({ windowSize }: SceneSpace): Rect {
  return { x: 0, y: 0, ...windowSize };
}

/** Uses whole points, so that no seam shows between the artwork and its frame. */
function centerAspect(aspect: number, bounds: Rect, verticalMargin = 0): Rect {
  const size = fitAspectInside(aspect, {
    width: bounds.width,
    height: Math.max(1, bounds.height - 2 * verticalMargin),
  });
  return {
    x: Math.round(bounds.x + (bounds.width - size.width) / 2),
    y: Math.round(bounds.y + (bounds.height - size.height) / 2),
    width: Math.round(size.width),
    height: Math.round(size.height),
  };
}

/** The header has the design's shape, unless that would leave a landscape window mostly empty. */
function getWebHeaderRect({
  windowSize,
  freeRect,
  designAspect,
}: SceneSpace): Rect {
  const aspect = isLandscape(windowSize)
    ? Math.max(designAspect, ASPECT_RATIO_VALUES['16:9'])
    : designAspect;
  return centerAspect(aspect, freeRect, BROWSER_EDGE_HEIGHT);
}

export const SCENES = {
  plain: {
    label: 'Plain',
    icon: 'image',
    getArtworkRect: getWindowRect,
    Overlay: null,
  },
  lockScreen: {
    label: 'Wallpaper',
    icon: 'phone-portrait',
    getArtworkRect: getWindowRect,
    Overlay: LockScreenOverlay,
  },
  slide: {
    label: 'Slide',
    icon: 'easel',
    getArtworkRect: ({ freeRect }) =>
      centerAspect(ASPECT_RATIO_VALUES['16:9'], freeRect),
    Overlay: SlideOverlay,
  },
  web: {
    label: 'Web',
    icon: 'browsers',
    getArtworkRect: getWebHeaderRect,
    Overlay: WebOverlay,
  },
} satisfies Record<string, Scene>;

export type SceneKey = keyof typeof SCENES;

export const SCENE_KEYS = Object.keys(SCENES) as SceneKey[];
