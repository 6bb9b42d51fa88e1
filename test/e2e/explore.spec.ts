import sharp from 'sharp';
import {
  getButton,
  readStoredProjects,
  selectOption,
  selectTab,
} from './support/app';
import { openBlankEditor, readSavedProject } from './support/editor';
import { expect, test } from './support/fixtures';

/** Waits for nine different images that are not in `previousUris`, and returns their data URIs. */
async function readCandidateUris(page, previousUris = []) {
  const readNewUris = async () => {
    const uris = await page
      .getByRole('button', { name: /^Candidate/ })
      .locator('img')
      .evaluateAll(images => images.map(image => image.src));
    return [...new Set(uris)].filter(uri => !previousUris.includes(uri));
  };
  await expect.poll(async () => (await readNewUris()).length).toBe(9);
  return readNewUris();
}

test.beforeEach(async ({ page }) => {
  await openBlankEditor(page);
  await selectTab(page, 'Colours');
});

test('More and each kind draw nine new candidates, and change nothing', async ({
  page,
}) => {
  await getButton(page, 'Explore').tap();
  let uris = await readCandidateUris(page);
  await getButton(page, 'More').tap();
  uris = await readCandidateUris(page, uris);
  for (const kind of ['Layouts', 'Remixes', 'Palettes']) {
    await selectOption(page, kind);
    uris = await readCandidateUris(page, uris);
  }
  await getButton(page, 'Close').tap();

  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tap applies the pictured candidate as one undo step', async ({
  page,
}) => {
  await getButton(page, 'Explore').tap();
  const variationUris = await readCandidateUris(page);
  await selectOption(page, 'Remixes');
  const uris = await readCandidateUris(page, variationUris);
  await getButton(page, 'Candidate 5').tap();

  const { data, info } = await sharp(
    Buffer.from(uris[4].split(',')[1], 'base64'),
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (const { x, y, color } of (await readSavedProject(page)).points) {
    const pixelIndex =
      Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
    const green = data[pixelIndex * info.channels + 1];
    expect(Math.abs(green - color.g * 255)).toBeLessThan(12);
  }
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a locked swatch holds in a new palette', async ({ page }) => {
  await page.getByRole('switch', { name: 'Lock swatch 2' }).tap();
  const before = await readSavedProject(page);
  await getButton(page, 'Explore').tap();
  await selectOption(page, 'Palettes');
  await getButton(page, 'Candidate 9').tap();

  const { palette } = await readSavedProject(page);
  expect(palette[1]).toEqual({ ...before.palette[1], locked: true });
  expect(palette[0]).not.toEqual(before.palette[0]);
});

test('no tile keeps its old picture while the next candidates render', async ({
  page,
}) => {
  await getButton(page, 'Explore').tap();
  await readCandidateUris(page);
  await page.evaluate(() => {
    window.services.renderer.renderImage = () => new Promise(() => {});
  });

  await getButton(page, 'More').tap();

  await expect(page.getByRole('dialog').locator('img')).toHaveCount(0);
});

test('kept candidates become new designs, and the open one is unchanged', async ({
  page,
}) => {
  const original = await readSavedProject(page);
  await getButton(page, 'Explore').tap();
  await selectOption(page, 'Layouts');

  await getButton(page, 'Keep candidate 1 as a new design').tap();
  await getButton(page, 'Keep candidate 5 as a new design').tap();
  await getButton(page, 'Kept candidate 5 as a new design').tap();

  const projects = await readStoredProjects(page);
  expect(projects.map(({ name }) => name).sort()).toEqual([
    'Untitled',
    'Untitled copy',
    'Untitled copy 2',
  ]);
  expect(new Set(projects.map(({ frame }) => JSON.stringify(frame))).size).toBe(
    3,
  );
  expect(projects.find(({ id }) => id === original.id).frame).toEqual(
    original.frame,
  );
});

test('landscape candidates take half the width of a phone', async ({
  page,
}) => {
  await selectTab(page, 'Canvas');
  await page.getByRole('radio', { name: '16:9' }).tap();
  await selectTab(page, 'Colours');
  await getButton(page, 'Explore').tap();

  await expect(getButton(page, 'Candidate 10')).toBeInViewport({ ratio: 1 });
  expect(
    (await getButton(page, 'Candidate 10').boundingBox()).width,
  ).toBeGreaterThan(170);
});
