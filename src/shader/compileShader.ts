import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

export function compileShader(source: string): SkRuntimeEffect {
  'worklet';
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`SkSL compilation failed for source:\n${source}`);
  }
  return effect;
}
