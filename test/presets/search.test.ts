import { pickRandomPreset, searchPresets } from '../../src/presets/search';
import { selectSections } from '../../src/presets/sections';
import { createPreset, getNames } from './samplePresets';

const PRESETS = [
  createPreset('First Frost', { category: 'Soft', hexColors: ['#9CC4FF'] }),
  createPreset('Ember', {
    category: 'Dark',
    hexColors: ['#E02010', '#050505'],
  }),
  createPreset('Blurred Sea', {
    category: 'Dark',
    hexColors: ['#1030C0', '#888888'],
    motion: {
      enabled: true,
      intensity: 50,
      durationSec: 8,
      style: 'drift',
      seed: 1,
    },
  }),
];

describe('searchPresets', () => {
  test.each([
    ['a name', 'ember', ['Ember']],
    ['the start of any word in a name', 'fro', ['First Frost']],
    ['a category', 'dark', ['Ember', 'Blurred Sea']],
    ['a colour family', 'blue', ['First Frost', 'Blurred Sea']],
    ['the British spelling of a colour', 'grey', ['Blurred Sea']],
    ['animation', 'animated', ['Blurred Sea']],
    ['every word of the query', 'blue dark', ['Blurred Sea']],
    ['in any letter case and spacing', '  FIRST   frost ', ['First Frost']],
    ['words joined by "and" or a symbol', 'red and black & dark', ['Ember']],
    ['despite an accent or a full stop', 'Émber. ', ['Ember']],
    ['nothing in the middle of a word', 'red', ['Ember']],
    ['regular expression characters literally', '.*', []],
    ['everything for a blank query', ' ', getNames(PRESETS)],
  ])('matches %s', (_description, query, expectedNames) => {
    expect(getNames(searchPresets(PRESETS, query))).toEqual(expectedNames);
  });
});

describe('selectSections', () => {
  test.each([
    [
      'groups the whole library by category',
      {},
      [
        ['Soft', 'First Frost'],
        ['Dark', 'Ember', 'Blurred Sea'],
      ],
    ],
    ['keeps one category', { filter: 'Soft' }, [['Soft', 'First Frost']]],
    [
      'lists search results together',
      { query: 'blue' },
      [['Results', 'First Frost', 'Blurred Sea']],
    ],
    [
      'searches inside a category',
      { filter: 'Dark', query: 'blue' },
      [['Dark', 'Blurred Sea']],
    ],
    [
      'ignores favourite ids that no preset has',
      { filter: 'Favourites', favoriteIds: ['removed', 'ember'] },
      [['Favourites', 'Ember']],
    ],
    ['returns no section when nothing matches', { query: 'zebra' }, []],
  ])('%s', (_description, options, expectedSections) => {
    const sections = selectSections(PRESETS, {
      filter: 'All',
      query: '',
      favoriteIds: [],
      ...options,
    });
    expect(
      sections.map(({ title, presets }) => [title, ...getNames(presets)]),
    ).toEqual(expectedSections);
  });
});

describe('pickRandomPreset', () => {
  afterEach(() => jest.restoreAllMocks());

  test('reaches every preset except the current one', () => {
    const picks = [0, 0.4, 0.999].map(value => {
      jest.spyOn(Math, 'random').mockReturnValue(value);
      return pickRandomPreset(PRESETS, PRESETS[1]);
    });
    expect(new Set(getNames(picks))).toEqual(
      new Set(['First Frost', 'Blurred Sea']),
    );
  });

  test('returns the current preset when it is the only one', () => {
    expect(pickRandomPreset([PRESETS[0]], PRESETS[0])).toBe(PRESETS[0]);
  });
});
