import { useState } from 'react';
import type { NamedPalette } from '../../color/types';
import { MenuItem } from '../../components/MenuItem';
import { MessageDialog } from '../../components/MessageDialog';
import { PaletteBar } from '../../components/PaletteBar';
import { Sheet } from '../../components/Sheet';
import { abbreviateName } from '../../document/projectName';
import { deletePalette, renamePalette } from '../../storage/paletteStore';
import { RenameForm } from '../gallery/RenameForm';
import { useRenameDraft } from '../gallery/useRenameDraft';
import { useWritePalettes } from './useSavedPalettes';

interface EditPaletteSheetProps {
  palette: NamedPalette;
  onClose: () => void;
}

/** Renames or deletes a saved palette. */
export function EditPaletteSheet({ palette, onClose }: EditPaletteSheetProps) {
  const writePalettes = useWritePalettes();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const { formProps, discardDraft, requestClose } = useRenameDraft(
    palette.name,
    onClose,
  );
  const showMenu = () => {
    discardDraft();
    setStep('menu');
  };

  const handleRename = (name: string) => {
    if (
      writePalettes("Can't rename this palette", storage =>
        renamePalette(storage, palette.id, name),
      )
    ) {
      onClose();
    }
  };

  const handleDelete = () => {
    if (
      writePalettes("Can't delete this palette", storage =>
        deletePalette(storage, palette.id),
      )
    ) {
      onClose();
    }
  };

  return (
    <>
      <Sheet title={palette.name} onClose={requestClose}>
        <PaletteBar colors={palette.colors} />
        {step === 'rename' ? (
          <RenameForm
            {...formProps}
            onSave={handleRename}
            onCancel={showMenu}
          />
        ) : (
          <>
            <MenuItem
              icon="pencil"
              label="Rename"
              onPress={() => setStep('rename')}
            />
            <MenuItem
              icon="trash"
              label="Delete"
              isDestructive
              onPress={() => setStep('delete')}
            />
          </>
        )}
      </Sheet>
      {step === 'delete' && (
        <MessageDialog
          icon="trash"
          title={`Delete “${abbreviateName(palette.name)}”?`}
          message="Designs that use it keep their colours. This can't be undone."
          actions={[
            { label: 'Cancel', onPress: showMenu },
            { label: 'Delete', variant: 'danger', onPress: handleDelete },
          ]}
          onDismiss={showMenu}
        />
      )}
    </>
  );
}
