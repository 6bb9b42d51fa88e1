import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { snapToStep } from '../../../components/adjustableProps';
import { useEditor } from '../editorContext';

export const TIME_STEP_SEC = 0.1;

export function formatTime(timeSec: number): string {
  'worklet';
  return `${timeSec.toFixed(1)} s`;
}

export function getSnappedTimeSec(
  loopPhase: number,
  durationSec: number,
): number {
  'worklet';
  const range = { min: 0, max: durationSec };
  return snapToStep(loopPhase * durationSec, range, TIME_STEP_SEC);
}

/** Returns the playhead's time, which changes once per `TIME_STEP_SEC`. */
export function usePlayheadTimeSec(): DerivedValue<number> {
  const { liveProject, loopPhase } = useEditor();
  return useDerivedValue(() =>
    getSnappedTimeSec(loopPhase.get(), liveProject.get().motion.durationSec),
  );
}
