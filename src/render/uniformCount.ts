import type { Uniform } from '@shopify/react-native-skia';
import type { LayerPass } from './layerBlend';

function countVectors(uniform: Uniform): number {
  'worklet';
  if (typeof uniform === 'number' || !('length' in uniform)) {
    return 1;
  }
  const isFlat = typeof uniform[0] === 'number';
  return isFlat ? Math.ceil(uniform.length / 4) : uniform.length;
}

export function countUniformVectors({ uniforms, blend }: LayerPass): number {
  'worklet';
  return Object.values(
    blend ? { ...uniforms, ...blend.uniforms } : uniforms,
  ).reduce<number>((count, uniform) => count + countVectors(uniform), 0);
}
