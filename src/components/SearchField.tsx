import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
  onFocus,
  style,
}: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      icon="search"
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
      style={style}
    />
  );
}

// The button overlaps the field's border, so the field keeps its height.
const styles = StyleSheet.create({ clearButton: { marginVertical: -1 } });
