import { getCenter, startTouch } from '../../../dev/automation/touch';
import { createLayers, createProject } from '../../support/projects';
import { getButton, selectTab } from './app';
import { openEditor, readSavedProject } from './editor';
import { expect } from './fixtures';

export function getReorderHandle(page, label) {
  return page.getByRole('slider', { name: `Reorder ${label}` });
}

export async function openEffectsTab(page, layerSpecs) {
  const project = createProject({ effects: createLayers(layerSpecs) });
  await openEditor(page, project);
  await selectTab(page, 'Effects');
  return project;
}

/** Returns the saved layers, bottom first, once an edit has been made. */
export async function readEditedLayers(page) {
  await expect(getButton(page, 'Undo')).toBeEnabled();
  return (await readSavedProject(page)).effects;
}

/** Touches a layer's handle and waits for the haptic that confirms the grab. */
export async function grabLayer(page, label) {
  await page.evaluate(() => {
    window.hapticEvents = [];
    window.services.haptics.playFeedback = event =>
      window.hapticEvents.push(event);
  });
  const handle = getReorderHandle(page, label);
  // The library ignores touches until it positions the rows, 100 ms after measuring them.
  await page
    .getByRole('tabpanel')
    .locator('[style*="position: absolute"][style*="z-index"]', { has: handle })
    .waitFor();
  await handle.tap({ trial: true });
  const touch = await startTouch(page, [await getCenter(handle)]);
  await page.waitForFunction(() => window.hapticEvents.includes('grab'));
  return touch;
}

/** Drags the layer `label` onto the row of `targetLabel`, and returns the unreleased touch. */
export async function dragLayer(page, label, targetLabel) {
  const touch = await grabLayer(page, label);
  await touch.moveTo([await getCenter(getReorderHandle(page, targetLabel))]);
  await page.waitForFunction(() => window.hapticEvents.includes('reorder'));
  return touch;
}

/** `labels` are those of the list's rows, top first. */
export function expectLayerRows(page, labels) {
  return expect(page.getByRole('button', { name: /^Adjust/ })).toHaveText(
    labels.map(label => new RegExp(`^${label}`)),
  );
}
