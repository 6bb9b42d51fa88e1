import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import {
  MAX_COMPACT_FONT_SCALE,
  WIDE_LAYOUT_MIN_WIDTH,
} from '../../theme/tokens';
import type { Size } from '../../utils/geometry';
import { clamp } from '../../utils/math';

/** Holds every tool's controls at the default text size. */
const PANEL_HEIGHT = 224;
/** Of the window's height, up to which large text enlarges the panel. */
const MAX_PANEL_HEIGHT_FRACTION = 0.34;
const INSPECTOR_WIDTH = { fraction: 0.42, min: 312, max: 390 };
/** A landscape window shorter than this has no room for tools below the canvas. */
const SHORT_WINDOW_HEIGHT = 500;

export type EditorLayout =
  | { kind: 'stacked'; panelWidth: number; panelHeight: number }
  | { kind: 'inspector'; panelWidth: number };

export function getEditorLayout(
  { width, height }: Size,
  fontScale = 1,
): EditorLayout {
  const isShortLandscape = width > height && height < SHORT_WINDOW_HEIGHT;
  if (width >= WIDE_LAYOUT_MIN_WIDTH || isShortLandscape) {
    const { fraction, min, max } = INSPECTOR_WIDTH;
    const maxWidth = max * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
    return {
      kind: 'inspector',
      panelWidth: Math.round(clamp(width * fraction, min, maxWidth)),
    };
  }
  return {
    kind: 'stacked',
    panelWidth: width,
    panelHeight: Math.round(
      clamp(
        height * MAX_PANEL_HEIGHT_FRACTION,
        PANEL_HEIGHT,
        PANEL_HEIGHT * fontScale,
      ),
    ),
  };
}

export function useEditorLayout(): EditorLayout {
  return getEditorLayout(useWindowDimensions(), useFontScale());
}
