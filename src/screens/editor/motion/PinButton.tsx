import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { togglePointPin } from '../../../edits/motion';
import { useEditor, useEditorState } from '../editorContext';
import { getSelectedPoint } from '../editorStore';

export function PinButton() {
  const { applyEdit } = useEditor();
  const point = useEditorState(getSelectedPoint);
  const label = point?.pinned ? 'Unpin point' : 'Pin point';

  const handlePress = () => {
    if (point) {
      applyEdit(label, togglePointPin(point.id));
    } else {
      showToast('Tap a point first, then pin it to hold it still');
    }
  };

  return (
    <Button
      label={label}
      icon={point?.pinned ? 'pin' : 'pin-outline'}
      onPress={handlePress}
    />
  );
}
