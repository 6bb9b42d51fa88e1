import { useEditorState } from '../editorContext';
import { BlendOverlay } from './BlendOverlay';
import { FoldDrawingOverlay } from './folds/FoldDrawingOverlay';
import { FoldOverlay } from './folds/FoldOverlay';
import { CompositionOutline } from './points/CompositionOutline';
import { PointOverlay } from './points/PointOverlay';
import { usePointActions } from './points/usePointActions';

/** Shows the handles of the open section. A double tap adds a point in each. */
export function MeshOverlay() {
  const { addPointAt } = usePointActions();
  const section = useEditorState(state => state.meshSection);
  const isDrawingFold = useEditorState(state => state.isDrawingFold);

  if (isDrawingFold) {
    return <FoldDrawingOverlay />;
  }
  switch (section) {
    case 'points':
      return (
        <PointOverlay onAddPoint={addPointAt}>
          <CompositionOutline />
        </PointOverlay>
      );
    case 'folds':
      return <FoldOverlay onAddPoint={addPointAt} />;
    case 'blend':
      return <BlendOverlay onAddPoint={addPointAt} />;
  }
}
