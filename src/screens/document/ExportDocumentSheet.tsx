import { Sheet } from '../../components/Sheet';
import type { Project } from '../../document/types';
import { ExportDocumentPanel } from './ExportDocumentPanel';

interface ExportDocumentSheetProps {
  project: Project;
  onClose: () => void;
}

export function ExportDocumentSheet({
  project,
  onClose,
}: ExportDocumentSheetProps) {
  return (
    <Sheet title="Export document" onClose={onClose}>
      <ExportDocumentPanel project={project} />
    </Sheet>
  );
}
