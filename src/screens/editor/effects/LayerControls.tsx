import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HintedScrollView } from '../../../components/HintedScrollView';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { ControlGrid } from '../ControlGrid';
import { usePanelShape } from '../usePanelShape';

interface LayerControlsProps {
  maxColumnCount?: number;
  children: ReactNode;
  footer?: ReactNode;
}

/** A layer's scrolling controls: a card in a tall inspector, and wrapping rows elsewhere. */
export function LayerControls({
  maxColumnCount = 2,
  children,
  footer,
}: LayerControlsProps) {
  const { surfaces } = useTheme();
  const { isTall } = usePanelShape();
  return (
    <HintedScrollView contentContainerStyle={styles.content}>
      <View style={isTall && [surfaces.card, styles.card]}>
        <ControlGrid minCellWidth={112} maxColumnCount={maxColumnCount}>
          {children}
        </ControlGrid>
      </View>
      {footer}
    </HintedScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
  card: { padding: SPACING.md, marginBottom: SPACING.sm },
});
