import { useState } from 'react';

/**
 * Holds the text of a `RenameForm`, which takes `formProps`. While the text
 * differs from `currentName`, the first `requestClose` only shows a warning.
 */
export function useRenameDraft(currentName: string, onClose: () => void) {
  const [name, setName] = useState(currentName);
  const [hasUnsavedWarning, setHasUnsavedWarning] = useState(false);

  const changeName = (nextName: string) => {
    setName(nextName);
    setHasUnsavedWarning(false);
  };

  return {
    formProps: { name, hasUnsavedWarning, onChange: changeName },
    discardDraft: () => changeName(currentName),
    requestClose: () =>
      name === currentName || hasUnsavedWarning
        ? onClose()
        : setHasUnsavedWarning(true),
  };
}
