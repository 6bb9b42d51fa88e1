import type { ComponentProps } from 'react';
import { SliderRow } from '../../components/SliderRow';
import type { ProjectEdit } from '../../document/types';
import { useEditor } from './editorContext';

interface EditSliderRowProps extends Omit<
  ComponentProps<typeof SliderRow>,
  'onChange' | 'onCommit'
> {
  createEdit: (value: number) => ProjectEdit;
}

/** A slider that updates the canvas while dragged and commits one undo step. */
export function EditSliderRow({
  createEdit,
  ...sliderProps
}: EditSliderRowProps) {
  const { previewEdit, applyEdit } = useEditor();
  return (
    <SliderRow
      {...sliderProps}
      onChange={value => previewEdit(createEdit(value))}
      onCommit={value => applyEdit(sliderProps.label, createEdit(value))}
    />
  );
}
