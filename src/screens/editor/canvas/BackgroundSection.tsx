import { areColorsEqual } from '../../../color/equality';
import type { Color } from '../../../color/types';
import type { ProjectEdit } from '../../../document/types';
import { setBackgroundColor } from '../../../edits/canvas';
import { ColorEditor } from '../colors/ColorEditor';
import { useEditor, useEditorState } from '../editorContext';
import { ControlGroup, SectionBody, SectionHint } from '../SectionLayout';
import { SwatchChoices } from '../SwatchChoices';
import { getFillChoices } from './fillChoices';

const FILL_LABEL = 'Background fill';

function createFillEdit(color: Color): ProjectEdit {
  return project => setBackgroundColor(project, color);
}

export function BackgroundColorPage({ onClose }: { onClose: () => void }) {
  return (
    <ColorEditor
      title={FILL_LABEL}
      initialColor={useEditorState(state => state.project.backgroundColor)}
      createEdit={createFillEdit}
      onClose={onClose}
    />
  );
}

export function BackgroundSection({
  onPickColor,
}: {
  onPickColor: () => void;
}) {
  const { applyEdit } = useEditor();
  const fill = useEditorState(state => state.project.backgroundColor);
  const palette = useEditorState(state => state.project.palette);
  const isFillHidden = useEditorState(state =>
    state.project.points.every(point => point.color.a === 1),
  );
  const choices = getFillChoices(palette, fill);

  return (
    <SectionBody>
      <ControlGroup icon="color-fill" title={FILL_LABEL}>
        <SwatchChoices
          label={FILL_LABEL}
          choices={choices}
          selectedIndex={choices.findIndex(({ swatch }) =>
            areColorsEqual(swatch, fill),
          )}
          isAlwaysWrapped
          onSelect={swatch => applyEdit(FILL_LABEL, createFillEdit(swatch))}
          onPickCustom={onPickColor}
        />
        <SectionHint>
          {isFillHidden
            ? 'Every point is opaque, so this fill is hidden. To see it, lower the opacity of a swatch in Colours.'
            : 'This fill shows through points that are not fully opaque.'}
        </SectionHint>
      </ControlGroup>
    </SectionBody>
  );
}
