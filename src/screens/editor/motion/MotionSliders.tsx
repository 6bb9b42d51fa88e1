import type { StyleProp, ViewStyle } from 'react-native';
import {
  DURATION_SEC_RANGE,
  INTENSITY_RANGE,
  UNIT_RANGE,
} from '../../../document/limits';
import type { Motion, ProjectEdit } from '../../../document/types';
import { updateMotion } from '../../../edits/motion';
import { formatPercent, formatSeconds } from '../../../utils/format';
import { useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';

function createMotionEdit(changes: Partial<Motion>): ProjectEdit {
  return project => updateMotion(project, { enabled: true, ...changes });
}

/** `style` applies to each slider. */
export function MotionSliders({ style }: { style?: StyleProp<ViewStyle> }) {
  const motion = useEditorState(state => state.project.motion);
  return (
    <>
      <EditSliderRow
        label="Intensity"
        value={motion.intensity}
        range={INTENSITY_RANGE}
        step={1}
        formatValue={String}
        createEdit={intensity => createMotionEdit({ intensity })}
        style={style}
      />
      <EditSliderRow
        label="Loop"
        value={motion.durationSec}
        range={DURATION_SEC_RANGE}
        step={0.5}
        formatValue={formatSeconds}
        createEdit={durationSec => createMotionEdit({ durationSec })}
        style={style}
      />
      <EditSliderRow
        label="Colour shift"
        value={motion.colorShift}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={formatPercent}
        createEdit={colorShift => createMotionEdit({ colorShift })}
        style={style}
      />
    </>
  );
}
