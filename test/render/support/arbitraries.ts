import fc from 'fast-check';
import { AREA_SHAPES } from '../../../src/effects/layerArea';
import { EFFECT_TYPES, EFFECTS } from '../../../src/effects/registry';
import { createCurve, createRing } from '../../support/folds';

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

const foldSettingsArbitrary = fc.record({
  sharpness: fc.constantFrom(1, 0.9, 0.7),
  fade: fc.constantFrom(0, 0.3, 1),
  shadow: fractionArbitrary,
  light: fractionArbitrary,
  flipped: fc.boolean(),
});

/** Generates a curve from the left edge to the right one. */
export const curveArbitrary = fc
  .tuple(
    fc.array(fractionArbitrary, { minLength: 2, maxLength: 5 }),
    foldSettingsArbitrary,
  )
  .map(([heights, settings]) =>
    createCurve(
      heights.map((y, index) => [index / (heights.length - 1), y]),
      settings,
    ),
  );

/** Generates a ring whose top lies on the composition. */
export const ringArbitrary = fc
  .tuple(
    fractionArbitrary,
    fractionArbitrary,
    fc.constantFrom(0.01, 0.05, 0.3, 2),
    foldSettingsArbitrary,
  )
  .map(([x, y, radius, settings]) =>
    createRing([x, y + radius], radius, settings),
  );
