import fc from 'fast-check';
import { AREA_SHAPES } from '../../../src/effects/layerArea';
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

const fractionArbitrary = fc.nat(10).map(step => step / 10);

export const areaArbitrary = fc.record({
  shape: fc.constantFrom(...AREA_SHAPES),
  center: fc.record({ x: fractionArbitrary, y: fractionArbitrary }),
  angle: fc.nat(23).map(step => step * 15),
  size: fc.constantFrom(0.05, 0.3, 0.6),
  feather: fc.constantFrom(0, 0.05, 1),
  inverted: fc.boolean(),
});

/** Generates a layer spec of any registered effect, with any valid parameters. */
export const layerArbitrary = fc.oneof(
  ...EFFECT_TYPES.map(type =>
    fc.record({
      type: fc.constant(type),
      opacity: fc.constantFrom(1, 0.5),
      area: fc.oneof(fc.constant(undefined), areaArbitrary),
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
