import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { SPACING } from '../theme/tokens';

/** At the default text size. */
const MIN_BUTTON_WIDTH = 134;

/** Two buttons in equal halves, stacked when large text needs the whole width. */
export function ButtonPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}) {
  const cellStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useFontScale(),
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
