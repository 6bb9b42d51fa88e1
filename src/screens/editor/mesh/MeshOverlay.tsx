import { PointOverlay } from './points/PointOverlay';
import { usePointActions } from './usePointActions';

export function MeshOverlay() {
  const { addPointAt } = usePointActions();
  return <PointOverlay onAddPoint={addPointAt} />;
}
