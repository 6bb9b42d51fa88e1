import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HintedScrollView } from '../../components/HintedScrollView';
import { SPACING } from '../../theme/tokens';

/** The padded, scrolling body of a tool panel. */
export function PanelScrollView({ children }: { children: ReactNode }) {
  return (
    <HintedScrollView contentContainerStyle={styles.content}>
      {children}
    </HintedScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: SPACING.md },
});
