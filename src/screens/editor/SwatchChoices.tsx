import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Color } from '../../color/types';
import { SwatchButton } from '../../components/SwatchButton';
import type { Swatch } from '../../document/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CustomColorButton } from './CustomColorButton';
import { usePanelShape } from './usePanelShape';

export interface SwatchChoice {
  label: string;
  swatch: Swatch;
}

interface SwatchChoicesProps {
  /** Names the group for screen readers. */
  label: string;
  choices: SwatchChoice[];
  /** -1 selects none of `choices`. */
  selectedIndex: number;
  /** The current colour, when it is none of `choices`. */
  customColor?: Color;
  /** Wraps in a phone's panel too, where no control follows the row. */
  isAlwaysWrapped?: boolean;
  onSelect: (swatch: Swatch, index: number) => void;
  onPickCustom: () => void;
}

/** One-tap colours followed by the picker's button. The row scrolls, or wraps where there is room. */
export function SwatchChoices({
  label,
  choices,
  selectedIndex,
  customColor,
  isAlwaysWrapped,
  onSelect,
  onPickCustom,
}: SwatchChoicesProps) {
  const { isTall } = usePanelShape();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleSize, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (visibleSize) {
      const centeredOffset =
        (selectedIndex + 0.5) * MIN_TOUCH_SIZE - visibleSize.width / 2;
      scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset) });
    }
  }, [selectedIndex, visibleSize]);

  const swatchButtons = choices.map((choice, index) => (
    <SwatchButton
      key={choice.label}
      {...choice}
      isSelected={index === selectedIndex}
      onPress={() => onSelect(choice.swatch, index)}
    />
  ));
  const customButton = (
    <CustomColorButton
      label="Custom colour"
      color={customColor}
      onPress={onPickCustom}
    />
  );

  if (isTall || isAlwaysWrapped) {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrappedRow}>
        {swatchButtons}
        {customButton}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={handleLayout}
        role="radiogroup"
        aria-label={label}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
      >
        {swatchButtons}
      </ScrollView>
      {customButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
});
