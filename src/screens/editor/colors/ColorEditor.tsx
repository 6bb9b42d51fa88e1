import { Button } from '../../../components/Button';
import type { Color, ProjectEdit } from '../../../document/types';

interface ColorEditorProps {
  title: string;
  initialColor: Color;
  createEdit: (color: Color) => ProjectEdit;
  onClose: () => void;
}

/** One picker visit and one undo step. A panel renders it in place of its content. */
export function ColorEditor({ onClose }: ColorEditorProps) {
  // SCAFFOLD(color)
  return <Button label="Done" onPress={onClose} />;
}
