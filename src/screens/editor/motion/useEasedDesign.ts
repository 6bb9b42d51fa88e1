import {
  Easing,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Design } from '../../../document/types';
import { useEditor, useEditorState } from '../editorContext';

const EASE_DURATION_MS = 400;

/**
 * Returns the live project with its intensity eased during playback, so that a
 * tap on the slider's track or an undo does not make the points jump.
 */
export function useEasedDesign(): DerivedValue<Design> {
  const { liveProject } = useEditor();
  const isPlaying = useEditorState(state => state.isPlaying);
  const targetIntensity = useDerivedValue(
    () => liveProject.get().motion.intensity,
  );
  const easedIntensity = useDerivedValue(() =>
    isPlaying
      ? withTiming(targetIntensity.get(), {
          duration: EASE_DURATION_MS,
          easing: Easing.out(Easing.quad),
        })
      : targetIntensity.get(),
  );

  return useDerivedValue<Design>(() => {
    const project = liveProject.get();
    const intensity = easedIntensity.get();
    return intensity === project.motion.intensity
      ? project
      : { ...project, motion: { ...project.motion, intensity } };
  });
}
