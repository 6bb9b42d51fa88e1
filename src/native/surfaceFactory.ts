import { Skia } from '@shopify/react-native-skia';
import type { ColorSpace } from '../color/types';
import type { SurfaceFactory } from '../render/types';

/** Returns a factory of GPU surfaces for the calling thread, tagged `colorSpace`. */
export function createSurfaceFactory(colorSpace: ColorSpace): SurfaceFactory {
  'worklet';
  return (width, height) => {
    const surface = Skia.Surface.MakeOffscreen(width, height, {
      colorSpace: colorSpace === 'p3' ? 'display-p3' : 'srgb',
    });
    if (!surface) {
      throw new RangeError(`Surface allocation failed for ${width}x${height}`);
    }
    return surface;
  };
}
