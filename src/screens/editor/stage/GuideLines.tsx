import {
  Canvas,
  DashPathEffect,
  Group,
  Path,
} from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { ThemeColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import type { Position, Rect } from '../../../utils/geometry';

const OUTLINE_WIDTH = 0.75;
/** A dashed line follows each frame of a drag, and round caps and joins are slow to stroke. */
const LINE_STYLES: Record<'solid' | 'dashed' | 'dotted', LineStyle> = {
  solid: { width: 3, opacity: 1 },
  dashed: { width: 1.5, opacity: 1, intervals: [4, 7], isAngular: true },
  dotted: { width: 1.5, opacity: 0.7, intervals: [0.5, 7] },
};

interface LineStyle {
  width: number;
  opacity: number;
  intervals?: number[];
  isAngular?: boolean;
}

interface GuideLayer {
  /** In stage points. */
  polylines: DerivedValue<Position[][]>;
  lineStyle: keyof typeof LINE_STYLES;
  /** Absent means the whole stage. */
  clip?: DerivedValue<Rect>;
}

/** Unlike an `SkPath`, a string leaves nothing to dispose after each frame. */
function formatSvgPath(polylines: Position[][]): string {
  'worklet';
  const commands = polylines.flatMap(polyline =>
    polyline.map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`,
    ),
  );
  return commands.join('') || 'M0 0';
}

/** A light line on a dark one reads on any colour. */
function LayerPaths({
  polylines,
  lineStyle,
  clip,
  colors,
}: GuideLayer & { colors: ThemeColors }) {
  const { width, opacity, intervals, isAngular } = LINE_STYLES[lineStyle];
  const path = useDerivedValue(() => formatSvgPath(polylines.get()));

  return (
    <Group
      style="stroke"
      strokeCap={isAngular ? 'square' : 'round'}
      strokeJoin={isAngular ? 'bevel' : 'round'}
      opacity={opacity}
      clip={clip}
    >
      {intervals && <DashPathEffect intervals={intervals} />}
      <Path
        path={path}
        color={colors.artworkOutline}
        strokeWidth={width + 2 * OUTLINE_WIDTH}
      />
      <Path path={path} color={colors.artworkLight} strokeWidth={width} />
    </Group>
  );
}

/** Fills the stage and draws lines over the artwork, with no React render when they move. */
export function GuideLines({ layers }: { layers: GuideLayer[] }) {
  // React contexts do not reach the children of a Skia canvas.
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.overlay}>
      <Canvas style={styles.canvas}>
        {layers.map((layer, index) => (
          <LayerPaths key={index} {...layer} colors={colors} />
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
