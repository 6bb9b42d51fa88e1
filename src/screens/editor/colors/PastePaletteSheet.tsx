import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SWATCH_COUNT_RANGE } from '../../../document/limits';
import { ColorListField } from '../../palettes/ColorListField';
import type { ColorListForm } from '../../palettes/useColorListForm';
import { useEditor, useEditorState } from '../editorContext';
import {
  PASTE_MODES,
  PasteModePicker,
  type PasteMode,
} from './PasteModePicker';

interface PastePaletteSheetProps {
  form: ColorListForm;
  onClose: () => void;
}

export function PastePaletteSheet({ form, onClose }: PastePaletteSheetProps) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const [mode, setMode] = useState<PasteMode>(PASTE_MODES[0]);
  const { colors } = form.colorList;

  const handleSubmit = () => {
    if (form.validateList()) {
      applyEdit('Paste colours', current => mode.applyColors(current, colors));
      form.changeText('');
      onClose();
    }
  };

  return (
    <Sheet
      title="Paste colours"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="checkmark"
          label="Use as palette"
          onPress={handleSubmit}
        />
      }
    >
      <ColorListField form={form} />
      {colors.length > 0 && colors.length <= SWATCH_COUNT_RANGE.max && (
        <PasteModePicker
          project={project}
          colors={colors}
          value={mode}
          onChange={setMode}
        />
      )}
      {project.palette.some(swatch => swatch.locked) && (
        <AppText variant="caption" color="textMuted">
          Locked swatches stay.
        </AppText>
      )}
    </Sheet>
  );
}
