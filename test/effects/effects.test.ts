import { parseHexColor } from '../../src/color/hex';
import { EFFECT_TYPES, EFFECTS } from '../../src/effects/registry';
import { renderDesign } from '../render/support/cpuRenderer';
import { createVividGrid, withLayers } from '../render/support/designs';
import { compareImages, getChannel } from '../render/support/pixels';
import { createFlatProject } from '../support/projects';

/** A strip from edge to edge, at a size that resolves grain and ribs. */
const STRIP = {
  size: { width: 400, height: 400 },
  region: { x: 0, y: 100, width: 400, height: 4 },
};

function renderLayers(layers) {
  return renderDesign(withLayers(createVividGrid(3), layers), STRIP);
}

/** Returns values of `parameter` that differ clearly from its default. */
function listOtherValues(parameter) {
  switch (parameter.kind) {
    case 'range': {
      const change = (parameter.max - parameter.min) / 4;
      return [
        parameter.defaultValue - change,
        parameter.defaultValue + change,
      ].filter(value => value >= parameter.min && value <= parameter.max);
    }
    case 'choice':
      return [...parameter.options.keys()].filter(
        value => value !== parameter.defaultValue,
      );
    case 'seed':
      return [parameter.defaultValue + 1];
  }
}

/** Returns the params that select each mode in which `parameter` applies. */
function listModes(parameters, parameter) {
  const choice = Object.entries(parameters).find(
    ([, { kind }]) => kind === 'choice',
  );
  if (!choice || parameter === choice[1]) {
    return [{}];
  }
  const { key, values } = parameter.appliesWhen ?? {
    key: choice[0],
    values: [...choice[1].options.keys()],
  };
  return values.map(value => ({ [key]: value }));
}

describe.each(EFFECT_TYPES)('%s', type => {
  const { parameters } = EFFECTS[type];

  it('is visible with its defaults', () => {
    expect(
      compareImages(renderLayers([{ type }]), renderLayers([])).mean,
    ).toBeGreaterThan(1);
  });

  it.each(Object.entries(parameters))(
    'parameter %s changes the picture',
    (key, parameter) => {
      for (const mode of listModes(parameters, parameter)) {
        const original = renderLayers([{ type, params: mode }]);
        for (const value of listOtherValues(parameter)) {
          const changed = renderLayers([
            { type, params: { ...mode, [key]: value } },
          ]);
          expect(compareImages(original, changed).max).toBeGreaterThan(3);
        }
      }
    },
  );

  it.each([{ opacity: 0 }, { visible: false }])(
    'changes nothing with %j',
    state => {
      expect(
        compareImages(renderLayers([{ type, ...state }]), renderLayers([])).max,
      ).toBe(0);
    },
  );

  it('at half opacity lies midway between off and on', () => {
    const off = renderLayers([]);
    const on = renderLayers([{ type }]);
    const pixels = off.pixels.map((level, index) =>
      Math.round((level + on.pixels[index]) / 2),
    );
    const half = renderLayers([{ type, opacity: 0.5 }]);
    expect(compareImages(half, { ...off, pixels }).max).toBeLessThanOrEqual(2);
  });

  it.each(['min', 'max'])(
    'keeps a uniform alpha with every slider at its %s',
    bound => {
      const params = Object.fromEntries(
        Object.entries(parameters).map(([key, parameter]) => [
          key,
          parameter[bound] ?? parameter.defaultValue,
        ]),
      );
      const design = createFlatProject('#FF880080', {
        backgroundColor: parseHexColor('#00000000'),
      });
      const alphas = getChannel(
        renderDesign(withLayers(design, [{ type, params }])),
        3,
      );
      expect(new Set(alphas)).toEqual(new Set([128]));
    },
  );
});

describe('layer order', () => {
  const pairs = EFFECT_TYPES.flatMap((first, index) =>
    EFFECT_TYPES.slice(index + 1).map(second => [first, second]),
  );

  it.each(pairs)('matters for %s and %s', (first, second) => {
    const difference = compareImages(
      renderLayers([{ type: first }, { type: second }]),
      renderLayers([{ type: second }, { type: first }]),
    );
    expect(difference.max).toBeGreaterThan(1);
  });
});

describe('a flat colour gets no dark or transparent edge', () => {
  it.each([
    ['blur', { style: 0, amount: 1 }],
    ['blur', { style: 1, amount: 1, angle: 45 }],
    ['glass', { style: 0, strength: 1, size: 1, light: 0 }],
    ['glass', { style: 1, strength: 1, size: 1, light: 0 }],
    ['glass', { style: 2, strength: 1, size: 1, light: 0 }],
    ['warp', { amount: 1, scale: 1, detail: 1 }],
    ['chromatic', { style: 0, amount: 1 }],
    ['chromatic', { style: 1, amount: 1 }],
  ])('under %s with %j', (type, params) => {
    const design = createFlatProject('#FF8800');
    const image = renderDesign(withLayers(design, [{ type, params }]));
    expect(compareImages(image, renderDesign(design)).max).toBe(0);
  });
});
