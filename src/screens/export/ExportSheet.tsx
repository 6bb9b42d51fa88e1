import { Sheet } from '../../components/Sheet';
import type { Project } from '../../document/types';

interface ExportSheetProps {
  project: Project;
  /** The playhead, at which a still is taken. */
  timeSec: number;
  onEnableMotion: () => void;
  onClose: () => void;
}

export function ExportSheet({ onClose }: ExportSheetProps) {
  // SCAFFOLD(export)
  return (
    <Sheet title="Export" onClose={onClose}>
      {null}
    </Sheet>
  );
}
