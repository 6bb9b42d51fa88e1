import { StyleSheet, View } from 'react-native';
import type { Color } from '../../../../color/types';
import { ColorChip } from '../../../../components/ColorChip';
import { TextField } from '../../../../components/TextField';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../../../theme/tokens';

interface ColorTextFieldProps {
  text: string;
  /** Shown at the end of the field. */
  sampleColor?: Color;
  errorMessage?: string;
  onChangeText: (text: string) => void;
  onFinish: () => void;
}

export function ColorTextField({
  text,
  sampleColor,
  errorMessage,
  onChangeText,
  onFinish,
}: ColorTextFieldProps) {
  return (
    <TextField
      label="Colour value"
      isLabelHidden
      placeholder="Hex or CSS"
      value={text}
      errorMessage={errorMessage}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
      disableFullscreenUI
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      onChangeText={onChangeText}
      onBlur={onFinish}
      accessory={
        sampleColor && (
          <View style={styles.sample}>
            <ColorChip color={sampleColor} size={26} />
          </View>
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  sample: { marginLeft: -SPACING.md, marginRight: SPACING.sm },
});
