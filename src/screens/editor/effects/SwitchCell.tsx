import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Toggle } from '../../../components/Toggle';
import { SPACING } from '../../../theme/tokens';
import { DENSE_TEXT_STYLE } from '../../../theme/typography';
import { useGridCell } from '../ControlGrid';

interface SwitchCellProps extends ComponentProps<typeof Toggle> {
  caption?: string;
}

/** A switch with a visible label, among a layer's controls. In three columns the label is above it. */
export function SwitchCell({ caption, ...toggleProps }: SwitchCellProps) {
  const cell = useGridCell();
  const isStacked = cell.columnCount > 2;
  const captionText = caption && !cell.isDense && (
    <AppText variant="caption" color="textMuted" style={styles.caption}>
      {caption}
    </AppText>
  );

  return (
    <View style={[cell.style, !isStacked && styles.inlineCell]}>
      <View style={isStacked ? styles.stackedText : styles.fill}>
        <AppText
          aria-hidden
          variant="label"
          style={cell.isDense && DENSE_TEXT_STYLE}
        >
          {toggleProps.label}
        </AppText>
        {!isStacked && captionText}
      </View>
      <View style={styles.control}>
        <Toggle {...toggleProps} />
        {isStacked && captionText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineCell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
  },
  stackedText: { marginBottom: -6 },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flexShrink: 1 },
  fill: { flex: 1 },
});
