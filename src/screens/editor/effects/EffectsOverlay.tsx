import { ZoomableSurface } from '../stage/ZoomableSurface';

export function EffectsOverlay() {
  return <ZoomableSurface />;
}
