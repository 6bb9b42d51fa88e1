import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addVersion2Defaults } from '../document/expectations';
import projectV1 from '../document/fixtures/project-v1.json';
import { createFlatProject } from '../support/projects';
import { getButton, openApp, readStoredProjects } from './support/app';
import {
  restoreOriginFiles,
  stallDuringCommit,
} from './support/browserStorage';
import { leaveEditor, openEditor, readCanvasPixels } from './support/editor';
import { expect, test } from './support/fixtures';
import { createNamedProjects, getCard, openGallery } from './support/gallery';

test('closing the tab in the middle of a commit keeps the previous save', async ({
  page,
  context,
}) => {
  const [project] = createNamedProjects(['Dusk']);
  await openGallery(page, [project]);
  await getCard(page, 'Dusk').locator('img').waitFor({ state: 'attached' });
  const savedProjects = await readStoredProjects(page);

  await stallDuringCommit(page, { ...project, name: 'x'.repeat(30_000) });
  await page.close();
  const nextPage = await context.newPage();
  await openApp(nextPage);

  expect(await readStoredProjects(nextPage)).toEqual(savedProjects);
});

test('a library that release 1.0 left in the middle of a commit opens', async ({
  page,
}) => {
  await restoreOriginFiles(
    page,
    readFileSync(
      path.join(__dirname, '../storage/fixtures/interrupted-commit-v1.zip'),
    ),
  );

  await openApp(page);

  const [project] = await readStoredProjects(page);
  expect({ ...project, thumbnailPath: null }).toEqual(
    addVersion2Defaults(projectV1),
  );
});

test('a second tab says that the app is open, and starts it when the first closes', async ({
  page,
  context,
}) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  const secondPage = await context.newPage();

  await secondPage.goto(page.url());
  await expect(secondPage.getByRole('heading')).toHaveText(
    'Huefold is already open',
  );
  expect(await secondPage.evaluate(() => 'services' in window)).toBe(false);
  await page.close();

  await expect(getCard(secondPage, 'Dusk')).toBeVisible();
});

test('the Editor draws again after a lost WebGL context and a resize, and can be left', async ({
  page,
}) => {
  await openEditor(page, createFlatProject('#FF0000'));
  const readCenterRed = async () =>
    (await readCanvasPixels(page)).getPixel({ x: 0.5, y: 0.5 })[0];
  await expect.poll(readCenterRed).toBeGreaterThan(250);

  await page.locator('canvas').evaluate(
    canvas =>
      new Promise(resolve => {
        canvas.addEventListener('webglcontextlost', () => resolve());
        canvas
          .getContext('webgl2')
          .getExtension('WEBGL_lose_context')
          .loseContext();
      }),
  );
  await expect.poll(readCenterRed).toBeGreaterThan(250);
  await page.setViewportSize({ width: 360, height: 700 });
  await leaveEditor(page);

  await expect(getButton(page, 'Open file')).toBeVisible();
});
