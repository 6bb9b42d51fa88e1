import sharp from 'sharp';
import { createFlatProject } from '../support/projects';
import {
  getButton,
  openApp,
  readStoredProjects,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createNamedProjects,
  getCard,
  listThumbnailFiles,
  openGallery,
} from './support/gallery';

async function refocusGallery(page) {
  await selectTab(page, 'Settings');
  await selectTab(page, 'Gallery');
}

/** Names the strongest channel at the centre of a card, or `none` without a picture. */
async function readCardColor(page, name) {
  const pixel = await sharp(await getCard(page, name).screenshot())
    .extract({ left: 80, top: 80, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const [red, green, blue] = pixel;
  if (green > 50) {
    return 'none';
  }
  return red > blue ? 'red' : 'blue';
}

test('an outdated thumbnail is marked as updating until its replacement is rendered', async ({
  page,
}) => {
  const identity = { id: 'flat', name: 'Flat' };
  await openGallery(page, [createFlatProject('#FF0000', identity)]);
  await expect.poll(() => readCardColor(page, 'Flat')).toBe('red');

  await page.evaluate(
    project => {
      const { renderer, projects } = window.services;
      const { renderImage } = renderer;
      renderer.renderImage = async (...parameters) => {
        await new Promise(resolve => (window.resumeRender = resolve));
        return renderImage(...parameters);
      };
      return projects.put(project);
    },
    createFlatProject('#0000FF', identity),
  );
  await refocusGallery(page);
  await page.waitForFunction(() => window.resumeRender !== undefined);
  await expect.poll(() => readCardColor(page, 'Flat')).toBe('red');
  await expect(page.getByLabel('Updating the picture')).toBeVisible();
  await page.evaluate(() => window.resumeRender());

  await expect.poll(() => readCardColor(page, 'Flat')).toBe('blue');
  await expect(page.getByLabel('Updating the picture')).toBeHidden();
  expect(await listThumbnailFiles(page)).toHaveLength(1);
});

test('a missing thumbnail is redrawn at the next launch', async ({ page }) => {
  await openGallery(page, [createFlatProject('#FF0000', { name: 'Flat' })]);
  await expect(getCard(page, 'Flat').locator('img')).toBeAttached();
  const [path] = await listThumbnailFiles(page);

  await page.evaluate(
    filePath => window.services.files.deleteFile(filePath),
    path,
  );
  await page.reload();

  await expect.poll(() => readCardColor(page, 'Flat')).toBe('red');
});

test('an unreadable row is marked while the others are drawn', async ({
  page,
}) => {
  await openApp(
    page,
    async ({ projects }, [intact, damaged]) => {
      await projects.put(intact);
      await projects.put({ ...damaged, points: 'damaged' });
    },
    createNamedProjects(['Dusk', 'Dawn']),
  );

  await expect(getCard(page, 'Dawn')).toContainText("Can't be read");
  await expect(getCard(page, 'Dusk').locator('img')).toBeAttached();
});

test('a failed listing says so and can be retried', async ({ page }) => {
  await openApp(page, ({ projects }) => {
    const { list } = projects;
    projects.list = () =>
      window.isRepaired ? list() : Promise.reject(new Error('disk I/O error'));
  });
  await expect(page.getByText("Can't load your designs")).toBeVisible();

  await page.evaluate(() => (window.isRepaired = true));
  await getButton(page, 'Try again').tap();

  await expect(page.getByText('No designs yet')).toBeVisible();
});

test('a failed rename says why and keeps the typed name', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  await page.evaluate(() => {
    window.services.projects.put = () =>
      Promise.reject(new window.StorageFullError('SQLITE_FULL'));
  });

  await chooseMenuItem(page, 'Dusk', 'Rename');
  await page.getByRole('textbox').fill('Evening');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(page.getByRole('textbox')).toHaveValue('Evening');
});

test('a reload in the middle of writes leaves the database readable', async ({
  page,
}) => {
  const [project] = createNamedProjects(['Dusk']);
  await openGallery(page, [project]);

  await page.evaluate(storedProject => {
    const writeAgain = () =>
      window.services.projects.put(storedProject).then(writeAgain);
    void writeAgain();
  }, project);
  await openApp(page);

  expect(await readStoredProjects(page)).toMatchObject([
    { points: project.points },
  ]);
});

test('a crashed screen offers a way back', async ({
  page,
  consoleProblems,
}) => {
  await openApp(page, ({ views }) => {
    views.FrameView = () => {
      throw new Error('Injected crash');
    };
  });

  await getButton(page, 'Blank').tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await getButton(page, 'Go back').tap();

  await expect(getButton(page, 'Open file')).toBeVisible();
  expect(consoleProblems.splice(0).join()).toContain('Injected crash');
});
