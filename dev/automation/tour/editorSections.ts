import type { Page } from '@playwright/test';
import { getButton, selectOption, selectTab } from '../app';
import { getHandle, getStage, leaveEditor, openDesign } from '../editor';
import { EDITED_DESIGN_NAME } from './samples';
import { closeModal, pressButton, type VisitStop } from './stop';

const OVERLAY_SCENE_LABELS = ['Wallpaper', 'Slide', 'Web'];

function selectPoint(page: Page): Promise<void> {
  return getHandle(page, 5).press('Enter');
}

export async function tourMesh(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await visitStop('mesh');
  await selectPoint(page);
  await visitStop('mesh-selection');
  await page.getByRole('button', { name: /^Grid size/ }).click();
  await visitStop('mesh-grid-size');
  await pressButton(page, 'Done');
  await selectTab(page, 'Mesh');
  await visitStop('mesh-folded');
  await leaveEditor(page);
}

export async function tourMotion(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Motion');
  await visitStop('motion');
  await selectOption(page, 'Swirl');
  await pressButton(page, 'Pause');
  await selectPoint(page);
  await visitStop('motion-selection');
  await leaveEditor(page);
}

export async function tourPreview(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Motion');
  await page.getByRole('switch', { name: 'Motion' }).uncheck();
  await pressButton(page, 'Preview in place');
  await visitStop('preview-plain');
  for (const label of OVERLAY_SCENE_LABELS) {
    await selectTab(page, label);
    await page.getByRole('radiogroup', { name: 'Text colour' }).waitFor();
    await visitStop(`preview-${label.toLowerCase()}`);
  }
  await closeModal(page);
  await leaveEditor(page);
}

export async function tourUnsaved(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  const workingPut = await page.evaluateHandle(() => {
    const { put } = window.services.projects;
    window.services.projects.put = () =>
      Promise.reject(new window.StorageFullError('SQLITE_FULL'));
    return put;
  });
  await pressButton(page, 'Add point');
  await getButton(page, 'Retry').waitFor();
  await visitStop('unsaved');
  await pressButton(page, 'Back');
  await page.getByRole('alertdialog').waitFor();
  await visitStop('unsaved-leave');
  await pressButton(page, 'Discard changes');
  await getStage(page).waitFor({ state: 'detached' });
  await workingPut.evaluate(put => {
    window.services.projects.put = put;
  });
}
