import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import { compileShader } from '../shader/compileShader';

/** More than the deepest stack of layers uses in one frame. */
const MAX_PROGRAM_COUNT = 128;

/** Compiled shaders, least recently used first. */
export type ProgramCache = Map<string, SkRuntimeEffect>;

export function getProgram(
  cache: ProgramCache,
  key: string,
  buildSource: () => string,
): SkRuntimeEffect {
  'worklet';
  const program = cache.get(key) ?? compileShader(buildSource());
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
