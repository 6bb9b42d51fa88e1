import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createHueColor } from '../../../../color/hsv';
import { formatViewColor } from '../../../../color/viewColor';
import type { Color } from '../../../../document/types';
import { useServices } from '../../../../providers/servicesContext';
import { createThemedStyles } from '../../../../theme/theme';

const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360].map(hue =>
  createHueColor(hue, 'srgb'),
);
/** Enough cells for the widest inspector. */
const CHECKER_CELL_COUNT = 44;

function ColorRamp({ colors }: { colors: Color[] }) {
  const { LinearGradient } = useServices().views;
  return (
    <LinearGradient
      colors={colors.map(formatViewColor)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const CheckerStrip = memo(function CheckerStrip() {
  const styles = useStyles();
  return (
    <View style={styles.checker}>
      {Array.from({ length: CHECKER_CELL_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index % 2 === 1 && styles.lowerCell]}
        />
      ))}
    </View>
  );
});

export function HueTrack() {
  return <ColorRamp colors={HUE_STOPS} />;
}

export function OpacityTrack({ color }: { color: Color }) {
  return (
    <>
      <CheckerStrip />
      <ColorRamp colors={[0, 1].map(a => ({ ...color, a }))} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checker: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.checkerLight,
  },
  cell: { height: '50%', aspectRatio: 1, backgroundColor: colors.checkerDark },
  lowerCell: { alignSelf: 'flex-end' },
}));
