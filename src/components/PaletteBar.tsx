import { View } from 'react-native';
import { formatColorText } from '../color/colorText';
import type { Color } from '../color/types';
import { formatViewColor } from '../color/viewColor';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface PaletteBarProps {
  colors: Color[];
  height?: number;
}

/** A palette as one rounded bar of equal segments. */
export function PaletteBar({ colors, height = 48 }: PaletteBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { height }]}>
      {colors.map((color, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`Colour ${formatColorText(color)}`}
          style={[styles.segment, { backgroundColor: formatViewColor(color) }]}
        />
      ))}
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  segment: { flex: 1 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
