import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../theme/tokens';

/** A wide window shorter than this has no room for controls below the stage. */
const SHORT_WINDOW_HEIGHT = 600;

type ImportLayout = Partial<
  Record<'page' | 'stage' | 'controls' | 'palette' | 'actions', ViewStyle>
>;

const phoneLayout = StyleSheet.create({
  page: { gap: 10 },
  stage: { flexGrow: 1 },
  controls: { gap: 10 },
});

const landscapePhoneLayout = StyleSheet.create({
  page: { flexDirection: 'row', gap: SPACING.md },
  stage: { flex: 1 },
  controls: { width: 330, gap: 10 },
});

const tabletLayout = StyleSheet.create({
  page: { gap: SPACING.md },
  stage: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  palette: { flex: 1 },
  actions: { width: 330 },
});

export function useImportLayout(): ImportLayout {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const wideLayout = isShort ? landscapePhoneLayout : tabletLayout;
  return useIsWideLayout() ? wideLayout : phoneLayout;
}
