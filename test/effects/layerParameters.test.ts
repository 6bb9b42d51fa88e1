import {
  getLayerParameters,
  summarizeLayer,
} from '../../src/screens/editor/effects/layerParameters';
import { createArea } from '../render/support/areas';
import { createLayers } from '../support/projects';

test('a parameter is listed only in the modes that use it', () => {
  const layers = createLayers([
    { type: 'blur', params: { style: 0 } },
    { type: 'blur', params: { style: 1 } },
  ]);
  expect(
    layers.map(layer => getLayerParameters(layer).map(({ key }) => key)),
  ).toEqual([
    ['style', 'amount'],
    ['style', 'amount', 'angle'],
  ]);
});

test('an area replaces the Size and Softness of a Vignette', () => {
  const [layer] = createLayers([
    { type: 'vignette', area: createArea('band') },
  ]);
  expect(getLayerParameters(layer).map(({ key }) => key)).toEqual([
    'tone',
    'amount',
  ]);
});

test.each([
  ['Film · Amount 20%', { type: 'grain', params: { amount: 0.2 } }],
  ['Rippled · Size 30%', { type: 'glass', params: { style: 1, size: 0.3 } }],
  ['Fluted · Opacity 40%', { type: 'glass', opacity: 0.4 }],
  ['Fluted · Half', { type: 'glass', area: createArea('half') }],
  ['Hidden', { type: 'glass', visible: false }],
])('a layer is summarised as "%s"', (expected, spec) => {
  expect(summarizeLayer(createLayers([spec])[0])).toBe(expected);
});
