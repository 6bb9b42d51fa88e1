import type { TextColor } from '../../legibility/contrast';
import type { ColorRole } from '../../theme/colors';

export const TEXT_COLOR_OPTIONS: Record<
  TextColor,
  { label: string; role: ColorRole; inverseRole: ColorRole }
> = {
  white: { label: 'White', role: 'artworkLight', inverseRole: 'artworkDark' },
  black: { label: 'Black', role: 'artworkDark', inverseRole: 'artworkLight' },
};
