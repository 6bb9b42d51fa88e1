import { useMemo, useState } from 'react';
import { parseColorList } from '../../../color/list/colorList';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PaletteBar } from '../../../components/PaletteBar';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { SWATCH_COUNT_RANGE } from '../../../document/limits';
import { findPasteError } from '../../../edits/pasteError';
import { pastePalette } from '../../../edits/pastePalette';
import { useEditor, useEditorState } from '../editorContext';

/** Several times the CSS of a full palette. */
const MAX_TEXT_LENGTH = 10_000;

interface PastePaletteSheetProps {
  /** Owned by the parent, so that dismissing the sheet does not lose it. */
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function PastePaletteSheet({
  text,
  onChangeText,
  onClose,
}: PastePaletteSheetProps) {
  const { applyEdit } = useEditor();
  const palette = useEditorState(state => state.project.palette);
  const [errorMessage, setErrorMessage] = useState<string>();
  const colorList = useMemo(() => parseColorList(text), [text]);

  const handleChangeText = (nextText: string) => {
    onChangeText(nextText);
    setErrorMessage(undefined);
  };

  const handleSubmit = () => {
    const error = findPasteError(palette, colorList);
    setErrorMessage(error);
    if (error === undefined) {
      applyEdit('Paste colours', project =>
        pastePalette(project, colorList.colors),
      );
      onChangeText('');
      onClose();
    }
  };

  return (
    <Sheet
      title="Paste colours"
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
      <TextField
        label="Colour list"
        placeholder="635BFF, #0A2540, rgb(0 212 255)"
        value={text}
        errorMessage={errorMessage}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={handleChangeText}
      />
      {colorList.colors.length > 0 && (
        <PaletteBar
          colors={colorList.colors.slice(0, SWATCH_COUNT_RANGE.max)}
        />
      )}
      <AppText variant="caption" color="textMuted">
        Hex, rgb(), hsl(), oklch() and P3 values all work, as does a palette
        link. Locked swatches stay.
      </AppText>
    </Sheet>
  );
}
