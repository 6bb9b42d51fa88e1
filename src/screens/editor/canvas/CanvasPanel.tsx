import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { areColorsEqual } from '../../../color/equality';
import { AppText } from '../../../components/AppText';
import { AspectRatioPicker } from '../../../components/AspectRatioPicker';
import type { Color, ProjectEdit } from '../../../document/types';
import { setAspectRatio, setBackgroundColor } from '../../../edits/canvas';
import { SPACING } from '../../../theme/tokens';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditor, useEditorState } from '../editorContext';
import { PanelScrollView } from '../PanelScrollView';
import { SwatchChoices } from '../SwatchChoices';
import { getFillChoices } from './fillChoices';

const FILL_LABEL = 'Background fill';

function createFillEdit(color: Color): ProjectEdit {
  return project => setBackgroundColor(project, color);
}

export function CanvasPanel() {
  const { applyEdit } = useEditor();
  const aspectRatio = useEditorState(state => state.project.aspectRatio);
  const fill = useEditorState(state => state.project.backgroundColor);
  const palette = useEditorState(state => state.project.palette);
  const [isPickingFill, setIsPickingFill] = useState(false);

  if (isPickingFill) {
    return (
      <ColorEditor
        title={FILL_LABEL}
        initialColor={fill}
        createEdit={createFillEdit}
        onClose={() => setIsPickingFill(false)}
      />
    );
  }

  const choices = getFillChoices(palette, fill);
  return (
    <PanelScrollView>
      <AspectRatioPicker
        value={aspectRatio}
        onChange={ratio =>
          applyEdit('Aspect ratio', project => setAspectRatio(project, ratio))
        }
      />
      <View style={styles.fill}>
        <AppText variant="label">{FILL_LABEL}</AppText>
        <AppText variant="caption" color="textMuted">
          Shows through points that are not fully opaque
        </AppText>
      </View>
      <SwatchChoices
        label={FILL_LABEL}
        choices={choices}
        selectedIndex={choices.findIndex(({ swatch }) =>
          areColorsEqual(swatch, fill),
        )}
        onSelect={swatch => applyEdit(FILL_LABEL, createFillEdit(swatch))}
        onPickCustom={() => setIsPickingFill(true)}
      />
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({ fill: { gap: 2, marginTop: SPACING.sm } });
