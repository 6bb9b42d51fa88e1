import { useState } from 'react';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { setPointColor } from '../../../edits/pointColor';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditorState } from '../editorContext';
import { getSelectedPoint } from '../editorStore';
import { PanelScrollView } from '../PanelScrollView';
import { usePanelShape } from '../usePanelShape';
import { BlendControls } from './BlendControls';
import { GridSizePage } from './GridSizePage';
import { GridSizePicker } from './GridSizePicker';
import { MeshActions } from './MeshActions';
import { PointControls } from './PointControls';
import { SelectionSummary } from './SelectionSummary';

type MeshPage = 'controls' | 'gridSize' | 'pointColor';

export function MeshPanel() {
  const point = useEditorState(getSelectedPoint);
  const { isTall } = usePanelShape();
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
    return <GridSizePage onClose={showControls} />;
  }

  const selectionControls = (
    <>
      <SelectionSummary />
      {point && (
        <PointControls
          point={point}
          onPickColor={() => setPage('pointColor')}
        />
      )}
    </>
  );
  if (isTall) {
    return (
      <PanelScrollView>
        <Card>
          <SectionHeader icon="locate" title="Points" />
          <MeshActions />
          {selectionControls}
        </Card>
        <Card>
          <SectionHeader icon="water" title="Blend" />
          <BlendControls />
        </Card>
        <Card>
          <SectionHeader icon="grid" title="Grid size" />
          <GridSizePicker />
        </Card>
      </PanelScrollView>
    );
  }
  return (
    <PanelScrollView>
      <MeshActions onPickGridSize={() => setPage('gridSize')} />
      {selectionControls}
      <BlendControls />
    </PanelScrollView>
  );
}
