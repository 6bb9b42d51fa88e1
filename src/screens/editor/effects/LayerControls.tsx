import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { HintedScrollView } from '../../../components/HintedScrollView';
import { useFontScale } from '../../../hooks/useFontScale';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { usePanelShape } from '../usePanelShape';

/** At the default text size, two cells fit across every panel. */
const MIN_CELL_WIDTH = 130;

/** Returns the style of a control that shares a row of `LayerControls` in a short panel. */
export function useCellStyle(): ViewStyle | undefined {
  const { isTall } = usePanelShape();
  const flexBasis = MIN_CELL_WIDTH * useFontScale();
  // A slider has a blank margin inside its touch target.
  return isTall
    ? undefined
    : { flexGrow: 1, flexBasis, marginBottom: -SPACING.xs };
}

interface LayerControlsProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A layer's scrolling controls: a card in a tall inspector, and wrapping rows elsewhere. */
export function LayerControls({ children, footer }: LayerControlsProps) {
  const { surfaces } = useTheme();
  const { isTall } = usePanelShape();
  return (
    <HintedScrollView contentContainerStyle={styles.content}>
      <View style={isTall ? [surfaces.card, styles.card] : styles.cells}>
        {children}
      </View>
      {footer}
    </HintedScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.md, paddingTop: 7 },
  card: { gap: SPACING.xs, padding: SPACING.md, marginBottom: SPACING.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
