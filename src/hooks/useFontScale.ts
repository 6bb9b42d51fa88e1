import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { clamp } from '../utils/math';

/** Returns the factor by which the system's text size enlarges body text. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
