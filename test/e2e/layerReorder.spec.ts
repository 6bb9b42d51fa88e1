import { getCenter } from '../../dev/automation/touch';
import { getButton, selectTab } from './support/app';
import { readSavedProject } from './support/editor';
import {
  dragLayer,
  expectLayerRows,
  getReorderHandle,
  openEffectsTab,
} from './support/effectsTab';
import { expect, test } from './support/fixtures';

/** `labels` are in the list's order, top first. */
async function expectShownAndSavedOrder(page, labels) {
  await expectLayerRows(page, labels);
  // The library positions the rows absolutely, whatever their order in the DOM.
  await expect(async () => {
    const centers = await Promise.all(
      labels.map(label => getCenter(getReorderHandle(page, label))),
    );
    expect(centers).toEqual(
      centers.toSorted((first, second) => first.y - second.y),
    );
  }).toPass({ timeout: 30_000 });
  const { effects } = await readSavedProject(page);
  expect(effects.map(({ type }) => type).reverse()).toEqual(
    labels.map(label => label.toLowerCase()),
  );
}

test.beforeEach(({ page }) =>
  openEffectsTab(page, [{ type: 'blur' }, { type: 'grain' }]),
);

test('a layer held while the device turns is saved where it was shown', async ({
  page,
}) => {
  const touch = await dragLayer(page, 'Blur', 'Grain');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await getCenter(page.getByRole('tabpanel'))).x)
    .toBeGreaterThan(500);
  await touch.release();

  await expectShownAndSavedOrder(page, ['Blur', 'Grain']);
});

test('a layer held while its tab closes is saved where it was shown', async ({
  page,
}) => {
  const touch = await dragLayer(page, 'Blur', 'Grain');
  await page.getByRole('tab', { name: 'Canvas' }).press('Enter');
  await expectLayerRows(page, []);
  await touch.release();
  await selectTab(page, 'Effects');

  await expectShownAndSavedOrder(page, ['Blur', 'Grain']);
});

test('an undo that removes the held layer ends its drag, and moves no other', async ({
  page,
}) => {
  await getButton(page, 'Add effect').tap();
  await getButton(page, 'Add Vignette').tap();
  await getButton(page, 'All layers').tap();

  const touch = await dragLayer(page, 'Vignette', 'Grain');
  await page.keyboard.press('Control+z');
  await expectLayerRows(page, ['Grain', 'Blur']);
  await touch.release();

  await expectShownAndSavedOrder(page, ['Grain', 'Blur']);

  const nextTouch = await dragLayer(page, 'Blur', 'Grain');
  await nextTouch.release();
  await expectShownAndSavedOrder(page, ['Blur', 'Grain']);
});
