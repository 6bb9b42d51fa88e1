import { AppText } from '../../../../components/AppText';
import { useEditorState } from '../../editorContext';
import { getSelectedPoint } from '../../editorStore';
import { usePanelShape } from '../../usePanelShape';
import { ControlGroup, SectionBody } from '../../SectionLayout';
import { GridSizePicker } from './GridSizePicker';
import { PointActions } from './PointActions';
import { PointControls } from './PointControls';
import { useGridLabel } from './useGridLabel';

interface PointSectionProps {
  onPickColor: () => void;
  onPickGridSize: () => void;
}

/** The selected point's controls come last, so nothing moves when the selection changes. */
export function PointSection({
  onPickColor,
  onPickGridSize,
}: PointSectionProps) {
  const point = useEditorState(getSelectedPoint);
  const gridLabel = useGridLabel();
  const { isTall } = usePanelShape();

  return (
    <SectionBody>
      {isTall && (
        <ControlGroup icon="grid" title="Grid size" caption={gridLabel}>
          <GridSizePicker />
        </ControlGroup>
      )}
      <ControlGroup icon="locate" title="Points">
        <PointActions onPickGridSize={isTall ? undefined : onPickGridSize} />
        {point ? (
          <PointControls point={point} onPickColor={onPickColor} />
        ) : (
          <AppText color="textMuted">
            Drag a point, or double-tap to add one. For a crisp edge or an orb,
            open Folds.
          </AppText>
        )}
      </ControlGroup>
    </SectionBody>
  );
}
