import { getButton, openApp, selectTab } from './support/app';
import { getHandle, readSavedProject, waitForEditor } from './support/editor';
import {
  decodeImage,
  exportFile,
  getExportSheet,
  probeVideo,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import { dragFinger, dragSlider, getCenter } from '../../dev/automation/touch';

const EXPORT_SIZE = { width: 320, height: 240 };

async function exportAndClose(page, format) {
  const file = await exportFile(page, { format, size: EXPORT_SIZE });
  await getButton(getExportSheet(page), 'Close').tap();
  return file.path;
}

test('acceptance 12: creating, editing and exporting work offline', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls = [];
  context.on('request', request => requestUrls.push(request.url()));
  await openApp(page);
  await context.setOffline(true);

  await getButton(page, 'Blank').tap();
  await waitForEditor(page);
  const start = await getCenter(getHandle(page, 5));
  await dragFinger(page, start, { x: start.x + 40, y: start.y + 40 });
  await selectTab(page, 'Motion');
  await dragSlider(page, 'Loop', 0);

  expect((await readSavedProject(page)).motion.durationSec).toBe(2);
  expect(await decodeImage(await exportAndClose(page, 'png'))).toMatchObject(
    EXPORT_SIZE,
  );
  expect(await decodeImage(await exportAndClose(page, 'webp'))).toMatchObject(
    EXPORT_SIZE,
  );
  expect(probeVideo(await exportAndClose(page, 'mp4'))).toMatchObject(
    EXPORT_SIZE,
  );
  const networkOrigins = requestUrls
    .filter(url => !url.startsWith('data:'))
    .map(url => new URL(url).origin);
  expect([...new Set(networkOrigins)]).toEqual([baseURL]);
});
