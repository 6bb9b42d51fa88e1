import { useReducedMotion } from 'react-native-reanimated';
import type { ProjectEdit } from '../../../document/types';
import { rerollMotion, updateMotion } from '../../../edits/motion';
import type { MotionStyle } from '../../../motion/registry';
import { useEditor } from '../editorContext';

interface MotionActions {
  setEnabled: (enabled: boolean) => void;
  selectStyle: (style: MotionStyle) => void;
  rerollPaths: () => void;
}

/** An action that leaves motion on also plays it, unless the system reduces motion. */
export function useMotionActions(): MotionActions {
  const { applyEdit, setPlaying } = useEditor();
  const isMotionReduced = useReducedMotion();

  const applyEditAndPlay = (label: string, edit: ProjectEdit) => {
    applyEdit(label, edit);
    if (!isMotionReduced) {
      setPlaying(true);
    }
  };

  return {
    setEnabled: enabled => {
      const edit: ProjectEdit = project => updateMotion(project, { enabled });
      if (enabled) {
        applyEditAndPlay('Motion on', edit);
      } else {
        applyEdit('Motion off', edit);
      }
    },
    selectStyle: style =>
      applyEditAndPlay('Motion style', project =>
        updateMotion(project, { enabled: true, style }),
      ),
    rerollPaths: () => applyEditAndPlay('New paths', rerollMotion),
  };
}
