import sharp from 'sharp';
import { getPresetCard } from '../../dev/automation/presetLibrary';
import { getPresets } from '../../src/presets/catalog';
import { getButton, openApp } from './support/app';
import { waitForExportResult } from './support/exportedFiles';
import { expect, test } from './support/fixtures';

test('a preset reaches Photos in five taps from a fresh install', async ({
  page,
}) => {
  const [{ name }] = getPresets();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);

  await getButton(page, 'Preset').tap();
  await getPresetCard(page, name).tap();
  await getButton(page, 'Export').tap();
  await getButton(page, 'Render').tap();
  await waitForExportResult(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to Photos').tap(),
  ]);

  const { width, height } = await sharp(await download.path()).metadata();
  expect(Math.max(width, height)).toBe(2160);
  expect(download.suggestedFilename()).toBe(`${name}-${width}x${height}.png`);
});
