import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import { compileShader } from '../shader/compileShader';
import { buildDrawShader, getShaderKey } from './drawShader';
import type { ShaderLayout } from './shaderLayout';

/** More than the deepest stack of layers uses in one frame. */
const MAX_PROGRAM_COUNT = 128;

/** Compiled shaders, least recently used first. */
export type ProgramCache = Map<string, SkRuntimeEffect>;

export function getProgram(
  cache: ProgramCache,
  layout: ShaderLayout,
): SkRuntimeEffect {
  'worklet';
  const key = getShaderKey(layout);
  const program = cache.get(key) ?? compileShader(buildDrawShader(layout));
  cache.delete(key);
  cache.set(key, program);
  if (cache.size > MAX_PROGRAM_COUNT) {
    const [oldestKey = ''] = cache.keys();
    cache.get(oldestKey)?.dispose();
    cache.delete(oldestKey);
  }
  return program;
}

export function disposePrograms(cache: ProgramCache): void {
  'worklet';
  cache.forEach(program => program.dispose());
  cache.clear();
}
