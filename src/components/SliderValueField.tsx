import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { finishActiveInput, startActiveInput } from '../hooks/activeInput';
import { createThemedStyles, useTheme } from '../theme/theme';
import {
  FONT_FAMILY,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../theme/tokens';
import { AppText } from './AppText';
import { showToast } from './Toast';
import { parseTypedValue, type ValueScale } from './typedValue';

interface SliderValueFieldProps extends ValueScale {
  label: string;
  value: number;
  onCommit: (value: number) => void;
  onClose: () => void;
}

/** Covers a slider's row while its value is typed. It is the active input for as long as it is mounted. */
export function SliderValueField(props: SliderValueFieldProps) {
  const { label, value, range, formatValue, onCommit, onClose } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const typedText = useRef('');
  const isOpen = useRef(false);
  const [isRefused, setIsRefused] = useState(false);
  const rangeText = `${formatValue(range.min)} to ${formatValue(range.max)}`;

  /** Returns undefined when nothing is typed, and null for text that is refused. */
  const readValue = () =>
    typedText.current.trim() === ''
      ? undefined
      : parseTypedValue(typedText.current, props);
  const commitAndClose = useEffectEvent(() => {
    const typedValue = readValue();
    isOpen.current = false;
    onClose();
    if (typedValue === null) {
      showToast(`${label} takes a number from ${rangeText}.`);
    } else if (typedValue !== undefined) {
      onCommit(typedValue);
    }
  });
  const finishTyping = () => {
    if (isOpen.current) {
      finishActiveInput();
    }
  };

  useLayoutEffect(() => {
    startActiveInput(() => commitAndClose());
    isOpen.current = true;
    return finishTyping;
  }, []);

  return (
    <View style={[styles.box, isRefused && styles.refusedBox]}>
      <AppText
        role={isRefused ? 'alert' : undefined}
        aria-live="polite"
        variant="captionStrong"
        color={isRefused ? 'danger' : 'textMuted'}
        numberOfLines={1}
        isCompact
        style={styles.caption}
      >
        {isRefused ? rangeText : label}
      </AppText>
      <TextInput
        aria-label={`${label}, ${rangeText}`}
        placeholder={formatValue(value)}
        placeholderTextColor={colors.textMuted}
        onChangeText={text => {
          typedText.current = text;
          setIsRefused(false);
        }}
        onSubmitEditing={() =>
          readValue() === null ? setIsRefused(true) : finishTyping()
        }
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Escape') {
            typedText.current = '';
            finishTyping();
          }
        }}
        onBlur={finishTyping}
        autoFocus
        autoCorrect={false}
        blurOnSubmit={false}
        // The decimal keypad of iOS has no minus sign.
        inputMode={range.min < 0 ? 'text' : 'decimal'}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        cursorColor={colors.accentText}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    position: 'absolute',
    inset: 0,
    marginBottom: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.control,
  },
  refusedBox: { borderColor: colors.danger },
  caption: {
    position: 'absolute',
    top: SPACING.xs,
    left: 12,
    right: SPACING.xs,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 18,
    paddingBottom: 2,
    paddingHorizontal: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 16,
    color: colors.text,
  },
}));
