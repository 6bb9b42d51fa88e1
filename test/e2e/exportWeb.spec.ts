import { statSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createProject } from '../support/projects';
import { getButton, selectOption } from './support/app';
import { openEditor } from './support/editor';
import {
  decodeImage,
  decodeVideoFrames,
  getMeanDifference,
  openExportSheet,
  waitForExportResult,
} from './support/exportedFiles';
import { exportInHarness } from './support/exportHarness';
import { expect, test } from './support/fixtures';

const PROJECT = createProject({
  name: '"><script>alert(1)</script> & co',
  motion: {
    enabled: true,
    intensity: 60,
    durationSec: 2,
    style: 'drift',
    seed: 1,
    colorShift: 0,
  },
});

test('a 10 s Full HD loop for the web takes under 120 KB a second, and starts on its poster', async ({
  page,
}) => {
  const motion = { ...PROJECT.motion, intensity: 100, durationSec: 10 };
  const project = { ...PROJECT, motion };
  const { path, posterPath } = await exportInHarness(page, project, {
    frameCount: 60,
    format: 'mp4',
    size: { width: 1920, height: 1080 },
    isForWeb: true,
  });

  expect(statSync(path).size).toBeLessThanOrEqual(2 * 120_000);
  const poster = await decodeImage(posterPath);
  const [first, later] = decodeVideoFrames(path, [0, 10]).map(frame =>
    getMeanDifference(frame.pixels, poster.pixels),
  );
  expect(first).toBeLessThan(Math.min(3, later));
});

test('the copied HTML plays the saved files, and stays still under reduced motion', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const saves = [];
  page.on('download', download =>
    saves.push(
      download.saveAs(test.info().outputPath(download.suggestedFilename())),
    ),
  );
  await openEditor(page, PROJECT);
  const sheet = await openExportSheet(page, {
    format: 'mp4',
    size: { width: 160, height: 90 },
  });
  await selectOption(sheet, 'Small for web');
  await getButton(sheet, 'Render').tap();
  await waitForExportResult(page);
  await getButton(sheet, 'Save to Files').tap();
  await expect.poll(() => saves.length).toBe(2);
  await Promise.all(saves);
  await getButton(sheet, 'Copy HTML').tap();
  await page.getByText('HTML copied').waitFor();
  const pagePath = test.info().outputPath('index.html');
  writeFileSync(
    pagePath,
    await page.evaluate(() => navigator.clipboard.readText()),
  );

  await page.goto(pathToFileURL(pagePath).href);
  const video = page.getByLabel(PROJECT.name, { exact: true });
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(video).toHaveJSProperty('currentSrc', '');
});
