import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

interface SliderRowProps extends SliderProps {
  style?: StyleProp<ViewStyle>;
}

/** A slider under its label and live readout. */
export function SliderRow(props: SliderRowProps) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  // Memoised so that a readout update does not rebuild the slider's gestures.
  const slider = useMemo(
    () => (
      <Slider
        {...props}
        onChange={value => {
          setDraggedValue(value);
          props.onChange?.(value);
        }}
        onCommit={value => {
          props.onCommit(value);
          setDraggedValue(null);
        }}
      />
    ),
    [props],
  );

  return (
    <View style={props.style}>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {props.label}
        </AppText>
        <AppText variant="readout" color="accentText">
          {props.formatValue(draggedValue ?? props.value)}
        </AppText>
      </View>
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm, marginBottom: -SPACING.sm },
  label: { flex: 1 },
});
