import { converter } from 'culori';
import { parseHexColor } from '../../src/color/hex';
import { createFlatProject } from '../support/projects';
import { renderDesign } from './support/cpuRenderer';
import { createRamp, createVividGrid } from './support/designs';
import {
  compareImages,
  createFlatImage,
  getChannel,
  getPixel,
} from './support/pixels';

const TRANSPARENT_FILL = { backgroundColor: parseHexColor('#FFFFFF00') };

function getMaxError(image, expectedPixel) {
  return compareImages(image, createFlatImage(image, expectedPixel)).max;
}

describe('colour spaces', () => {
  it.each([
    ['p3', 'p3', [255, 0, 0, 255]],
    ['srgb', 'p3', [234, 51, 35, 255]],
    ['srgb', 'srgb', [255, 0, 0, 255]],
    ['p3', 'srgb', [255, 0, 0, 255]],
  ])('flat %s red is drawn in %s as %j', (space, colorSpace, expected) => {
    const image = renderDesign(
      createFlatProject(parseHexColor('#FF0000', space)),
      { colorSpace },
    );
    expect(getMaxError(image, expected)).toBeLessThanOrEqual(1);
  });

  it('an sRGB design is the same picture in P3', () => {
    const design = createVividGrid(3);
    const expected = renderDesign(design);
    for (let offset = 0; offset < expected.pixels.length; offset += 4) {
      const [r, g, b] = Array.from(
        expected.pixels.subarray(offset, offset + 3),
        level => level / 255,
      );
      const p3 = converter('p3')({ mode: 'rgb', r, g, b });
      expected.pixels.set(
        [p3.r, p3.g, p3.b].map(value => Math.round(value * 255)),
        offset,
      );
    }
    const image = renderDesign(design, { colorSpace: 'p3' });
    expect(compareImages(image, expected).max).toBeLessThanOrEqual(2);
  });
});

describe('translucency', () => {
  it('translucent points show the fill', () => {
    const design = createFlatProject('#FF000080', {
      backgroundColor: parseHexColor('#0000FF'),
    });
    expect(
      getMaxError(renderDesign(design), [128, 0, 127, 255]),
    ).toBeLessThanOrEqual(1);
  });

  it('a translucent fill gives real alpha', () => {
    const design = createFlatProject('#FF000080', TRANSPARENT_FILL);
    expect(
      getMaxError(renderDesign(design), [255, 0, 0, 128]),
    ).toBeLessThanOrEqual(1);
  });

  it('flattenAlpha treats the fill as opaque', () => {
    const image = renderDesign(
      createFlatProject('#FF000080', TRANSPARENT_FILL),
      { flattenAlpha: true },
    );
    expect(getMaxError(image, [255, 127, 127, 255])).toBeLessThanOrEqual(1);
  });

  it('alpha runs from opaque to clear between such points', () => {
    const alphas = getChannel(
      renderDesign(createRamp('#FF0000', '#00FF0000', TRANSPARENT_FILL)),
      3,
    );
    expect([Math.min(...alphas), Math.max(...alphas)]).toEqual([0, 255]);
  });

  it('an invisible point does not tint its neighbours', () => {
    const image = renderDesign(
      createRamp('#FF0000', '#00FF0000', TRANSPARENT_FILL),
    );
    expect(getPixel(image, 24, 24).slice(0, 3)).toEqual([255, 0, 0]);
  });
});
