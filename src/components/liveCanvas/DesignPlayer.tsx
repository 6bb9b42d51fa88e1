import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { Design } from '../../document/types';
import { useLoopClock } from '../../hooks/useLoopClock';
import type { Size } from '../../utils/geometry';
import { LiveCanvas } from './LiveCanvas';

interface DesignPlayerProps {
  design: Design;
  /** In points. The design is laid out to fill it. */
  size: Size;
  isPlaying: boolean;
  initialPhase?: number;
  cornerRadius?: number;
}

/** A live, non-interactive view of `design` with its own clock. */
export function DesignPlayer({
  design,
  size,
  isPlaying,
  initialPhase = 0,
  cornerRadius,
}: DesignPlayerProps) {
  const { width, height } = size;
  const liveDesign = useDerivedValue(() => design);
  const artworkRect = useDerivedValue(() => ({ x: 0, y: 0, width, height }));
  const loopPhase = useSharedValue(initialPhase);
  useLoopClock(liveDesign, loopPhase, isPlaying && design.motion.enabled);

  return (
    <View style={size}>
      <LiveCanvas
        design={liveDesign}
        loopPhase={loopPhase}
        artworkRect={artworkRect}
        viewSize={size}
        cornerRadius={cornerRadius}
      />
    </View>
  );
}
