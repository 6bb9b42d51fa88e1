import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SWATCH_COUNT_RANGE } from '../../../document/limits';
import { useIsLandscapePhone } from '../../../hooks/useIsLandscapePhone';
import { SPACING } from '../../../theme/tokens';
import { ColorListField } from '../../palettes/ColorListField';
import type { ColorListForm } from '../../palettes/useColorListForm';
import { useEditor, useEditorState } from '../editorContext';
import {
  PASTE_MODES,
  PasteModePicker,
  type PasteMode,
} from './PasteModePicker';

const SIDE_BY_SIDE_PANEL_WIDTH = 720;

interface PastePaletteSheetProps {
  form: ColorListForm;
  onClose: () => void;
}

export function PastePaletteSheet({ form, onClose }: PastePaletteSheetProps) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const [mode, setMode] = useState<PasteMode>(PASTE_MODES[0]);
  const { colors } = form.colorList;
  const isSideBySide = useIsLandscapePhone();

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
      panelWidth={isSideBySide ? SIDE_BY_SIDE_PANEL_WIDTH : undefined}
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
      <View style={[styles.group, isSideBySide && styles.row]}>
        <View style={[styles.group, isSideBySide && styles.column]}>
          <ColorListField form={form} />
        </View>
        {colors.length > 0 && colors.length <= SWATCH_COUNT_RANGE.max && (
          <View style={isSideBySide && styles.column}>
            <PasteModePicker
              project={project}
              colors={colors}
              value={mode}
              onChange={setMode}
            />
          </View>
        )}
      </View>
      {project.palette.some(swatch => swatch.locked) && (
        <AppText variant="caption" color="textMuted">
          Locked swatches stay.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
