import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { DENSE_TEXT_STYLE } from '../theme/typography';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { Slider, type SliderProps } from './Slider';
import { SliderValueField } from './SliderValueField';

/** Extends the readout's touch target above and below its line of text. */
const READOUT_PADDING = 12;

interface SliderRowProps extends Omit<SliderProps, 'onReadoutTap'> {
  /** Sets the label and the readout at a caption's size. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A slider under its label and live readout. A tap on the readout opens a field for the value. */
export function SliderRow(props: SliderRowProps) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const [isTyping, setIsTyping] = useState(false);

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
        onReadoutTap={() => setIsTyping(true)}
      />
    ),
    [props],
  );
  const valueText = props.formatValue(draggedValue ?? props.value);
  const textStyle = props.isDense && DENSE_TEXT_STYLE;

  return (
    <View style={props.style}>
      <View style={styles.header}>
        <AppText
          aria-hidden
          variant="label"
          numberOfLines={1}
          style={[styles.label, textStyle, isTyping && styles.hidden]}
        >
          {props.label}
        </AppText>
        {!isTyping && (
          <PressableScale
            aria-label={`Type ${props.label}, ${valueText}`}
            onPress={() => setIsTyping(true)}
            style={styles.readout}
          >
            <AppText variant="readout" color="accentText" style={textStyle}>
              {valueText}
            </AppText>
          </PressableScale>
        )}
      </View>
      <View style={styles.track}>{!isTyping && slider}</View>
      {isTyping && (
        <SliderValueField {...props} onClose={() => setIsTyping(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginBottom: -SPACING.sm },
  label: { flex: 1 },
  hidden: { opacity: 0 },
  readout: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    paddingVertical: READOUT_PADDING,
    marginVertical: -READOUT_PADDING,
    paddingLeft: READOUT_PADDING + SPACING.xs,
    marginLeft: -READOUT_PADDING,
    borderRadius: RADIUS.badge,
  },
  track: { height: MIN_TOUCH_SIZE },
});
