import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { areColorsEqual } from '../../../color/equality';
import type { Color } from '../../../color/types';
import { AppText } from '../../../components/AppText';
import { AspectRatioPicker } from '../../../components/AspectRatioPicker';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ProjectEdit } from '../../../document/types';
import { setAspectRatio, setBackgroundColor } from '../../../edits/canvas';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditor, useEditorState } from '../editorContext';
import { PanelScrollView } from '../PanelScrollView';
import { SwatchChoices } from '../SwatchChoices';
import { usePanelShape } from '../usePanelShape';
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
  const { isTall } = usePanelShape();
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
  const ratioPicker = (
    <AspectRatioPicker
      hasTwoRows={isTall}
      value={aspectRatio}
      onChange={ratio =>
        applyEdit('Aspect ratio', project => setAspectRatio(project, ratio))
      }
    />
  );
  const fillHint = (
    <AppText variant="caption" color="textMuted">
      Shows through points that are not fully opaque
    </AppText>
  );
  const fillPicker = (
    <SwatchChoices
      label={FILL_LABEL}
      choices={choices}
      selectedIndex={choices.findIndex(({ swatch }) =>
        areColorsEqual(swatch, fill),
      )}
      onSelect={swatch => applyEdit(FILL_LABEL, createFillEdit(swatch))}
      onPickCustom={() => setIsPickingFill(true)}
    />
  );

  if (isTall) {
    return (
      <PanelScrollView>
        <Card>
          <SectionHeader icon="crop" title="Aspect ratio" />
          {ratioPicker}
        </Card>
        <Card>
          <SectionHeader icon="color-fill" title={FILL_LABEL} />
          {fillHint}
          {fillPicker}
        </Card>
      </PanelScrollView>
    );
  }
  return (
    <PanelScrollView>
      {ratioPicker}
      <View style={styles.fill}>
        <AppText variant="label">{FILL_LABEL}</AppText>
        {fillHint}
      </View>
      {fillPicker}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({ fill: { gap: 2 } });
