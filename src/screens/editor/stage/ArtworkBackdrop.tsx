import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { Checkerboard } from '../../../components/Checkerboard';
import { isDesignOpaque } from '../../../render/planFrame';
import { getVisibleRegion } from '../../../render/visibleRegion';
import type { Rect, Size } from '../../../utils/geometry';
import { useEditor } from '../editorContext';

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };
/** Keeps the pattern from showing through the artwork's antialiased edge. */
const EDGE_INSET = 1;

interface ArtworkBackdropProps {
  artworkRect: DerivedValue<Rect>;
  stageSize: Size;
  cornerRadius: number;
}

/** Lies behind the artwork while it is translucent. */
export function ArtworkBackdrop({
  artworkRect,
  stageSize,
  cornerRadius,
}: ArtworkBackdropProps) {
  const { liveProject } = useEditor();
  const frameStyle = useAnimatedStyle(() => {
    const visible = isDesignOpaque(liveProject.get())
      ? null
      : getVisibleRegion(artworkRect.get(), stageSize, 1);
    const { x, y, width, height } = visible?.destination ?? EMPTY_RECT;
    return {
      left: x + EDGE_INSET,
      top: y + EDGE_INSET,
      width: Math.max(0, width - 2 * EDGE_INSET),
      height: Math.max(0, height - 2 * EDGE_INSET),
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, { borderRadius: cornerRadius }, frameStyle]}
    >
      <View style={stageSize}>
        <Checkerboard />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
