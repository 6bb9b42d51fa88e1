import { formatColorText } from '../../../color/colorText';
import type { Swatch } from '../../../document/types';

/** Shared by the phone's strip and the tablet's list. */
export interface SwatchListProps {
  palette: Swatch[];
  onEdit: (swatchIndex: number) => void;
  onAdd: () => void;
}

export function formatSwatchLabel(swatch: Swatch, swatchIndex: number): string {
  return `Swatch ${swatchIndex + 1}, ${formatColorText(swatch)}`;
}
