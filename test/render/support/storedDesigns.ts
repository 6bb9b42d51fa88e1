import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';
import { projectSchema } from '../../../src/document/schema';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

/** Returns paths relative to the fixture directory, without an extension. */
export function listStoredDesigns(subdirectory) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, subdirectory))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.join(subdirectory, path.parse(fileName).name));
}

export function readStoredDesign(name) {
  const text = readFileSync(
    path.join(FIXTURE_DIRECTORY, `${name}.json`),
    'utf8',
  );
  return v.parse(projectSchema, JSON.parse(text));
}

export async function readReferenceRender(name) {
  const { data, info } = await sharp(
    path.join(FIXTURE_DIRECTORY, `${name}.png`),
  )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
