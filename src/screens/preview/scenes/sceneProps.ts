import type { Rect, Size } from '../../../utils/geometry';

/** Maps each alignment of the sample text to its flexbox value. */
export const FLEX_ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

export type TextAlignment = keyof typeof FLEX_ALIGNMENTS;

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
  alignment: TextAlignment;
  color: string;
  /** The opposite of `color`, for text on a button filled with it. */
  inverseColor: string;
  /** Reports where the text whose contrast is measured lies on the artwork. */
  onTextLayout: (textRect: Rect) => void;
}
