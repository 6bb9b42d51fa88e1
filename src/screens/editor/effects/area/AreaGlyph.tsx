import { StyleSheet, View } from 'react-native';
import type { LayerArea } from '../../../../effects/layerArea';
import { useTheme } from '../../../../theme/theme';

interface AreaGlyphProps {
  shape: LayerArea['shape'] | 'whole';
  isSelected: boolean;
}

/** A small canvas with `shape` filled in. */
export function AreaGlyph({ shape, isSelected }: AreaGlyphProps) {
  const { colors } = useTheme();
  const color = isSelected ? colors.accentText : colors.textMuted;
  return (
    <View style={[styles.canvas, { borderColor: color }]}>
      <View style={[styles[shape], { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 4,
  },
  whole: { width: 15, height: 15, borderRadius: 3 },
  half: { width: 7, height: 14, alignSelf: 'flex-end' },
  band: { width: 6, height: 14 },
  circle: { width: 8, height: 8, borderRadius: 4 },
});
