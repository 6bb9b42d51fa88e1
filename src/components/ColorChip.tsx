import { StyleSheet, View } from 'react-native';
import type { Color } from '../color/types';
import { formatViewColor } from '../color/viewColor';
import { useServices } from '../providers/servicesContext';
import { createThemedStyles } from '../theme/theme';

interface ColorChipProps {
  color: Color;
  size?: number;
}

/** A round colour sample. A translucent colour fades from solid to a checker. */
export function ColorChip({ color, size = 36 }: ColorChipProps) {
  const styles = useStyles();
  const { LinearGradient } = useServices().views;
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View style={[styles.chip, shape]}>
      {color.a < 1 && (
        <View style={styles.checker}>
          <View style={styles.checkerCell} />
          <View style={[styles.checkerCell, styles.trailingCell]} />
        </View>
      )}
      <LinearGradient
        colors={[{ ...color, a: 1 }, color, color].map(formatViewColor)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.outline, shape]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { overflow: 'hidden' },
  checker: { flex: 1, backgroundColor: colors.checkerLight },
  checkerCell: {
    width: '50%',
    height: '50%',
    backgroundColor: colors.checkerDark,
  },
  trailingCell: { alignSelf: 'flex-end' },
  outline: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.swatchOutline,
  },
}));
