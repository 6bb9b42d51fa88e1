import { StyleSheet, View } from 'react-native';
import type { IconName } from '../theme/iconName';
import { SPACING } from '../theme/tokens';
import { Chip } from './Chip';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sets the labels as captions, and narrows the gaps. */
  isDense?: boolean;
}

/** A row of chips that share its width, and wrap when they do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isDense && styles.denseRow]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isDense={isDense}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  denseRow: { gap: 2 },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
