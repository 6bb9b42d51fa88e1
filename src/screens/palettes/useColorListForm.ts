import { useMemo, useState } from 'react';
import { parseColorList } from '../../color/list/colorList';
import type { Swatch } from '../../document/types';
import { findPasteError } from '../../edits/pasteError';

export type ColorListForm = ReturnType<typeof useColorListForm>;

/**
 * Holds the state of a `ColorListField`. Call it outside the field's sheet, so that
 * dismissing the sheet keeps the text. The locked swatches of `palette` count toward the limit.
 */
export function useColorListForm(palette: Swatch[]) {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const colorList = useMemo(() => parseColorList(text), [text]);
  const error = findPasteError(palette, colorList);

  return {
    text,
    colorList,
    errorMessage: isSubmitted || colorList.isTooLong ? error : undefined,
    changeText(nextText: string) {
      setText(nextText);
      setIsSubmitted(false);
    },
    /** Returns false, and shows the reason, when the list cannot be used. */
    validateList(): boolean {
      setIsSubmitted(true);
      return error === undefined;
    },
  };
}
