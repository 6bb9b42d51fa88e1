import { useState } from 'react';
import {
  formatColorText,
  parseColorText,
  quoteColorText,
} from '../../../../color/colorText';
import {
  createPickerValue,
  type PickerValue,
} from '../../../../color/pickerValue';
import type { Color } from '../../../../color/types';

interface TextDraft {
  text: string;
  /** The value before typing began, which holds while `text` is unreadable. */
  fallback: PickerValue;
  errorMessage?: string;
}

export function usePickerState(
  initialColor: Color,
  onChange: (color: Color) => void,
  onCommit: (color: Color) => void,
) {
  const [value, setValue] = useState(() => createPickerValue(initialColor));
  const [draft, setDraft] = useState<TextDraft | null>(null);

  const previewValue = (nextValue: PickerValue) => {
    setValue(nextValue);
    setDraft(null);
    onChange(nextValue.color);
  };

  const commitValue = (nextValue: PickerValue) => {
    setValue(nextValue);
    setDraft(null);
    onCommit(nextValue.color);
  };

  const changeText = (text: string) => {
    const fallback = draft?.fallback ?? value;
    const color = parseColorText(text, fallback.color.a);
    commitValue(color ? createPickerValue(color) : fallback);
    setDraft({ text, fallback });
  };

  /** Returns false, and sets the error message, when the text is unreadable. */
  const finishTyping = (): boolean => {
    if (draft && draft.text.trim() !== '' && !parseColorText(draft.text)) {
      const errorMessage = `Can't read ${quoteColorText(draft.text)}`;
      setDraft({ ...draft, errorMessage });
      return false;
    }
    setDraft(null);
    return true;
  };

  return {
    value,
    text: draft?.text ?? formatColorText(value.color),
    errorMessage: draft?.errorMessage,
    previewValue,
    commitValue,
    changeText,
    finishTyping,
  };
}
