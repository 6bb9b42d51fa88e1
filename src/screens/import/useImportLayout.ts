import { StyleSheet, type ViewStyle } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../theme/tokens';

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
  controls: { width: 330, justifyContent: 'space-between', gap: 10 },
});

const tabletLayout = StyleSheet.create({
  page: { gap: SPACING.md },
  stage: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  palette: { flex: 1 },
  actions: { width: 330 },
});

export function useImportLayout(): ImportLayout {
  const isShort = useIsShortWindow();
  const wideLayout = isShort ? landscapePhoneLayout : tabletLayout;
  return useIsWideLayout() ? wideLayout : phoneLayout;
}
