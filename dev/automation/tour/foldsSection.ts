import type { Page } from '@playwright/test';
import { selectTab } from '../app';
import { leaveEditor, openDesign } from '../editor';
import { EDITED_DESIGN_NAME } from './samples';
import { pressButton, type VisitStop } from './stop';

export async function tourFolds(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Blend');
  await visitStop('mesh-blend');
  await selectTab(page, 'Folds');
  await visitStop('folds');
  await pressButton(page, 'Draw fold');
  await visitStop('folds-drawing');
  await pressButton(page, 'Add curve');
  await visitStop('folds-selection');
  await pressButton(page, 'Type Fade');
  await page.getByRole('textbox').fill('200');
  await page.keyboard.press('Enter');
  await visitStop('folds-typed-value');
  await page.keyboard.press('Escape');
  await selectTab(page, 'Motion');
  await pressButton(page, 'Pin fold');
  await visitStop('motion-pinned-fold');
  await selectTab(page, 'Mesh');
  await pressButton(page, 'Delete fold');
  await pressButton(page, 'Rename');
  await visitStop('editor-rename');
  await pressButton(page, 'Cancel');
  await leaveEditor(page);
}
