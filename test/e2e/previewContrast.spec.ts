import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { projectSchema } from '../../src/document/schema';
import { getWorstContrast } from '../../src/legibility/contrast';
import { createRing } from '../support/folds';
import {
  createFlatProject,
  createLayers,
  createProject,
} from '../support/projects';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

const KOI_PATH = path.join(__dirname, '../legibility/fixtures/koi.json');
const SLIDE = {
  artworkSize: { width: 3840, height: 2160 },
  textRect: { x: 300, y: 540, width: 1560, height: 1080 },
};
const THIN_EDGE_DESIGNS = {
  'the highlights of crossed Glass': v.parse(
    projectSchema,
    JSON.parse(readFileSync(KOI_PATH, 'utf8')),
  ),
  "a ring's lit rim": createFlatProject('#101040', {
    aspectRatio: '16:9',
    folds: [createRing([0.6, 0.5], 0.4, { light: 0.4 })],
  }),
  'the dots of Halftone': createProject({
    effects: createLayers([
      { type: 'grain', params: { style: 2, amount: 1, size: 1 } },
    ]),
  }),
};

for (const [name, design] of Object.entries(THIN_EDGE_DESIGNS)) {
  test(`the worst contrast includes ${name}, within 10% of a 4K slide`, async ({
    render,
    measureContrast,
  }) => {
    const { pixels } = await render(design, {
      size: SLIDE.artworkSize,
      region: SLIDE.textRect,
    });
    const expected = getWorstContrast(pixels);
    const { white, black } = await measureContrast(design, SLIDE);
    expect(Math.abs(white / expected.white - 1)).toBeLessThan(0.1);
    expect(Math.abs(black / expected.black - 1)).toBeLessThan(0.1);
  });
}

test('specks of film grain do not lower the contrast', async ({
  measureContrast,
}) => {
  const design = createFlatProject('#606060');
  const effects = createLayers([{ type: 'grain' }]);
  expect(await measureContrast({ ...design, effects }, SLIDE)).toEqual(
    await measureContrast(design, SLIDE),
  );
});
