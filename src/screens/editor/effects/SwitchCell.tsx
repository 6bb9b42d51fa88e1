import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Toggle } from '../../../components/Toggle';
import { SPACING } from '../../../theme/tokens';
import { useCellStyle } from './LayerControls';

interface SwitchCellProps extends ComponentProps<typeof Toggle> {
  caption?: string;
}

/** A switch with a visible label, among a layer's controls. */
export function SwitchCell({ caption, ...toggleProps }: SwitchCellProps) {
  return (
    <View style={[useCellStyle(), styles.cell]}>
      <View style={styles.text}>
        <AppText aria-hidden variant="label">
          {toggleProps.label}
        </AppText>
        {caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
      <Toggle {...toggleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
