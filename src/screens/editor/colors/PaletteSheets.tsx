import { useState } from 'react';
import { usePausedPlayback } from '../usePausedPlayback';
import { CopyPaletteSheet } from './CopyPaletteSheet';
import { ExploreSheet } from './explore/ExploreSheet';
import { PastePaletteSheet } from './PastePaletteSheet';

export type PaletteSheetName = 'Explore' | 'Paste' | 'Copy';

interface PaletteSheetsProps {
  openSheet: PaletteSheetName | null;
  onClose: () => void;
}

export function PaletteSheets({ openSheet, onClose }: PaletteSheetsProps) {
  const [pastedText, setPastedText] = useState('');
  usePausedPlayback(openSheet !== null);

  return (
    <>
      {openSheet === 'Explore' && <ExploreSheet onClose={onClose} />}
      {openSheet === 'Paste' && (
        <PastePaletteSheet
          text={pastedText}
          onChangeText={setPastedText}
          onClose={onClose}
        />
      )}
      {openSheet === 'Copy' && <CopyPaletteSheet onClose={onClose} />}
    </>
  );
}
