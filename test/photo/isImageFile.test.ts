/** @jest-environment node */
import fs from 'node:fs';
import sharp from 'sharp';
import { isImageFile } from '../../src/photo/isImageFile';

function classifyFile(name: string, bytes: Uint8Array) {
  const readFile = async (_file, maxByteCount) =>
    bytes.subarray(0, maxByteCount);
  return isImageFile({ readFile }, { name });
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo shared with no extension is an image',
  async format => {
    const create = { width: 1, height: 1, channels: 3, background: 'red' };
    const bytes = await sharp({ create }).toFormat(format).toBuffer();
    expect(await classifyFile('1000004512', bytes)).toBe(true);
  },
);

test('a damaged file with the extension of an image is an image', async () => {
  expect(await classifyFile('IMG_1.JPG', Uint8Array.of(0))).toBe(true);
});

test('a document shared with no extension is not an image', async () => {
  const bytes = fs.readFileSync(
    require.resolve('../document/fixtures/document-v1.huefold'),
  );
  expect(await classifyFile('attachment', bytes)).toBe(false);
});
