import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { fitAspectInside } from '../utils/geometry';

const BOUNDS = { width: 30, height: 26 };

interface AspectShapeProps {
  /** Width divided by height. */
  aspect: number;
  isSelected: boolean;
}

/** A small rectangle that pictures a ratio or an output size. */
export function AspectShape({ aspect, isSelected }: AspectShapeProps) {
  const styles = useStyles();
  return (
    <View style={styles.bounds}>
      <View
        style={[
          styles.shape,
          isSelected && styles.selectedShape,
          fitAspectInside(aspect, BOUNDS),
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bounds: { ...BOUNDS, alignItems: 'center', justifyContent: 'center' },
  shape: { borderRadius: 4, borderWidth: 1.5, borderColor: colors.textMuted },
  selectedShape: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentText,
  },
}));
