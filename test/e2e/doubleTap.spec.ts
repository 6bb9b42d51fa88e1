import { getPresetCards } from '../../dev/automation/presetLibrary';
import { getBounds, getCenter, startTouch } from '../../dev/automation/touch';
import { clamp } from '../../src/utils/math';
import {
  getButton,
  openApp,
  readStoredProjects,
  selectTab,
} from './support/app';
import {
  getTapPosition,
  holdDoubleTapInterval,
  tapPosition,
  tapTwice,
} from './support/doubleTap';
import {
  doubleTap,
  getCanvasPosition,
  getHandle,
  getHandles,
  leaveEditor,
  openBlankEditor,
  openDesign,
  readSavedProject,
  waitForEditor,
} from './support/editor';
import { openExportSheet } from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createNamedProjects,
  getCard,
  openGallery,
} from './support/gallery';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const DESIGN_NAMES = [...'ABCDEFGH'];

/** Double-taps `control`, and asserts that the second tap leaves the first one's result as it is. */
async function expectOneAction(control, waitForResult, position?) {
  const page = control.page();
  const readSnapshot = () => page.locator('body').ariaSnapshot();
  let expectedSnapshot;
  await tapTwice(
    page,
    position ?? (await getTapPosition(control)),
    async () => {
      await waitForResult();
      expectedSnapshot = await readSnapshot();
    },
  );
  expect(await readSnapshot()).toBe(expectedSnapshot);
}

/** Scrolls the Gallery until the middle of its third row is at `y`. */
async function scrollCardTo(page, y) {
  await getCard(page, 'E').evaluate((card, targetY) => {
    let list = card;
    while (getComputedStyle(list).overflowY !== 'auto') {
      list = list.parentElement;
    }
    const { top, height } = card.getBoundingClientRect();
    list.scrollTop += top + height / 2 - targetY;
  }, y);
}

const waitForDetach = locator => () => locator.waitFor({ state: 'detached' });

test.describe('a double tap that opens the Editor', () => {
  test('on a Gallery card presses no button or point', async ({ page }) => {
    await openGallery(page, createNamedProjects(DESIGN_NAMES));
    await openDesign(page, 'A');
    const positions = [
      await getTapPosition(getButton(page, 'Add point')),
      await getCenter(getHandle(page, 7)),
    ];
    await leaveEditor(page);
    const expectedProjects = await readStoredProjects(page);

    for (const position of positions) {
      await scrollCardTo(page, position.y);
      await tapTwice(page, position, () => waitForEditor(page));

      await expect(getButton(page, 'Undo')).toBeDisabled();
      await expect(getHandle(page, 7)).not.toBeChecked();
      await leaveEditor(page);
    }
    expect(await readStoredProjects(page)).toMatchObject(
      expectedProjects.map(({ updatedAt }) => ({ updatedAt })),
    );
  });

  test('on a preset card edits nothing', async ({ page }) => {
    await openApp(page);
    await selectTab(page, 'Presets');

    await expectOneAction(getPresetCards(page).nth(2), () =>
      waitForEditor(page),
    );
  });

  test('on Blank in the New sheet edits nothing', async ({ page }) => {
    await openGallery(page, createNamedProjects(['A']));
    await getButton(page, 'New').tap();

    await expectOneAction(getButton(page, 'Blank'), () => waitForEditor(page));
  });
});

test('a double tap on New does not close its sheet through the scrim', async ({
  page,
}) => {
  await openGallery(page, createNamedProjects(['A']));

  await expectOneAction(getButton(page, 'New'), () =>
    page.getByRole('dialog').waitFor(),
  );
});

test('a second tap that outlasts the interval presses nothing', async ({
  page,
}) => {
  await openGallery(page, createNamedProjects(['A']));
  const position = await getTapPosition(getButton(page, 'New'));
  const endInterval = await holdDoubleTapInterval(page);
  await tapPosition(page, position);

  const touch = await startTouch(page, [position]);
  await endInterval();
  await touch.release();

  await getButton(page.getByRole('dialog'), 'Blank').tap({ trial: true });
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on the confirming Delete opens no other design', async ({
  page,
}) => {
  await openGallery(page, createNamedProjects(DESIGN_NAMES));
  await chooseMenuItem(page, 'A', 'Delete');
  const dialog = page.getByRole('alertdialog');
  const position = await getTapPosition(getButton(dialog, 'Delete'));

  await tapTwice(page, position, waitForDetach(dialog));

  await expect(page.getByText('7 designs on this device')).toBeVisible();
});

