import { useState } from 'react';
import { setPointColor } from '../../../edits/pointColor';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditorState } from '../editorContext';
import { getSelectedPoint } from '../editorStore';
import { usePanelShape } from '../usePanelShape';
import { BlendSection } from './BlendSection';
import { FoldSection } from './folds/FoldSection';
import { MeshSectionTabs } from './MeshSectionTabs';
import { GridSizePage } from './points/GridSizePage';
import { PointSection } from './points/PointSection';

type MeshPage = 'sections' | 'gridSize' | 'pointColor';

export function MeshPanel() {
  const point = useEditorState(getSelectedPoint);
  const section = useEditorState(state => state.meshSection);
  const { isTall } = usePanelShape();
  const [page, setPage] = useState<MeshPage>('sections');
  const showSections = () => setPage('sections');

  if (page === 'pointColor' && !point) {
    showSections();
  }
  if (page === 'pointColor' && point) {
    return (
      <ColorEditor
        key={point.id}
        title="Point colour"
        initialColor={point.color}
        createEdit={color => project => setPointColor(project, point.id, color)}
        onClose={showSections}
      />
    );
  }
  if (page === 'gridSize' && !isTall) {
    return <GridSizePage onClose={showSections} />;
  }
  return (
    <>
      <MeshSectionTabs />
      {section === 'points' && (
        <PointSection
          onPickColor={() => setPage('pointColor')}
          onPickGridSize={() => setPage('gridSize')}
        />
      )}
      {section === 'folds' && <FoldSection />}
      {section === 'blend' && <BlendSection />}
    </>
  );
}
