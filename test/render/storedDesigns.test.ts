import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';
import { projectSchema } from '../../src/document/schema';
import { renderDesign } from './support/cpuRenderer';
import { compareImages } from './support/pixels';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => path.parse(fileName).name);

// A failure means that designs which people have saved would change their look.
it.each(FIXTURE_NAMES)(
  'the stored design %s matches its reference render',
  async name => {
    const basePath = path.join(FIXTURE_DIRECTORY, name);
    const project = v.parse(
      projectSchema,
      JSON.parse(readFileSync(`${basePath}.json`, 'utf8')),
    );
    const { data, info } = await sharp(`${basePath}.png`)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const size = { width: info.width, height: info.height };

    const difference = compareImages(renderDesign(project, { size }), {
      ...size,
      pixels: data,
    });
    // The references come from WebGL, where a rare noise value wraps differently.
    expect(difference.shareWithinOneLevel).toBeGreaterThan(0.99);
    expect(difference.mean).toBeLessThan(0.6);
  },
);
