import { PointOverlay } from '../mesh/points/PointOverlay';
import { MotionPathOverlay } from './MotionPathOverlay';

export function MotionOverlay() {
  return (
    <PointOverlay>
      <MotionPathOverlay />
    </PointOverlay>
  );
}
