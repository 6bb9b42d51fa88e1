import { useHoverGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import type { Rect } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import { findPointAt } from './pointerMath';

/** Tracks the point under a hovering stylus or mouse. */
export function usePointHover(
  artworkRect: DerivedValue<Rect>,
  isEnabled: boolean,
) {
  const { liveProject } = useEditor();
  const hoveredPointId = useSharedValue<string | null>(null);

  const gesture = useHoverGesture({
    enabled: isEnabled,
    onUpdate: pointer => {
      const { points } = liveProject.get();
      const point = findPointAt(points, pointer, artworkRect.get());
      hoveredPointId.set(point?.id ?? null);
    },
    onFinalize: () => hoveredPointId.set(null),
  });

  return { gesture, hoveredPointId };
}
