import { View } from 'react-native';
import { formatColorText } from '../color/colorText';
import type { Color } from '../color/types';
import { formatViewColor } from '../color/viewColor';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

/** A palette as one rounded bar of equal segments. */
export function PaletteBar({ colors }: { colors: Color[] }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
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
    height: 48,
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
