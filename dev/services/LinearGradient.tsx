import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from '../../src/services/platformViews';

export function LinearGradient({
  colors,
  start,
  end,
  style,
}: LinearGradientProps) {
  // CSS measures the angle clockwise from "towards the top".
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage } as ViewStyle]} />;
}
