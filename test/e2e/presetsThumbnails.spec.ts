import {
  getPresetCard,
  getPresetCards,
  installRenderCounter,
  readRenderCount,
  selectLibraryPalette,
  selectLibraryShape,
  waitForThumbnails,
} from '../../dev/automation/presetLibrary';
import { getPresets } from '../../src/presets/catalog';
import { openApp, selectTab } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openLibrary(page, prepareServices?) {
  await openApp(page, prepareServices);
  await selectTab(page, 'Presets');
}

/** Records later renders in `window.renderedNames`, and blocks them until `window.resumeRenders()`. */
function blockRenders(page) {
  return page.evaluate(() => {
    const { renderer } = window.services;
    const { renderImage } = renderer;
    const resumption = new Promise(resolve => (window.resumeRenders = resolve));
    window.renderedNames = [];
    renderer.renderImage = async (request, ...parameters) => {
      window.renderedNames.push(request.design.name);
      await resumption;
      return renderImage(request, ...parameters);
    };
  });
}

test('a second visit to each view renders nothing', async ({ page }) => {
  const visitViews = async () => {
    await waitForThumbnails(page);
    await selectLibraryShape(page, 'Phone');
    await waitForThumbnails(page);
    await selectLibraryPalette(page, 'Fern');
    await waitForThumbnails(page);
  };
  // The first visit is in a taller window, so it mounts every card that the second does.
  await page.setViewportSize({ width: 390, height: 1800 });
  await openLibrary(page, installRenderCounter);
  await expect(getPresetCards(page).nth(5)).toBeVisible();
  await visitViews();
  expect(await readRenderCount(page)).toBeGreaterThan(0);

  await page.setViewportSize({ width: 390, height: 844 });
  await openLibrary(page);
  await visitViews();
  expect(await readRenderCount(page)).toBe(0);
});

test('a change of palette removes every picture until its new one is drawn', async ({
  page,
}) => {
  await openLibrary(page);
  await waitForThumbnails(page);
  await blockRenders(page);
  await selectLibraryPalette(page, 'Fern');
  await expect(getPresetCards(page).locator('img')).toHaveCount(0);
});

test.describe('after a long scroll in a new palette', () => {
  const readRenderedNames = page => page.evaluate(() => window.renderedNames);

  test.beforeEach(async ({ page }) => {
    await openLibrary(page);
    await waitForThumbnails(page);
    await blockRenders(page);
    await selectLibraryPalette(page, 'Fern');
    await page.waitForFunction(() => window.renderedNames.length === 1);

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 6000);
    await expect(getPresetCard(page, getPresets()[0].name)).toBeHidden();
    await page.evaluate(() => window.resumeRenders());
    await waitForThumbnails(page);
  });

  test('the next render is of a visible card', async ({ page }) => {
    const [, nextName] = await readRenderedNames(page);
    await expect(getPresetCard(page, nextName)).toBeInViewport();
  });

  test('the queued cards of the first category are never rendered', async ({
    page,
  }) => {
    const [, ...laterNames] = await readRenderedNames(page);
    const categories = getPresets()
      .filter(preset => laterNames.includes(preset.name))
      .map(preset => preset.category);
    expect(categories).not.toContain(getPresets()[0].category);
  });
});

test('a card keeps its gradient when its thumbnail cannot be rendered', async ({
  page,
}) => {
  await openLibrary(page, ({ renderer }) => {
    renderer.renderImage = () => Promise.reject(new Error('Context lost'));
  });
  await expect(
    getPresetCards(page).first().locator('[style*="linear-gradient"]'),
  ).toBeVisible();
});