test.describe('in the Editor', () => {
  test.beforeEach(({ page }) => openBlankEditor(page));

  test("a double tap on the picker's tick only closes it, in each tab", async ({
    page,
  }) => {
    const doneButton = getButton(page, 'Done');
    await getHandle(page, 5).tap();

    for (const [tabs, name] of [
      [[], /^Custom colour/],
      [['Colours'], /^Swatch 1/],
      [['Canvas', 'Background'], /^Custom/],
    ]) {
      for (const tab of tabs) {
        await selectTab(page, tab);
      }
      await page.getByRole('button', { name }).tap();
      await expectOneAction(doneButton, waitForDetach(doneButton));
    }
  });

  test('a double tap on an Explore candidate is one edit', async ({ page }) => {
    await selectTab(page, 'Colours');
    await getButton(page, 'Explore').tap();
    const candidate = page.getByRole('button', { name: /^Candidate/ }).last();

    await expectOneAction(candidate, waitForDetach(candidate));

    await getButton(page, 'Undo').tap();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('a double tap on a remove button removes one swatch', async ({
    page,
  }) => {
    const { palette } = await readSavedProject(page);
    await selectTab(page, 'Colours');
    await getButton(page, 'Remove swatches').tap();

    await tapTwice(
      page,
      await getTapPosition(getButton(page, 'Remove swatch 2')),
    );

    expect((await readSavedProject(page)).palette).toHaveLength(
      palette.length - 1,
    );
  });

  test('a double tap on the Blur tile adds it with its defaults', async ({
    page,
  }) => {
    await selectTab(page, 'Effects');

    await expectOneAction(
      page.getByRole('button', { name: /^(Add )?Blur/ }),
      () => page.getByRole('slider').first().waitFor(),
    );
  });

  test("a double tap on the preview's Close leaves the Editor open", async ({
    page,
  }) => {
    await getButton(page, 'Preview in place').tap();
    const preview = page.getByRole('dialog');

    await expectOneAction(getButton(preview, 'Close'), waitForDetach(preview));
  });

  test('a slider uncovered between the taps keeps its value', async ({
    page,
  }) => {
    await selectTab(page, 'Blend');
    const slider = await getBounds(page.getByRole('slider', { name: 'Flow' }));
    const position = { x: slider.x + 16, y: slider.y + slider.height / 2 };
    await getButton(page, 'Preview in place').tap();
    await getButton(page, 'Hide controls').waitFor();

    await tapTwice(page, position, async () => {
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    });

    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('a double tap on Render or Keep rendering does not cancel the export', async ({
    page,
  }) => {
    await page.evaluate(() => {
      window.services.renderer.renderStill = () => new Promise(() => {});
    });
    const sheet = await openExportSheet(page);
    const cancelButton = getButton(sheet, 'Cancel');

    await expectOneAction(getButton(sheet, 'Render'), () =>
      cancelButton.waitFor(),
    );
    await getButton(sheet, 'Close').tap();
    await expectOneAction(getButton(sheet, 'Keep rendering'), () =>
      cancelButton.waitFor(),
    );
  });

  test('a double tap on Export another changes no option', async ({ page }) => {
    const sheet = await openExportSheet(page, { format: 'webp', size: 1080 });
    const slider = sheet.getByRole('slider', { name: 'Quality' });
    const option = await getCenter(
      sheet.getByRole('checkbox', { name: 'Custom' }),
    );
    await getButton(sheet, 'Render').tap();
    const button = getButton(sheet, 'Export another');
    const { y } = await getTapPosition(button);
    // The part of the button that is nearest to where the option appears.
    const position = { x: option.x, y: clamp(option.y, y - 20, y + 20) };

    await expectOneAction(button, () => slider.waitFor(), position);
  });

  test('each fast tap on Shuffle palette and on Undo counts', async ({
    page,
  }) => {
    const undoButton = getButton(page, 'Undo');
    await selectTab(page, 'Colours');

    await tapTwice(
      page,
      await getTapPosition(getButton(page, 'Shuffle palette')),
    );
    await tapTwice(page, await getTapPosition(undoButton), () =>
      expect(undoButton).toBeEnabled(),
    );

    await expect(undoButton).toBeDisabled();
  });

  test('a fast tap on the neighbouring control counts', async ({ page }) => {
    await selectTab(page, 'Colours');
    const locks = [1, 2].map(number =>
      page.getByRole('switch', { name: `Lock swatch ${number}` }),
    );
    const positions = [
      await getTapPosition(locks[0]),
      await getTapPosition(locks[1]),
    ];
    await holdDoubleTapInterval(page);

    await tapPosition(page, positions[0]);
    await tapPosition(page, positions[1]);

    await expect(locks[1]).toBeChecked();
  });

  test('a double tap on the canvas adds a point', async ({ page }) => {
    await holdDoubleTapInterval(page);

    await doubleTap(page, await getCanvasPosition(page, { x: 0.3, y: 0.7 }));

    await expect(getHandles(page)).toHaveCount(10);
  });
});
