import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HintedScrollView } from '../../components/HintedScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import type { IconName } from '../../theme/iconName';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { usePanelShape } from './usePanelShape';

/** The scrolling body below a panel's section tabs. */
export function SectionBody({ children }: { children: ReactNode }) {
  const { isTall } = usePanelShape();
  return (
    <HintedScrollView
      contentContainerStyle={[styles.body, !isTall && styles.compactBody]}
    >
      {children}
    </HintedScrollView>
  );
}

interface ControlGroupProps {
  icon: IconName;
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A titled card in a tall inspector, and bare controls elsewhere. Its children stay mounted. */
export function ControlGroup({ children, ...headerProps }: ControlGroupProps) {
  const { surfaces } = useTheme();
  const { isTall } = usePanelShape();
  return (
    <View style={isTall ? [surfaces.card, styles.card] : styles.compactGroup}>
      {isTall && <SectionHeader {...headerProps} />}
      {children}
    </View>
  );
}

export function SectionHint({ children }: { children: string }) {
  const { isTall } = usePanelShape();
  return (
    <AppText variant={isTall ? 'body' : 'caption'} color="textMuted">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, padding: SPACING.md },
  compactBody: { paddingTop: 10, paddingBottom: 2 },
  card: { gap: 12, padding: SPACING.md },
  compactGroup: { gap: SPACING.sm },
});
