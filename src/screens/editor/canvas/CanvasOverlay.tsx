import { ZoomableSurface } from '../stage/ZoomableSurface';

export function CanvasOverlay() {
  return <ZoomableSurface />;
}
