import { useState } from 'react';
import type { Color } from '../../../color/types';
import type { ProjectEdit } from '../../../document/types';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useServices } from '../../../providers/servicesContext';
import { PanelScrollView } from '../PanelScrollView';
import { ColorPicker } from './picker/ColorPicker';
import { SystemPickerLauncher } from './picker/SystemPickerLauncher';
import { useColorEdit } from './picker/useColorEdit';

interface ColorEditorProps {
  title: string;
  initialColor: Color;
  createEdit: (color: Color) => ProjectEdit;
  /** Also called when another edit or an undo changes the project. */
  onClose: () => void;
}

/** One picker visit and one undo step. A panel renders it in place of its content. */
export function ColorEditor({
  title,
  initialColor,
  createEdit,
  onClose,
}: ColorEditorProps) {
  const { systemColorPicker } = useServices();
  const [hasSystemPickerFailed, setHasSystemPickerFailed] = useState(false);
  const { previewColor, commitColor } = useColorEdit({
    label: title,
    initialColor,
    createEdit,
    onInterrupt: onClose,
  });
  useAndroidBack(onClose);
  const pickerProps = { title, initialColor, onClose };

  return (
    <PanelScrollView>
      {systemColorPicker && !hasSystemPickerFailed ? (
        <SystemPickerLauncher
          {...pickerProps}
          picker={systemColorPicker}
          onChange={commitColor}
          onError={() => setHasSystemPickerFailed(true)}
        />
      ) : (
        <ColorPicker
          {...pickerProps}
          onChange={previewColor}
          onCommit={commitColor}
        />
      )}
    </PanelScrollView>
  );
}
