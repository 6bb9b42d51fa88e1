import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { SPACING } from '../theme/tokens';

interface ButtonPairProps {
  /** At the default text size. Short labels need less. */
  minButtonWidth?: number;
  children: [ReactElement, ReactElement];
}

/** Two buttons in equal halves, stacked when large text needs the whole width. */
export function ButtonPair({
  minButtonWidth = 134,
  children: [first, second],
}: ButtonPairProps) {
  const cellStyle = {
    flexGrow: 1,
    flexBasis: minButtonWidth * useFontScale(),
  };
  return (
    <View style={styles.row}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
