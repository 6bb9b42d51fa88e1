import type { DerivedValue } from 'react-native-reanimated';
import type { Rect } from '../../../utils/geometry';

interface MotionPathOverlayProps {
  /** Where the artwork lies in the stage, in points. */
  artworkRect: DerivedValue<Rect>;
}

/** Fills the stage and draws the selected point's path. */
export function MotionPathOverlay({ artworkRect }: MotionPathOverlayProps) {
  // SCAFFOLD(motion)
  void artworkRect;
  return null;
}
