import { useState } from 'react';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { showToast } from '../../../components/Toast';
import { SWATCH_COUNT_RANGE } from '../../../document/limits';
import { addSwatch, setSwatchColor } from '../../../edits/palette';
import { getSwatchColor } from '../../../edits/swatches';
import { useHaptics } from '../../../hooks/useHaptics';
import { useEditor, useEditorState } from '../editorContext';
import { PanelScrollView } from '../PanelScrollView';
import { usePanelShape } from '../usePanelShape';
import { ColorEditor } from './ColorEditor';
import { PaletteActions } from './PaletteActions';
import { ColorSheets, type ColorSheetName } from './ColorSheets';
import { SwatchList } from './SwatchList';
import { SwatchStrip } from './SwatchStrip';

export function ColorsPanel() {
  const { applyEdit } = useEditor();
  const playHaptic = useHaptics();
  const palette = useEditorState(state => state.project.palette);
  const { isTall } = usePanelShape();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<ColorSheetName | null>(null);

  const editedSwatch = editedIndex !== null && palette[editedIndex];
  if (editedSwatch) {
    return (
      <ColorEditor
        title={`Swatch ${editedIndex + 1}`}
        initialColor={getSwatchColor(editedSwatch)}
        createEdit={color => project =>
          setSwatchColor(project, editedIndex, color)
        }
        onClose={() => setEditedIndex(null)}
      />
    );
  }

  const handleAdd = () => {
    if (palette.length >= SWATCH_COUNT_RANGE.max) {
      showToast(`A palette holds at most ${SWATCH_COUNT_RANGE.max} swatches`);
    } else {
      applyEdit('Add swatch', addSwatch);
      playHaptic('add');
      showToast('Added. Give it to a point in the Mesh tab.');
    }
  };
  const listProps = { palette, onEdit: setEditedIndex, onAdd: handleAdd };
  const actions = <PaletteActions onOpenSheet={setOpenSheet} />;

  return (
    <PanelScrollView>
      {isTall ? (
        <>
          <Card>
            <SectionHeader icon="color-wand" title="Recolour" />
            {actions}
          </Card>
          <SwatchList {...listProps} />
        </>
      ) : (
        <>
          <SwatchStrip {...listProps} />
          {actions}
        </>
      )}
      {/* Outside both layouts, so that a resize keeps the open sheet and its text. */}
      <ColorSheets openSheet={openSheet} onChange={setOpenSheet} />
    </PanelScrollView>
  );
}
