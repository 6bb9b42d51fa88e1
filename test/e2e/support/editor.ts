import sharp from 'sharp';
import {
  getCanvas,
  getCanvasPosition,
  getHandle,
  openDesign,
  waitForEditor,
} from '../../../dev/automation/editor';
import { getButton, openApp, readStoredProjects } from './app';
import { expect } from './fixtures';
import { dragFinger, getCenter } from '../../../dev/automation/touch';

export * from '../../../dev/automation/editor';

/** Opens the app with `project` stored, and opens it from the Gallery. */
export async function openEditor(page, project) {
  await openApp(
    page,
    async ({ projects }, seededProject) => {
      // This runs again after a reload, which must keep the test's edits.
      if (!sessionStorage.getItem(seededProject.id)) {
        sessionStorage.setItem(seededProject.id, 'seeded');
        await projects.put(seededProject);
      }
    },
    project,
  );
  await openDesign(page, project.name);
}

export async function openBlankEditor(page, prepareServices?) {
  await openApp(page, prepareServices);
  await getButton(page, 'Blank').tap();
  await waitForEditor(page);
}

/** Returns the newest stored project, once every edit made so far is in the database. */
export async function readSavedProject(page) {
  await page.waitForFunction(
    () => (localStorage.getItem('projectDrafts') ?? '{}') === '{}',
  );
  const [project] = await readStoredProjects(page);
  return project;
}

/** Captures the artwork as displayed, without handles. Positions are fractions of it. */
export async function readCanvasPixels(page) {
  const screenshot = await getCanvas(page).screenshot({
    style: '[aria-label="Mesh points"] { visibility: hidden }',
  });
  const { data, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data,
    /** Returns `[red, green, blue]`, each 0–255. */
    getPixel({ x, y }) {
      const column = Math.min(info.width - 1, Math.floor(x * info.width));
      const row = Math.min(info.height - 1, Math.floor(y * info.height));
      const offset = (row * info.width + column) * 3;
      return [...data.subarray(offset, offset + 3)];
    },
  };
}

/** Sends both taps without waiting for the page, so a slow machine cannot separate them. */
export async function doubleTap(page, position) {
  const client = await page.context().newCDPSession(page);
  const tapEvents = [
    { type: 'touchStart', touchPoints: [position] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  await Promise.all(
    [...tapEvents, ...tapEvents].map(event =>
      client.send('Input.dispatchTouchEvent', event),
    ),
  );
  await client.detach();
}

/** Call before opening the app. Returns a function that reads the number of React commits. */
export async function installCommitCounter(page) {
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
  });
  return () => page.evaluate(() => window.reactCommitCount);
}

/** Drags a point to `artworkPosition`, and returns that position on the page. */
export async function dragHandle(page, pointNumber, artworkPosition) {
  const end = await getCanvasPosition(page, artworkPosition);
  await dragFinger(page, await getCenter(getHandle(page, pointNumber)), end);
  return end;
}

export function expectHandleAt(page, pointNumber, { x, y }, tolerance = 1.5) {
  return expect
    .poll(async () => {
      const center = await getCenter(getHandle(page, pointNumber));
      return Math.hypot(center.x - x, center.y - y);
    })
    .toBeLessThan(tolerance);
}
