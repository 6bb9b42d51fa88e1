import { useEffect, useRef, useState } from 'react';
import { areColorsEqual } from '../../../../color/equality';
import type { Color } from '../../../../color/types';
import type { ProjectEdit } from '../../../../document/types';
import { createId } from '../../../../utils/id';
import { useEditor } from '../../editorContext';

interface ColorEditOptions {
  label: string;
  initialColor: Color;
  createEdit: (color: Color) => ProjectEdit;
  /** Called when anything else changes the project. */
  onInterrupt: () => void;
}

/**
 * Merges every colour of a picker visit into one undo step. Each colour applies
 * to the project as it was on mount, so that a drag through white or black does
 * not clip away the points' offsets from their swatch.
 */
export function useColorEdit({
  label,
  initialColor,
  createEdit,
  onInterrupt,
}: ColorEditOptions) {
  const { store, previewEdit, applyEdit } = useEditor();
  const [initial] = useState(() => ({
    project: store.getState().project,
    color: initialColor,
  }));
  const [mergeKey] = useState(createId);
  const committedProject = useRef(initial.project);

  useEffect(
    () =>
      store.subscribe(({ project }) => {
        if (project !== committedProject.current) {
          onInterrupt();
        }
      }),
    [store, onInterrupt],
  );

  const getEditedProject = (color: Color) =>
    areColorsEqual(color, initial.color)
      ? initial.project
      : createEdit(color)(initial.project);

  return {
    previewColor: (color: Color) => previewEdit(() => getEditedProject(color)),
    commitColor: (color: Color) => {
      const project = getEditedProject(color);
      committedProject.current = project;
      applyEdit(label, () => project, mergeKey);
    },
  };
}
