import { version } from '../../package.json';
import { getButton, openApp, selectOption, selectTab } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await selectTab(page, 'Settings');
});

test('the Export sheet starts from the defaults, after a reload too', async ({
  page,
}) => {
  await selectOption(page, 'WebP');
  await selectOption(page, '1080');
  await page.reload();

  await getButton(page, 'Blank').tap();
  await getButton(page, 'Export').tap();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio', { name: 'WebP' })).toBeChecked();
  await expect(sheet.getByRole('radio', { name: /^1080/ })).toBeChecked();
});

test('an MP4 default is capped at 3840', async ({ page }) => {
  await selectOption(page, '7680');
  await selectOption(page, 'MP4 loop');

  await expect(page.getByRole('radio', { name: '3840' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '7680' })).toBeHidden();
});

test('feedback plays only while Haptics is on', async ({ page }) => {
  await page.evaluate(() => {
    window.feedbackCount = 0;
    window.services.haptics.playFeedback = () => window.feedbackCount++;
  });
  const toggle = page.getByRole('switch', { name: 'Haptics' });

  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  expect(await page.evaluate('window.feedbackCount')).toBe(0);

  await toggle.tap();
  await expect(toggle).toBeChecked();
  expect(await page.evaluate('window.feedbackCount')).toBe(1);
});

test('About gives the version and the no-data note', async ({ page }) => {
  await getButton(page, 'About').tap();

  await expect(
    page.getByText(`Version ${version}`, { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Huefold collects no data')).toBeVisible();
});

test('About opens the full text of a licence', async ({ page }) => {
  await getButton(page, 'About').tap();
  await getButton(page, 'Inter, OFL-1.1').tap();

  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
