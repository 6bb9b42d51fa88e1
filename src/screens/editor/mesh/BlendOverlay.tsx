import type { Position } from '../../../utils/geometry';
import { useHandleTap } from '../stage/useHandleTap';
import { ZoomableSurface } from '../stage/ZoomableSurface';

interface BlendOverlayProps {
  onAddPoint: (position: Position) => void;
}

/** Has no handles, so the whole blend is visible. */
export function BlendOverlay({ onAddPoint }: BlendOverlayProps) {
  const tap = useHandleTap({
    findTarget: () => {
      'worklet';
      return null;
    },
    onDoubleTap: (_target, position) => onAddPoint(position),
  });
  return <ZoomableSurface gesture={tap} />;
}
