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

export function MotionSliders() {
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
      />
      <EditSliderRow
        label="Loop"
        value={motion.durationSec}
        range={DURATION_SEC_RANGE}
        step={0.5}
        formatValue={formatSeconds}
        createEdit={durationSec => createMotionEdit({ durationSec })}
      />
      <EditSliderRow
        label="Colour shift"
        value={motion.colorShift}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={formatPercent}
        createEdit={colorShift => createMotionEdit({ colorShift })}
      />
    </>
  );
}
