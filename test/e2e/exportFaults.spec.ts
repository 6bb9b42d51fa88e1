import { createProject } from '../support/projects';
import { getButton, readStoredProjects, setAppVisibility } from './support/app';
import { openEditor } from './support/editor';
import {
  holdNextVideo,
  listStoredExports,
  openExportSheet,
  probeVideo,
  saveExportResult,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const MOTION = {
  enabled: true,
  intensity: 50,
  durationSec: 2,
  style: 'drift',
  seed: 1,
};
const VIDEO_CHOICES = { format: 'mp4', size: { width: 320, height: 180 } };

test.beforeEach(({ page }) =>
  openEditor(page, createProject({ motion: MOTION })),
);

async function startBlockedVideo(page) {
  await holdNextVideo(page, 10);
  const sheet = await openExportSheet(page, VIDEO_CHOICES);
  await getButton(sheet, 'Render').tap();
  await page.waitForFunction(() => window.resumeVideo);
  expect(await listStoredExports(page)).toContain(
    'exports/Untitled-320x180.mp4',
  );
  return sheet;
}

test('Cancel deletes the partial video', async ({ page }) => {
  const sheet = await startBlockedVideo(page);

  await getButton(sheet, 'Cancel').tap();

  await expect(sheet.getByText('Export cancelled')).toBeVisible();
  await expect.poll(() => listStoredExports(page)).toEqual([]);
});

test('a video rendered after a cancelled one is complete', async ({ page }) => {
  const sheet = await startBlockedVideo(page);
  await getButton(sheet, 'Cancel').tap();

  await getButton(sheet, 'Render').tap();

  expect(probeVideo((await saveExportResult(page)).path).nb_frames).toBe('60');
});

test('closing during an export asks first, then leaves no file', async ({
  page,
}) => {
  const sheet = await startBlockedVideo(page);

  await getButton(sheet, 'Close').tap();
  await getButton(sheet, 'Stop and close').tap();

  await expect(sheet).toBeHidden();
  await expect.poll(() => listStoredExports(page)).toEqual([]);
});

test('an export finishes after Keep rendering', async ({ page }) => {
  const sheet = await startBlockedVideo(page);

  await getButton(sheet, 'Close').tap();
  await getButton(sheet, 'Keep rendering').tap();
  await page.evaluate(() => window.resumeVideo());

  expect(probeVideo((await saveExportResult(page)).path).nb_frames).toBe('60');
});

test('a video pauses in the background and finishes on return', async ({
  page,
}) => {
  const sheet = await startBlockedVideo(page);

  await setAppVisibility(page, 'hidden');
  await page.evaluate(() => window.resumeVideo());
  await expect(sheet.getByText('Paused')).toBeVisible();
  await setAppVisibility(page, 'visible');

  expect(probeVideo((await saveExportResult(page)).path).nb_frames).toBe('60');
});

test('a reload during an export reports it, removes the partial file and keeps the design', async ({
  page,
}) => {
  await startBlockedVideo(page);

  await page.reload();

  await expect(page.getByRole('alertdialog')).toContainText(
    'Export interrupted',
  );
  await expect.poll(() => listStoredExports(page)).toEqual([]);
  expect(await readStoredProjects(page)).toMatchObject([{ motion: MOTION }]);
});

test('running out of memory shows the message, and Retry succeeds', async ({
  page,
}) => {
  const sheet = await openExportSheet(page, { size: 1080 });
  await sheet.locator('img').waitFor({ state: 'attached' });
  const renderWorker = page
    .workers()
    .find(worker => worker.url().startsWith('blob:'));
  await renderWorker.evaluate(() => {
    globalThis.CanvasKit.MakeRenderTarget = () => null;
  });

  await getButton(sheet, 'Render').tap();
  await expect(
    sheet.getByText('Not enough memory—try a lower resolution'),
  ).toBeVisible();
  await getButton(sheet, 'Retry').tap();

  expect((await saveExportResult(page)).fileName).toMatch(
    /^Untitled-\d+x1080\.png$/,
  );
});

for (const choices of [{ format: 'png', size: 1080 }, VIDEO_CHOICES]) {
  test(`a full disk during ${choices.format} export says so and leaves no file`, async ({
    page,
    baseURL,
  }) => {
    const sheet = await openExportSheet(page, choices);
    const client = await page.context().newCDPSession(page);
    const { usage } = await client.send('Storage.getUsageAndQuota', {
      origin: baseURL,
    });
    await client.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize: usage + 5000,
    });

    await getButton(sheet, 'Render').tap();

    await expect(sheet.getByText('Not enough storage')).toBeVisible();
    await expect.poll(() => listStoredExports(page)).toEqual([]);
  });
}
