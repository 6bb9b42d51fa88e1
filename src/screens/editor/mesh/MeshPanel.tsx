import { useState } from 'react';
import { setPointColor } from '../../../edits/meshPoints';
import { getSelectedPoint } from '../../../store/editorStore';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditorState } from '../editorContext';
import { PanelScrollView } from '../PanelScrollView';
import { BlendControls } from './BlendControls';
import { GridSizePicker } from './GridSizePicker';
import { MeshActions } from './MeshActions';
import { PointControls } from './PointControls';
import { SelectionSummary } from './SelectionSummary';

type MeshPage = 'controls' | 'gridSize' | 'pointColor';

export function MeshPanel() {
  const point = useEditorState(getSelectedPoint);
  const [page, setPage] = useState<MeshPage>('controls');
  const showControls = () => setPage('controls');

  if (page === 'pointColor' && !point) {
    showControls();
  }
  if (page === 'pointColor' && point) {
    return (
      <ColorEditor
        key={point.id}
        title="Point colour"
        initialColor={point.color}
        createEdit={color => project => setPointColor(project, point.id, color)}
        onClose={showControls}
      />
    );
  }
  if (page === 'gridSize') {
    return <GridSizePicker onClose={showControls} />;
  }
  return (
    <PanelScrollView>
      <MeshActions onPickGridSize={() => setPage('gridSize')} />
      <SelectionSummary />
      {point && (
        <PointControls
          point={point}
          onPickColor={() => setPage('pointColor')}
        />
      )}
      <BlendControls />
    </PanelScrollView>
  );
}
