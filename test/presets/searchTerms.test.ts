import { getPresets } from '../../src/presets/catalog';
import { searchPresets } from '../../src/presets/search';
import { createLayers, createPoints } from '../support/projects';
import { createPreset, getNames } from './samplePresets';

const NAVY = '#0A2540';

const PRESETS = [
  createPreset('Sea Glass', {
    aspectRatio: '9:16',
    hexColors: ['#A9D3F5', '#BDF2DC'],
    tags: ['silk', 'waves'],
    effects: createLayers([{ type: 'glass', params: { style: 2 } }]),
  }),
  createPreset('Harbour', {
    aspectRatio: '1:1',
    hexColors: [NAVY],
    tags: ['calm', 'minimal', 'glow', 'northern lights'],
    effects: createLayers([{ type: 'grain' }]),
  }),
  createPreset('Flag', {
    aspectRatio: '16:9',
    hexColors: ['#1F4FFF', '#FFB3CF'],
    effects: createLayers([{ type: 'grain', params: { style: 2 } }]),
  }),
  createPreset('Slate Roof', {
    aspectRatio: '21:9',
    hexColors: ['#444444', '#BBBBBB'],
    effects: createLayers([{ type: 'grain', visible: false }]),
  }),
];

test.each([
  ['seaglass', ['Sea Glass']],
  ['sea-gl', ['Sea Glass']],
  ['wallpaper', ['Sea Glass']],
  ['wallpapers for my iPhone', ['Sea Glass']],
  ['lock screen', ['Sea Glass']],
  ['desktop wallpaper', ['Flag', 'Slate Roof']],
  ['slide', ['Flag', 'Harbour']],
  ['presentation background', ['Flag', 'Harbour']],
  ['presentations', ['Flag', 'Harbour']],
  ['hero', ['Flag', 'Harbour', 'Slate Roof']],
  ['16:9', ['Flag']],
  ['calm', ['Harbour']],
  ['minimalist', ['Harbour']],
  ['glowing', ['Harbour']],
  ['silky', ['Sea Glass']],
  ['wavy', ['Sea Glass']],
  ['pastel', ['Sea Glass']],
  ['light', ['Sea Glass']],
  ['dark', ['Harbour']],
  ['black and white', ['Slate Roof']],
  ['grainy', ['Flag', 'Harbour']],
  ['halftone', ['Flag']],
  ['frosted glass', ['Sea Glass']],
  ['blue gradient', ['Flag', 'Harbour', 'Sea Glass']],
  ['navy', ['Harbour']],
  ['navy blue', ['Harbour']],
  ['light blue', ['Sea Glass']],
  ['light pink', ['Flag']],
  ['#0A2540', ['Harbour']],
  ['burgundy', []],
  ['constructor', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(getNames(searchPresets(PRESETS, query)).sort()).toEqual(expectedNames);
});

test.each([
  'wallpaper',
  'lock screen',
  'light blue',
  'navy slide',
  'minimalist',
  'glowing',
  'blue background',
])('every prefix of "%s" has a result', query => {
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(
    prefixes.filter(prefix => searchPresets(PRESETS, prefix).length === 0),
  ).toEqual([]);
});

test('a colour ranks designs by how much of them it covers', () => {
  const presets = [
    createPreset('Half', { hexColors: [NAVY, '#FFFFFF'] }),
    createPreset('Whole', { hexColors: [NAVY] }),
  ];
  expect(getNames(searchPresets(presets, 'navy'))).toEqual(['Whole', 'Half']);
});

test('a colour in one corner does not match', () => {
  const preset = createPreset('Corner', {
    hexColors: [NAVY, '#FFFFFF'],
    points: createPoints([
      [0, 0, NAVY],
      [0.3, 0.3, '#FFFFFF'],
      [1, 0, '#FFFFFF'],
      [0, 1, '#FFFFFF'],
    ]),
  });
  expect(searchPresets([preset], 'navy')).toEqual([]);
});

describe('in the catalogue', () => {
  test.each([
    'wallpaper',
    'slide',
    'hero',
    'calm',
    'minimal',
    'pastel',
    'silk',
    'aura',
    'grain',
    'glow',
    'light blue',
    'seaglass',
    'navy',
  ])('"%s" finds some presets, and fewer than half', query => {
    const matchCount = searchPresets(getPresets(), query).length;
    expect(matchCount).toBeGreaterThan(0);
    expect(matchCount).toBeLessThan(getPresets().length / 2);
  });

  test('each preset is the first result for its name', () => {
    const firstResults = getPresets().map(
      ({ name }) => searchPresets(getPresets(), name)[0],
    );
    expect(getNames(firstResults)).toEqual(getNames(getPresets()));
  });
});
