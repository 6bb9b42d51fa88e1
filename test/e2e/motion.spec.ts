import { createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';
import {
  getButton,
  selectOption,
  selectTab,
  setAppVisibility,
} from './support/app';
import {
  getCanvasPosition,
  getHandle,
  installCommitCounter,
  openBlankEditor,
  openEditor,
  readCanvasPixels,
  readSavedProject,
} from './support/editor';
import { getMeanDifference } from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import { dragFinger, dragSlider, getCenter } from '../../dev/automation/touch';

const getTimeline = page => page.getByRole('slider', { name: 'Timeline' });
const getReadout = page => page.getByRole('tabpanel').locator('input');
const getMotionSwitch = page => page.getByRole('switch', { name: 'Motion' });
const getPath = page => page.getByLabel('Path of the selected point');

async function openMotionTab(page, motion = {}, overrides = {}) {
  const project = createAnimatedProject(motion, overrides);
  await openEditor(page, project);
  await selectTab(page, 'Motion');
  return project;
}

async function readTimeSec(page) {
  return parseFloat(await getReadout(page).inputValue());
}

async function waitForTimeChange(page) {
  await expect(getReadout(page)).not.toHaveValue(
    await getReadout(page).inputValue(),
  );
}

async function waitForFrames(page, frameCount) {
  for (let index = 0; index < frameCount; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function startPlayback(page) {
  await getButton(page, 'Play').tap();
  await waitForTimeChange(page);
}

async function scrubToPhase(page, phase) {
  const { x, y, width, height } = await getTimeline(page).boundingBox();
  const getPosition = fraction => ({
    x: x + fraction * width,
    y: y + height / 2,
  });
  await dragFinger(page, getPosition(0.95), getPosition(phase));
}

test('acceptance 8: scrubbing pauses at 3.0 s, and Restart returns to 0.0 s', async ({
  page,
}) => {
  await openMotionTab(page);
  await startPlayback(page);

  await scrubToPhase(page, 0.5);
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getReadout(page)).toHaveValue('3.0 s');
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', '3.0 s');

  await getButton(page, 'Restart').tap();
  await expect(getReadout(page)).toHaveValue('0.0 s');
});

test('a tap and the arrow keys move the playhead without a drag', async ({
  page,
}) => {
  await openMotionTab(page, { durationSec: 10 });
  await startPlayback(page);

  await getTimeline(page).tap();
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', '5.0 s');

  await getTimeline(page).press('ArrowRight');
  await expect(getReadout(page)).toHaveValue('5.4 s');
});

test('the filmstrip shows seven different frames', async ({ page }) => {
  await openMotionTab(page);
  const frames = getTimeline(page).locator('img');

  await expect(frames).toHaveCount(7);
  const sources = await frames.evaluateAll(images =>
    images.map(image => image.src),
  );
  expect(new Set(sources).size).toBe(7);
});

test('Play turns motion on, and undoing that stops playback', async ({
  page,
}) => {
  await openMotionTab(page, { enabled: false });
  await startPlayback(page);
  await expect(getMotionSwitch(page)).toBeChecked();

  await getButton(page, 'Undo').tap();
  await expect(getMotionSwitch(page)).not.toBeChecked();
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getReadout(page)).toHaveValue('0.0 s');
});

test('style, intensity, loop, colour shift and new paths are saved', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const project = await openMotionTab(page, { enabled: false });

  await selectOption(page, 'Pulse');
  await getButton(page, 'New paths').tap();
  await dragSlider(page, 'Intensity', 0.25);
  await dragSlider(page, 'Colour shift', 1);
  await dragSlider(page, 'Loop', 1);
  await expect(page.getByRole('slider', { name: 'Loop' })).toHaveAttribute(
    'aria-valuetext',
    '30 s',
  );

  const { motion } = await readSavedProject(page);
  expect(motion).toMatchObject({
    enabled: true,
    style: 'pulse',
    intensity: 25,
    durationSec: 30,
    colorShift: 1,
  });
  expect(motion.seed).not.toBe(project.motion.seed);
});

