import type { Rect, Size } from '../../../utils/geometry';

export interface SceneSpace {
  windowSize: Size;
  /** The part of the window that the preview's controls leave free. */
  freeRect: Rect;
  /** The design's width divided by its height. */
  designAspect: number;
}

export interface SceneOverlayProps {
  /** The artwork's size, which the overlay fills. */
  size: Size;
  color: string;
  /** The opposite of `color`, for text on a button filled with it. */
  inverseColor: string;
  /** Reports where the text whose contrast is measured lies on the artwork. */
  onTextLayout: (textRect: Rect) => void;
}
