import type { ComponentProps } from 'react';
import { SliderRow } from '../../components/SliderRow';
import type { ProjectEdit } from '../../document/types';
import { useGridCell } from './ControlGrid';
import { useEditor } from './editorContext';

interface EditSliderRowProps extends Omit<
  ComponentProps<typeof SliderRow>,
  'onChange' | 'onCommit' | 'isDense'
> {
  createEdit: (value: number) => ProjectEdit;
}

/** A slider that updates the canvas while dragged and commits one undo step. */
export function EditSliderRow({
  createEdit,
  style,
  ...sliderProps
}: EditSliderRowProps) {
  const { previewEdit, applyEdit } = useEditor();
  const cell = useGridCell();
  return (
    <SliderRow
      {...sliderProps}
      isDense={cell.isDense}
      style={[cell.style, style]}
      onChange={value => previewEdit(createEdit(value))}
      onCommit={value => applyEdit(sliderProps.label, createEdit(value))}
    />
  );
}
