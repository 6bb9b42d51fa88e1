import type { ComponentType } from 'react';
import type { IconName } from '../../../components/Icon';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import { fitAspectInside, type Rect } from '../../../utils/geometry';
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

export const SCENES = {
  plain: {
    label: 'Plain',
    icon: 'image',
    getArtworkRect: getWindowRect,
    Overlay: null,
  },
  lockScreen: {
    label: 'Lock screen',
    icon: 'lock-closed',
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
    getArtworkRect: ({ freeRect, designAspect }) =>
      centerAspect(designAspect, freeRect, BROWSER_EDGE_HEIGHT),
    Overlay: WebOverlay,
  },
} satisfies Record<string, Scene>;

export type SceneKey = keyof typeof SCENES;

export const SCENE_KEYS = Object.keys(SCENES) as SceneKey[];
