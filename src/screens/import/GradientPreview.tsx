import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatViewColor } from '../../color/viewColor';
import { DesignImage } from '../../components/DesignImage';
import { getPixelSize } from '../../document/aspectRatio';
import type { Design } from '../../document/types';
import { useServices } from '../../providers/servicesContext';
import { getItem } from '../../utils/getItem';

interface GradientPreviewProps {
  design: Design;
  longEdge: number;
  style: StyleProp<ViewStyle>;
}

/** A render of `design`, over a two-colour gradient that shows until it arrives. */
export function GradientPreview({
  design,
  longEdge,
  style,
}: GradientPreviewProps) {
  const { LinearGradient } = useServices().views;
  const cornerColors = [0, design.points.length - 1].map(index =>
    formatViewColor(getItem(design.points, index).color),
  );
  return (
    <View style={style}>
      <LinearGradient
        colors={cornerColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <DesignImage
        design={design}
        pixelSize={getPixelSize(design.aspectRatio, longEdge)}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: 'transparent' },
});
