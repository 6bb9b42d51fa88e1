import { Sheet } from '../../components/Sheet';
import type { Project } from '../../document/types';

interface ExportDocumentSheetProps {
  project: Project;
  onClose: () => void;
}

/** Offers `project`, saved or not, as a `.huefold` file to share or save. */
export function ExportDocumentSheet({ onClose }: ExportDocumentSheetProps) {
  // SCAFFOLD(gallery)
  return (
    <Sheet title="Export document" onClose={onClose}>
      {null}
    </Sheet>
  );
}
