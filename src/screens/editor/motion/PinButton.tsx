import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { toggleFoldPin, togglePointPin } from '../../../edits/motion';
import { useEditor, useEditorState } from '../editorContext';
import { getSelectedFold, getSelectedPoint } from '../editorStore';

interface PinButtonProps {
  hasIcon: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Pins or releases the selected point or fold. */
export function PinButton({ hasIcon, style }: PinButtonProps) {
  const { applyEdit } = useEditor();
  const point = useEditorState(getSelectedPoint);
  const fold = useEditorState(getSelectedFold);
  const isPinned = (point ?? fold)?.pinned;
  const label = `${isPinned ? 'Unpin' : 'Pin'} ${fold ? 'fold' : 'point'}`;
  const icon = isPinned ? 'pin' : 'pin-outline';

  const handlePress = () => {
    if (point) {
      applyEdit(label, project => togglePointPin(project, point.id));
    } else if (fold) {
      applyEdit(label, project => toggleFoldPin(project, fold.id));
    } else {
      showToast('Tap a point or a fold first, then pin it to hold it still');
    }
  };

  return (
    <Button
      label={label}
      icon={hasIcon ? icon : undefined}
      onPress={handlePress}
      style={style}
    />
  );
}
