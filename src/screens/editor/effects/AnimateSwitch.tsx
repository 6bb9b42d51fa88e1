import { useReducedMotion } from 'react-native-reanimated';
import type { EffectLayer } from '../../../document/types';
import {
  isLayerMoving,
  startLayerAnimation,
  stopLayerAnimation,
} from '../../../edits/effectLayers';
import { useEditor, useEditorState } from '../editorContext';
import { SwitchCell } from './SwitchCell';

/** On only while the layer really moves. Turning it on plays the design, unless the system reduces motion. */
export function AnimateSwitch({ layer }: { layer: EffectLayer }) {
  const { applyEdit, setPlaying } = useEditor();
  const motion = useEditorState(state => state.project.motion);
  const isMotionReduced = useReducedMotion();

  const handleChange = (isOn: boolean) => {
    const setAnimation = isOn ? startLayerAnimation : stopLayerAnimation;
    applyEdit('Animate', project => setAnimation(project, layer.id));
    if (isOn && !isMotionReduced) {
      setPlaying(true);
    }
  };

  return (
    <SwitchCell
      label="Animate"
      caption={motion.enabled ? undefined : 'Starts Motion'}
      isOn={isLayerMoving(layer, motion)}
      onChange={handleChange}
    />
  );
}
