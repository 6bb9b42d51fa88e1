import { convertToSpace } from './conversion';
import type { Color } from './types';

/** Formats `color` for a React Native style, which takes sRGB only. */
export function formatViewColor(color: Color): string {
  'worklet';
  const { r, g, b, a } = convertToSpace(color, 'srgb');
  const channels = [r, g, b].map(channel => Math.round(channel * 255));
  return `rgba(${channels.join(', ')}, ${a.toFixed(3)})`;
}
