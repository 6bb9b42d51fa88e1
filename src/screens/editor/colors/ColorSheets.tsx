import { useColorListForm } from '../../palettes/useColorListForm';
import { useEditorState } from '../editorContext';
import { usePausedPlayback } from '../usePausedPlayback';
import { CopyPaletteSheet } from './CopyPaletteSheet';
import { ExploreSheet } from './explore/ExploreSheet';
import { PalettesSheet } from './PalettesSheet';
import { PastePaletteSheet } from './PastePaletteSheet';

export type ColorSheetName = 'Palettes' | 'Explore' | 'Paste' | 'Copy';

interface ColorSheetsProps {
  openSheet: ColorSheetName | null;
  onChange: (name: ColorSheetName | null) => void;
}

export function ColorSheets({ openSheet, onChange }: ColorSheetsProps) {
  const palette = useEditorState(state => state.project.palette);
  const pasteForm = useColorListForm(palette);
  const closeSheet = () => onChange(null);
  usePausedPlayback(openSheet !== null);

  return (
    <>
      {openSheet === 'Palettes' && (
        <PalettesSheet
          onPaste={() => onChange('Paste')}
          onCopy={() => onChange('Copy')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'Explore' && <ExploreSheet onClose={closeSheet} />}
      {openSheet === 'Paste' && (
        <PastePaletteSheet form={pasteForm} onClose={closeSheet} />
      )}
      {openSheet === 'Copy' && <CopyPaletteSheet onClose={closeSheet} />}
    </>
  );
}
