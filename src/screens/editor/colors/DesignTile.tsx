import {
  PixelRatio,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DesignImage } from '../../../components/DesignImage';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { Design } from '../../../document/types';
import { RADIUS } from '../../../theme/tokens';

/** Gradients gain nothing visible from a denser render. */
const MAX_PIXEL_RATIO = 2;

interface DesignTileProps {
  design: Design;
  /** In points. It sets the render's resolution; `style` sets the size on screen. */
  width: number;
  style: StyleProp<ViewStyle>;
}

/** A rounded picture of a design that a tap would apply. */
export function DesignTile({ design, width, style }: DesignTileProps) {
  const pixelWidth = width * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const pixelSize = {
    width: Math.round(pixelWidth),
    height: Math.round(pixelWidth / ASPECT_RATIO_VALUES[design.aspectRatio]),
  };
  return (
    <DesignImage
      design={design}
      pixelSize={pixelSize}
      style={[styles.tile, style]}
    />
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.control } });
