import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { clamp } from '../../utils/math';

const PANEL_WIDTH = { stacked: 520, sideBySide: 780 };
/** A wide window below this height puts the preview beside the options. */
const MIN_STACKED_WINDOW_HEIGHT = 700;
/** The height that the rest of the sheet needs; the preview takes what is left. */
const RESERVED_HEIGHT = { sideBySide: 235, form: 660, job: 500 };
const PREVIEW_HEIGHT_RANGE = { min: 110, max: 360 };

export function useExportLayout(isFormShown: boolean) {
  const windowHeight = useWindowDimensions().height;
  const isSideBySide =
    useIsWideLayout() && windowHeight < MIN_STACKED_WINDOW_HEIGHT;
  const stackedHeight = isFormShown
    ? RESERVED_HEIGHT.form
    : RESERVED_HEIGHT.job;
  const reservedHeight = isSideBySide
    ? RESERVED_HEIGHT.sideBySide
    : stackedHeight;
  return {
    isSideBySide,
    panelWidth: isSideBySide ? PANEL_WIDTH.sideBySide : PANEL_WIDTH.stacked,
    previewHeight: clamp(
      windowHeight - reservedHeight,
      PREVIEW_HEIGHT_RANGE.min,
      PREVIEW_HEIGHT_RANGE.max,
    ),
  };
}
