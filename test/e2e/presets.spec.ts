import {
  getPresetCard,
  getPresetCards,
  openPreset,
  searchLibrary,
} from '../../dev/automation/presetLibrary';
import { getPresets } from '../../src/presets/catalog';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import {
  getButton,
  openApp,
  readStoredProjects,
  selectOption,
  selectTab,
} from './support/app';
import { getTapPosition, tapTwice } from './support/doubleTap';
import {
  getCanvasPosition,
  getHandle,
  leaveEditor,
  readSavedProject,
  waitForEditor,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { dragFinger, getCenter, startTouch } from '../../dev/automation/touch';

const [PRESET] = getPresets();

function getPositions({ points }) {
  return points.map(({ x, y }) => [x, y]);
}

async function openLibrary(page) {
  await openApp(page);
  await selectTab(page, 'Presets');
}

async function openPreview(page, { name } = PRESET) {
  const card = getPresetCard(page, name);
  await card.tap({ trial: true });
  const touch = await startTouch(page, [await getCenter(card)]);
  const preview = page.getByRole('dialog', { name });
  await preview.waitFor();
  await touch.release();
  return preview;
}

test('the preview of an animated preset plays', async ({ page }) => {
  await openLibrary(page);
  const preset = getPresets().find(
    ({ projectTemplate }) => projectTemplate.motion.enabled,
  );
  await searchLibrary(page, preset.name);
  const canvas = (await openPreview(page, preset)).locator('canvas');
  await expect(getButton(page, 'Pause')).toBeVisible();
  const firstFrame = await canvas.screenshot();
  await expect
    .poll(async () => firstFrame.equals(await canvas.screenshot()))
    .toBe(false);
});

test.describe('with reduced motion', () => {
  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openLibrary(page);
  });

  test('a double tap makes one project from the preset', async ({ page }) => {
    const card = getPresetCard(page, PRESET.name);
    await tapTwice(page, await getTapPosition(card));
    await waitForEditor(page);
    await leaveEditor(page);
    await readSavedProject(page);

    const { aspectRatio, motion, flowSeed } = PRESET.projectTemplate;
    expect(await readStoredProjects(page)).toMatchObject([
      {
        name: PRESET.name,
        sourcePresetId: PRESET.id,
        aspectRatio,
        motion,
        flowSeed,
      },
    ]);
  });

  test('editing a project never changes its preset', async ({ page }) => {
    const expectedPositions = getPositions(PRESET.projectTemplate);
    await openPreset(page, PRESET.name);
    await dragFinger(
      page,
      await getCenter(getHandle(page, 1)),
      await getCanvasPosition(page, { x: 0.9, y: 0.9 }),
    );
    expect(getPositions(await readSavedProject(page))).not.toEqual(
      expectedPositions,
    );

    await leaveEditor(page);
    await openPreset(page, PRESET.name);
    await leaveEditor(page);
    expect(getPositions(await readSavedProject(page))).toEqual(
      expectedPositions,
    );
  });

  test('a long press opens a paused preview and makes no project', async ({
    page,
  }) => {
    const preview = await openPreview(page);
    await expect(getButton(preview, 'Play')).toBeVisible();
    expect(await readStoredProjects(page)).toEqual([]);
  });

  test('Use preset keeps the ratio chosen in the preview', async ({ page }) => {
    const preview = await openPreview(page);
    await selectOption(preview, '3:4');
    await getButton(preview, 'Use preset').tap();
    await waitForEditor(page);
    expect(await readSavedProject(page)).toMatchObject({
      sourcePresetId: PRESET.id,
      aspectRatio: '3:4',
    });
  });

  test("the preview's ratios are full touch targets in small windows", async ({
    page,
  }) => {
    const ratio = (await openPreview(page)).getByRole('radio', {
      name: '1:1',
      exact: true,
    });

    // 498 pt is the height that system bars can leave of 568.
    for (const [width, height] of [
      [320, 568],
      [320, 498],
      [568, 320],
    ]) {
      await page.setViewportSize({ width, height });
      await ratio.tap();
      expect(
        await ratio.evaluate(element => element.offsetWidth),
      ).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    }
  });

  test('Surprise me previews one preset after another from the chosen category', async ({
    page,
  }) => {
    const expectedNames = getPresets()
      .filter(preset => preset.category === 'Soft')
      .map(preset => preset.name);
    const title = page.getByRole('dialog').getByRole('heading');
    await selectOption(page, 'Soft');
    await getButton(page, 'Surprise me').tap();
    const firstName = await title.textContent();
    await getButton(page, 'Another preset').tap();
    await expect(title).not.toHaveText(firstName);
    expect(expectedNames).toEqual(
      expect.arrayContaining([firstName, await title.textContent()]),
    );
  });

  test('a favourite survives a reload', async ({ page }) => {
    await getButton(page, `Add ${PRESET.name} to favourites`).tap();
    await openLibrary(page);
    await selectOption(page, 'Favourites');
    await expect(getPresetCards(page)).toHaveText([new RegExp(PRESET.name)]);
  });

  test('removing the last favourite shows the empty state', async ({
    page,
  }) => {
    await getButton(page, `Add ${PRESET.name} to favourites`).tap();
    await selectOption(page, 'Favourites');
    await getButton(page, `Remove ${PRESET.name} from favourites`).tap();
    await expect(page.getByText('No favourites yet')).toBeVisible();
  });

  test('search shows the presets that match', async ({ page }) => {
    const { name, category } = getPresets().at(-1);
    await searchLibrary(page, `${category} ${name}`);
    await expect(getPresetCard(page, name)).toBeVisible();
    await expect(getPresetCard(page, PRESET.name)).toBeHidden();
  });

  test('a search without results offers the whole library', async ({
    page,
  }) => {
    await selectOption(page, 'Soft');
    await searchLibrary(page, 'zebra');
    await expect(page.getByText('Nothing found in Soft')).toBeVisible();
    await getButton(page, 'Show all presets').tap();
    await expect(getPresetCard(page, PRESET.name)).toBeVisible();
  });
});

test('a favourite that cannot be stored shows a message', async ({ page }) => {
  await openLibrary(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });

  await getButton(page, `Add ${PRESET.name} to favourites`).tap();

  await expect(page.getByText("Can't save this setting")).toBeVisible();
});
