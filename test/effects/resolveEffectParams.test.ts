import { EFFECT_TYPES, EFFECTS } from '../../src/effects/registry';
import { resolveEffectParams } from '../../src/effects/resolveEffectParams';

describe('resolveEffectParams', () => {
  it.each(EFFECT_TYPES)('gives absent %s parameters their defaults', type => {
    const defaults = Object.entries(EFFECTS[type].parameters).map(
      ([key, { defaultValue }]) => [key, defaultValue],
    );
    expect(resolveEffectParams({ type, params: {} })).toEqual(
      Object.fromEntries(defaults),
    );
  });

  it('clamps values to their range', () => {
    const params = { size: -3, strength: 1e30, light: 0 };
    expect(resolveEffectParams({ type: 'glass', params })).toMatchObject({
      size: 0,
      strength: 1,
      light: 0,
    });
  });

  it.each([
    [0.8, 1],
    [7, 2],
    [-1, 0],
  ])('turns the choice %d into option %d', (style, expected) => {
    expect(
      resolveEffectParams({ type: 'glass', params: { style } }).style,
    ).toBe(expected);
  });

  it('drops unknown keys', () => {
    expect(
      resolveEffectParams({ type: 'grain', params: { speed: 1 } }),
    ).not.toHaveProperty('speed');
  });
});
