import { useState } from 'react';
import {
  formatPaletteAsCss,
  formatPaletteAsHex,
} from '../../../color/paletteText';
import { MenuItem } from '../../../components/MenuItem';
import { Notice } from '../../../components/Notice';
import { PaletteBar } from '../../../components/PaletteBar';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../providers/servicesContext';
import { describeError } from '../../../utils/errors';
import { useEditorState } from '../editorContext';

export function CopyPaletteSheet({ onClose }: { onClose: () => void }) {
  const { clipboard } = useServices();
  const palette = useEditorState(state => state.project.palette);
  const [errorDetail, setErrorDetail] = useState<string | null>(null);

  const copyText = async (text: string) => {
    try {
      await clipboard.writeText(text);
      onClose();
      showToast('Palette copied');
    } catch (error) {
      setErrorDetail(describeError(error, 'The clipboard is not available.'));
    }
  };

  return (
    <Sheet title="Copy palette" onClose={onClose}>
      <PaletteBar colors={palette} />
      {errorDetail !== null && (
        <Notice
          tone="error"
          message="Can't copy the palette"
          detail={errorDetail}
        />
      )}
      <MenuItem
        icon="list"
        label="Copy as hex"
        description="sRGB codes, separated by commas"
        onPress={() => copyText(formatPaletteAsHex(palette))}
      />
      <MenuItem
        icon="code-slash"
        label="Copy as CSS"
        description="Custom properties in P3, with sRGB fallbacks"
        onPress={() => copyText(formatPaletteAsCss(palette))}
      />
    </Sheet>
  );
}