for (const [reducedMotion, expectedButton] of [
  ['no-preference', 'Pause'],
  ['reduce', 'Play'],
]) {
  test(`with reduced motion set to ${reducedMotion}, turning motion on offers ${expectedButton}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openMotionTab(page, { enabled: false });

    await getMotionSwitch(page).tap();
    await expect(getMotionSwitch(page)).toBeChecked();
    await expect(getButton(page, expectedButton)).toBeVisible();
  });
}

test('playback causes no React render, autosave or undo step', async ({
  page,
}) => {
  const readCommitCount = await installCommitCounter(page);
  const project = await openMotionTab(page);
  await getHandle(page, 5).press('Enter');
  await expect(getPath(page)).toBeVisible();
  await startPlayback(page);

  // Retried, since the button's release and the filmstrip's images commit at first.
  await expect(async () => {
    const commitCount = await readCommitCount();
    for (let index = 0; index < 8; index++) {
      await waitForTimeChange(page);
    }
    expect(await readCommitCount()).toBe(commitCount);
  }).toPass();
  await expect(getButton(page, 'Undo')).toBeDisabled();
  expect((await readSavedProject(page)).updatedAt).toBe(project.updatedAt);
});

test('playback stops in the background and resumes on return', async ({
  page,
}) => {
  await openMotionTab(page);
  await startPlayback(page);

  await setAppVisibility(page, 'hidden');
  await waitForFrames(page, 5);
  const stoppedTimeSec = await readTimeSec(page);
  await waitForFrames(page, 20);
  expect(await readTimeSec(page)).toBe(stoppedTimeSec);

  await setAppVisibility(page, 'visible');
  await waitForTimeChange(page);
});

test('a new duration during playback keeps the position in the loop', async ({
  page,
}) => {
  await openMotionTab(page, { durationSec: 30 });
  await getTimeline(page).tap();
  await expect(getReadout(page)).toHaveValue('15.0 s');

  const startTime = Date.now();
  await startPlayback(page);
  const loopSlider = page.getByRole('slider', { name: 'Loop' });
  await loopSlider.tap();
  await expect(loopSlider).toHaveAttribute('aria-valuetext', '16 s');
  await waitForFrames(page, 3);

  // Half of the new loop is 8 s, and the playhead cannot outrun the wall clock.
  const advanceSec = ((await readTimeSec(page)) + 8) % 16;
  expect(advanceSec).toBeLessThan((Date.now() - startTime) / 1000 + 0.1);
});

test('a new intensity during playback arrives gradually', async ({ page }) => {
  await page.clock.install();
  await openBlankEditor(page, ({ views }) => {
    const { FrameView } = views;
    views.FrameView = props => {
      window.viewFrame = props.frame;
      return FrameView(props);
    };
  });
  await selectTab(page, 'Motion');
  await startPlayback(page);
  // With the clock paused, frames are 16 ms apart however slow the machine is.
  await page.clock.pauseAt(Date.now() + 600_000);

  await page
    .getByRole('slider', { name: 'Intensity' })
    .tap({ position: { x: 4, y: 22 } });
  const intensities = [50];
  for (let frame = 0; frame < 40; frame++) {
    await page.clock.runFor(16);
    intensities.push(
      await page.evaluate(
        () => window.viewFrame.get().request.design.motion.intensity,
      ),
    );
  }

  const steps = intensities
    .slice(1)
    .map((intensity, index) => Math.abs(intensity - intensities[index]));
  expect(intensities.at(-1)).toBe(0);
  expect(Math.max(...steps)).toBeLessThan(10);
});

test('intensity 0 shows the still wherever the playhead is', async ({
  page,
}) => {
  await openMotionTab(page);
  const still = await readCanvasPixels(page);
  const getDifference = async () =>
    getMeanDifference((await readCanvasPixels(page)).data, still.data);

  await scrubToPhase(page, 0.25);
  await expect.poll(getDifference).toBeGreaterThan(5);

  await dragSlider(page, 'Intensity', 0);
  await expect.poll(getDifference).toBe(0);
});

test('a point can be dragged while the design plays', async ({ page }) => {
  await openMotionTab(page);
  await startPlayback(page);

  await dragFinger(
    page,
    await getCenter(getHandle(page, 5)),
    await getCanvasPosition(page, { x: 0.3, y: 0.7 }),
  );
  await expect(getButton(page, 'Undo')).toBeEnabled();

  await waitForTimeChange(page);
  expect((await readSavedProject(page)).points[4]).toMatchObject({
    x: expect.closeTo(0.3, 1),
    y: expect.closeTo(0.7, 1),
  });
});

test('pinning replaces the selected point’s path with a marker', async ({
  page,
}) => {
  await openMotionTab(page);
  await getHandle(page, 5).press('Enter');
  await expect(getPath(page)).toBeVisible();

  await getButton(page, 'Pin point').tap();
  await expect(page.getByLabel('Point 5 is pinned')).toBeVisible();
  await expect(getPath(page)).toBeHidden();
  expect((await readSavedProject(page)).points[4].pinned).toBe(true);
});

test('a fold can be selected and pinned', async ({ page }) => {
  await openMotionTab(page, {}, { folds: [createRing([0.3, 0.3], 0.15)] });
  const { x, y } = await getCanvasPosition(page, { x: 0.3, y: 0.3 });
  await page.touchscreen.tap(x, y);
  await expect(page.getByLabel('Path of the selected fold')).toBeVisible();

  await getButton(page, 'Pin fold').tap();
  await expect(page.getByLabel(/^Ring.* is pinned$/)).toBeVisible();
  expect((await readSavedProject(page)).folds[0].pinned).toBe(true);
});

test('the style picker’s pictures move while the design is paused', async ({
  page,
}) => {
  await openMotionTab(page);
  const picture = page
    .getByRole('radiogroup', { name: 'Motion style' })
    .locator('canvas');
  const frames = new Set();

  await expect
    .poll(
      async () =>
        frames.add((await picture.screenshot()).toString('base64')).size,
    )
    .toBeGreaterThan(3);
});

test('the panel fits a phone without scrolling', async ({ page }) => {
  await openMotionTab(page);
  await expect(getMotionSwitch(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Pin point')).toBeInViewport({ ratio: 1 });
});
