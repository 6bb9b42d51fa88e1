import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { areColorListsEqual } from '../../color/equality';
import type { Color } from '../../color/types';
import { Button } from '../../components/Button';
import { PaletteBar } from '../../components/PaletteBar';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useHaptics } from '../../hooks/useHaptics';
import { addPalette } from '../../storage/paletteStore';
import { RenameForm } from '../gallery/RenameForm';
import { useSavedPalettes, useWritePalettes } from './useSavedPalettes';

interface KeepPaletteButtonProps {
  colors: Color[];
  suggestedName: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks for a name and saves `colors` as a palette. It reads "Kept" once they are saved. */
export function KeepPaletteButton({
  colors,
  suggestedName,
  style,
}: KeepPaletteButtonProps) {
  const writePalettes = useWritePalettes();
  const playHaptic = useHaptics();
  const keptPalette = useSavedPalettes().find(palette =>
    areColorListsEqual(palette.colors, colors),
  );
  const [isNaming, setIsNaming] = useState(false);
  // Outlives the sheet, so that dismissing it does not lose the text.
  const [typedName, setTypedName] = useState<string | null>(null);
  const closeSheet = () => setIsNaming(false);

  const keepPalette = (name: string) => {
    if (
      writePalettes("Can't keep this palette", storage =>
        addPalette(storage, name, colors),
      )
    ) {
      playHaptic('add');
      setTypedName(null);
      closeSheet();
    }
  };

  return (
    <>
      <Button
        icon={keptPalette ? 'bookmark' : 'bookmark-outline'}
        label={keptPalette ? 'Kept' : 'Keep'}
        accessibilityLabel={keptPalette ? 'Kept palette' : 'Keep palette'}
        onPress={() =>
          keptPalette
            ? showToast('Already in your palettes', keptPalette.name)
            : setIsNaming(true)
        }
        style={style}
      />
      {isNaming && (
        <Sheet title="Keep palette" onClose={closeSheet}>
          <PaletteBar colors={colors} />
          <RenameForm
            name={typedName ?? suggestedName}
            isBusy={false}
            onChange={setTypedName}
            onSave={keepPalette}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
