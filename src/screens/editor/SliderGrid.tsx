import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { usePanelShape } from './usePanelShape';

interface SliderGridProps {
  /** At the default text size. */
  minSliderWidth: number;
  children: ReactNode;
}

/** Puts as many sliders in a row as fit, or one in each row of a tall inspector. */
export function SliderGrid({ minSliderWidth, children }: SliderGridProps) {
  const { isTall } = usePanelShape();
  const fontScale = useFontScale();
  const flexBasis = isTall ? '100%' : minSliderWidth * fontScale;
  return (
    <View style={styles.grid}>
      {Children.map(children, slider => (
        <View style={[styles.cell, { flexBasis }]}>{slider}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  cell: { flexGrow: 1 },
});
