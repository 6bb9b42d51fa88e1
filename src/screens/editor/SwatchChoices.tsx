import { ScrollView, StyleSheet, View } from 'react-native';
import { SwatchButton } from '../../components/SwatchButton';
import type { Swatch } from '../../document/types';
import { CustomColorButton } from './CustomColorButton';

export interface SwatchChoice {
  label: string;
  swatch: Swatch;
}

interface SwatchChoicesProps {
  /** Names the group for screen readers. */
  label: string;
  choices: SwatchChoice[];
  selectedIndex: number;
  onSelect: (swatch: Swatch, index: number) => void;
  onPickCustom: () => void;
}

/** A scrolling row of one-tap colours, with the picker's button at its end. */
export function SwatchChoices({
  label,
  choices,
  selectedIndex,
  onSelect,
  onPickCustom,
}: SwatchChoicesProps) {
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
      >
        {choices.map((choice, index) => (
          <SwatchButton
            key={choice.label}
            {...choice}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(choice.swatch, index)}
          />
        ))}
      </ScrollView>
      <CustomColorButton label="Custom colour" onPress={onPickCustom} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
