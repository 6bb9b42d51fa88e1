import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { WIDE_LAYOUT_MIN_WIDTH } from '../../theme/tokens';
import type { Size } from '../../utils/geometry';
import { clamp } from '../../utils/math';

const PANEL_HEIGHT = { fraction: 0.3, min: 188, max: 224 };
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
    return {
      kind: 'inspector',
      panelWidth: clamp(Math.round(width * fraction), min, max),
    };
  }
  const { fraction, min, max } = PANEL_HEIGHT;
  return {
    kind: 'stacked',
    panelWidth: width,
    panelHeight: clamp(Math.round(height * fraction), min, max * fontScale),
  };
}

export function useEditorLayout(): EditorLayout {
  return getEditorLayout(useWindowDimensions(), useFontScale());
}
