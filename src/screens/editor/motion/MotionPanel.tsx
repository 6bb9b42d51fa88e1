import { UNIT_RANGE } from '../../../document/limits';
import { useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { PanelScrollView } from '../PanelScrollView';

// SCAFFOLD(motion)
export function MotionPanel() {
  const flow = useEditorState(state => state.project.flow);
  return (
    <PanelScrollView>
      <EditSliderRow
        label="Flow"
        value={flow}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={String}
        createEdit={value => project => ({ ...project, flow: value })}
      />
    </PanelScrollView>
  );
}
