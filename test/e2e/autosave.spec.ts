import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { createProject } from '../support/projects';
import {
  getButton,
  openApp,
  readStoredProjects,
  setAppVisibility,
} from './support/app';
import {
  dragHandle,
  expectHandleAt,
  getHandle,
  getHandles,
  getStage,
  leaveEditor,
  openBlankEditor,
  openDesign,
  openEditor,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getCenter, startTouch } from '../../dev/automation/touch';

/** Makes later writes `succeed`, `fail` or `hang`. */
function setWriteBehavior(page, behavior) {
  return page.evaluate(name => {
    const { projects } = window.services;
    window.writeBehaviors ??= {
      succeed: projects.put,
      fail: () => Promise.reject(new window.StorageFullError('SQLITE_FULL')),
      hang: () => new Promise(() => {}),
    };
    projects.put = window.writeBehaviors[name];
  }, behavior);
}

async function readStoredPointCounts(page) {
  const projects = await readStoredProjects(page);
  return projects.map(project => project.points.length);
}

/** Returns the red level at the centre of the picture on the only Gallery card. */
function readThumbnailRed(page) {
  const card = page.getByRole('button', { name: /^Untitled,/ });
  return card
    .locator('img')
    .last()
    .evaluate(async image => {
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(
        image,
        -image.naturalWidth / 2,
        -image.naturalHeight / 2,
      );
      return context.getImageData(0, 0, 1, 1).data[0];
    });
}

test('acceptance 2: a dragged point shows in the thumbnail and reopens where it was dropped', async ({
  page,
}) => {
  await openBlankEditor(page);
  await dragHandle(page, 5, { x: 0.7, y: 0.75 });
  const dropPosition = await dragHandle(page, 1, { x: 0.5, y: 0.5 });
  await leaveEditor(page);

  expect(await readStoredProjects(page)).toHaveLength(1);
  await expect.poll(() => readThumbnailRed(page)).toBeLessThan(60);
  await openDesign(page, 'Untitled');
  await expectHandleAt(page, 1, dropPosition);
});

test('opening a design without editing writes nothing', async ({ page }) => {
  const project = createProject({ updatedAt: '2020-01-01T00:00:00.000Z' });
  await openEditor(page, project);
  await getHandle(page, 5).tap();
  await leaveEditor(page);
  expect((await readSavedProject(page)).updatedAt).toBe(project.updatedAt);
});

test('backgrounding saves without waiting for the delay', async ({ page }) => {
  await openBlankEditor(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'Add point').dispatchEvent('click');
  expect(await readStoredPointCounts(page)).toEqual([9]);
  await setAppVisibility(page, 'hidden');
  expect(await readStoredPointCounts(page)).toEqual([10]);
});

test('a reload during a drag keeps an edit that had not reached the database', async ({
  page,
}) => {
  await openBlankEditor(page);
  await setWriteBehavior(page, 'hang');
  const dropPosition = await dragHandle(page, 5, { x: 0.7, y: 0.3 });
  const touch = await startTouch(page, [await getCenter(getHandle(page, 7))]);
  await touch.moveTo([dropPosition]);
  await page.reload();
  await touch.release();

  await openDesign(page, 'Untitled');
  await expectHandleAt(page, 5, dropPosition);
});

test('Back leaves while a save hangs, and the edit survives a relaunch', async ({
  page,
}) => {
  await openBlankEditor(page);
  await setWriteBehavior(page, 'hang');
  await getButton(page, 'Add point').tap();

  await getButton(page, 'Back').tap();
  await expect(getStage(page)).toBeHidden();
  await openApp(page);

  expect(await readStoredPointCounts(page)).toEqual([10]);
});

test('an edit is saved when the screen crashes', async ({
  page,
  consoleProblems,
}) => {
  await openBlankEditor(page);
  await page.evaluate(() => {
    window.services.views.LinearGradient = () => {
      throw new Error('Injected render failure');
    };
  });
  await getButton(page, 'Add point').tap();

  await expect(getStage(page)).toBeHidden();
  expect(await readStoredPointCounts(page)).toEqual([10]);
  expect(consoleProblems.splice(0).join()).toContain('Injected render failure');
});

test('a design that cannot be read says so and opens on a retry', async ({
  page,
}) => {
  await openApp(
    page,
    async ({ projects }, project) => {
      await projects.put(project);
      const { get } = projects;
      projects.get = id =>
        window.canRead ? get(id) : Promise.reject(new Error('disk I/O error'));
    },
    createProject(),
  );
  await page.getByText('Untitled').tap();
  await expect(page.getByText("Can't open this design")).toBeVisible();
  await expect(page.getByText('Something unexpected went wrong')).toBeVisible();

  await page.evaluate(() => (window.canRead = true));
  await getButton(page, 'Try again').tap();
  await expect(getHandles(page)).toHaveCount(9);
});

test.describe('when writes fail', () => {
  test.beforeEach(async ({ page }) => {
    await openBlankEditor(page);
    await setWriteBehavior(page, 'fail');
    await getButton(page, 'Add point').tap();
  });

  test('the Editor says so, and the next edit saves everything', async ({
    page,
  }) => {
    await expect(page.getByText('Changes not saved')).toBeVisible();
    await setWriteBehavior(page, 'succeed');
    await getButton(page, 'Add point').tap();
    await expect.poll(() => readStoredPointCounts(page)).toEqual([11]);
    await expect(page.getByText('Changes not saved')).toBeHidden();
  });

  test('leaving offers a retry, which leaves after a slow write too', async ({
    page,
  }) => {
    await getButton(page, 'Back').tap();
    await expect(page.getByText('out of storage')).toBeVisible();
    // The automatic retry must not close the dialog before the button is pressed.
    await getButton(page, 'Try again').evaluate(button => {
      window.services.projects.put = async project => {
        await new Promise(resolve => setTimeout(resolve, 400));
        return window.writeBehaviors.succeed(project);
      };
      button.click();
    });
    await expect(getStage(page)).toBeHidden();
    expect(await readStoredPointCounts(page)).toEqual([10]);
  });

  test('leaving offers to export the unsaved document', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Export document').tap();
    const download = page.waitForEvent('download');
    await getButton(page, 'Save to Files').tap();
    const entries = unzipSync(await readFile(await (await download).path()));
    expect(JSON.parse(strFromU8(entries['project.json'])).points).toHaveLength(
      10,
    );
  });

  test('discarding leaves the last saved version', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Discard changes').tap();
    await openDesign(page, 'Untitled');
    await expect(getHandles(page)).toHaveCount(9);
  });
});
