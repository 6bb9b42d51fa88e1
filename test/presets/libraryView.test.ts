import { setMaxListeners } from 'node:events';
import { parseHexColor } from '../../src/color/hex';
import { formatViewColor } from '../../src/color/viewColor';
import { recolorDesign } from '../../src/edits/recolor/recolorDesign';
import { createGridItems } from '../../src/presets/gridItems';
import {
  applyLibraryView,
  DEFAULT_LIBRARY_VIEW,
} from '../../src/presets/libraryView';
import { createPlaceholderGradient } from '../../src/presets/placeholderGradient';
import {
  createPresetThumbnail,
  selectShortEdge,
} from '../../src/presets/presetThumbnail';
import { selectSections } from '../../src/presets/sections';
import { createThumbnailCache } from '../../src/storage/thumbnails/thumbnailCache';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createPreset } from './samplePresets';

// Counts the calls of the real function.
jest.mock('../../src/edits/recolor/recolorDesign', () => ({
  recolorDesign: jest.fn(
    jest.requireActual('../../src/edits/recolor/recolorDesign').recolorDesign,
  ),
}));

const PRESET = createPreset('Dusk', {
  aspectRatio: '16:9',
  hexColors: ['#301050', '#301050', '#FF9060', '#FF9060'],
});
const COLORS = ['#0A2540', '#00D4FF'].map(hex => parseHexColor(hex));
const VIEW = { aspectRatio: '9:16', colors: COLORS };

const getPath = (view, shortEdge = 576) =>
  createPresetThumbnail(PRESET, view, shortEdge).path;

beforeEach(() => recolorDesign.mockClear());

test('the default view leaves a preset as designed', () => {
  expect(applyLibraryView(PRESET, DEFAULT_LIBRARY_VIEW)).toEqual(PRESET);
});

test("a view sets the canvas and palette, and keeps the composition's aspect", () => {
  expect(applyLibraryView(PRESET, VIEW).projectTemplate).toMatchObject({
    aspectRatio: '9:16',
    palette: COLORS,
    frame: { aspect: 16 / 9 },
  });
});

test("a placeholder has the view's colours and none of the preset's", () => {
  const { colors } = createPlaceholderGradient(PRESET.projectTemplate, COLORS);
  expect(new Set(colors)).toEqual(new Set(COLORS.map(formatViewColor)));
});

test('each shape, palette and size has its own file', () => {
  const paths = [
    getPath(VIEW),
    getPath({ ...VIEW, aspectRatio: '1:1' }),
    getPath({ ...VIEW, colors: null }),
    getPath({ ...VIEW, colors: [COLORS[0], { ...COLORS[1], space: 'p3' }] }),
    getPath(VIEW, 384),
  ];
  expect(new Set(paths).size).toBe(paths.length);
});

test("a view in the preset's own shape reuses its file", () => {
  expect(getPath({ aspectRatio: '16:9', colors: null })).toBe(
    getPath(DEFAULT_LIBRARY_VIEW),
  );
});

test.each([
  [350, 384],
  [612, 576],
  [724, 768],
  [2000, 1080],
])('a picture of %i px is rendered at %i px', (displayedEdge, expectedEdge) => {
  expect(selectShortEdge(displayedEdge)).toBe(expectedEdge);
});

describe('at ten times the catalogue', () => {
  const presets = Array.from({ length: 960 }, (_, index) => ({
    ...PRESET,
    id: `preset-${index}`,
  }));

  function createFixture(files = createMemoryFileStore()) {
    const renderImage = jest.fn(async () => Uint8Array.of(1));
    const cache = createThumbnailCache({ files, renderer: { renderImage } });
    const loadUris = (options?) =>
      Promise.allSettled(
        presets.map(preset =>
          cache.loadUri(createPresetThumbnail(preset, VIEW, 576), options),
        ),
      );
    return { files, renderImage, loadUris };
  }

  test('laying out the library reads no template', () => {
    const readTemplate = jest.fn();
    const lazyPresets = presets.map(preset =>
      Object.defineProperty({ ...preset }, 'projectTemplate', {
        get: readTemplate,
      }),
    );
    createGridItems(
      selectSections(lazyPresets, {
        filter: 'All',
        query: '',
        favoriteIds: [],
      }),
      null,
      { width: 362, gap: 12, targetShortEdge: 175, maxHeight: 506 },
    );
    expect(readTemplate).not.toHaveBeenCalled();
  });

  test('a card that leaves before its render is not recoloured', async () => {
    const { loadUris, renderImage } = createFixture();
    const controller = new AbortController();
    setMaxListeners(presets.length, controller.signal);
    renderImage.mockImplementationOnce(async () => {
      controller.abort();
      return Uint8Array.of(1);
    });
    await loadUris({ signal: controller.signal });
    await new Promise(setImmediate);
    expect(recolorDesign).toHaveBeenCalledTimes(1);
  });

  test('a second visit recolours and renders nothing', async () => {
    const firstVisit = createFixture();
    await firstVisit.loadUris();
    recolorDesign.mockClear();
    const secondVisit = createFixture(firstVisit.files);
    await secondVisit.loadUris();

    expect(recolorDesign).not.toHaveBeenCalled();
    expect(secondVisit.renderImage).not.toHaveBeenCalled();
  });
});
