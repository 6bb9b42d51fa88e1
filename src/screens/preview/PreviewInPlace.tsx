import { Sheet } from '../../components/Sheet';
import type { Design } from '../../document/types';

interface PreviewInPlaceProps {
  design: Design;
  /** The playhead as a fraction of the loop. */
  initialPhase: number;
  onClose: () => void;
}

export function PreviewInPlace({ onClose }: PreviewInPlaceProps) {
  // SCAFFOLD(motion)
  return (
    <Sheet title="Preview" onClose={onClose}>
      {null}
    </Sheet>
  );
}
