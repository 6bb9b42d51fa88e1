import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import { fitAspectInside, type Rect } from '../../../utils/geometry';
import { BROWSER_EDGE_HEIGHT, isLandscape } from '../previewLayout';
import type { SceneSpace } from './sceneProps';

const WIDESCREEN_ASPECT = ASPECT_RATIO_VALUES['16:9'];
/** In points. The sample text of a narrower header is too small to judge. */
const MIN_WEB_HEADER_WIDTH = 240;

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

export function getWindowRect({ windowSize }: SceneSpace): Rect {
  return { x: 0, y: 0, ...windowSize };
}

export function getPlainRect(space: SceneSpace): Rect {
  return centerAspect(space.designAspect, getWindowRect(space));
}

export function getSlideRect({ freeRect }: SceneSpace): Rect {
  return centerAspect(WIDESCREEN_ASPECT, freeRect);
}

/**
 * The header has the design's shape. It widens to a square or to 16:9 where that
 * shape would be too narrow, or would leave a landscape window mostly empty.
 */
export function getWebHeaderRect({
  windowSize,
  freeRect,
  designAspect,
}: SceneSpace): Rect {
  const getRect = (minAspect: number) =>
    centerAspect(
      Math.max(designAspect, minAspect),
      freeRect,
      BROWSER_EDGE_HEIGHT,
    );
  const portraitRects = isLandscape(windowSize) ? [] : [getRect(0), getRect(1)];
  return (
    portraitRects.find(({ width }) => width >= MIN_WEB_HEADER_WIDTH) ??
    getRect(WIDESCREEN_ASPECT)
  );
}
