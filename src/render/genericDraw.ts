import type { Draw } from './planDraws';

export function isGenericDraw({ passes }: Draw): boolean {
  'worklet';
  return passes.every(pass => pass.isGeneric);
}

/** Removes the pass index and the unread input, which would give each generic draw its own shader. */
export function normalizeGenericDraw(draw: Draw): Draw {
  'worklet';
  return {
    ...draw,
    outputIndex: 0,
    passes: draw.passes.map(pass => ({ ...pass, index: 0 })),
    inputs: [],
  };
}
