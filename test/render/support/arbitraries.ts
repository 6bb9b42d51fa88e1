import fc from 'fast-check';
import { EFFECT_TYPES, EFFECTS } from '../../../src/effects/registry';

function createValueArbitrary(parameter) {
  switch (parameter.kind) {
    case 'range':
      return fc
        .nat(10)
        .map(
          step => parameter.min + ((parameter.max - parameter.min) * step) / 10,
        );
    case 'choice':
      return fc.nat(parameter.options.length - 1);
    case 'seed':
      return fc.nat(9999);
  }
}

/** Generates a layer spec of any registered effect, with any valid parameters. */
export const layerArbitrary = fc.oneof(
  ...EFFECT_TYPES.map(type =>
    fc.record({
      type: fc.constant(type),
      opacity: fc.constantFrom(1, 0.5),
      params: fc.record(
        Object.fromEntries(
          Object.entries(EFFECTS[type].parameters).map(([key, parameter]) => [
            key,
            createValueArbitrary(parameter),
          ]),
        ),
      ),
    }),
  ),
);
