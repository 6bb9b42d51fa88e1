import type { Page } from '@playwright/test';
import { selectOption, selectTab } from '../app';
import { leaveEditor, openDesign } from '../editor';
import { EDITED_DESIGN_NAME } from './samples';
import { pressButton, type VisitStop } from './stop';

async function addAnotherEffect(page: Page, label: string): Promise<void> {
  await pressButton(page, 'All layers');
  await pressButton(page, 'Add effect');
  await pressButton(page, `Add ${label}`);
}

export async function tourEffects(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Effects');
  await visitStop('effects-empty');
  await pressButton(page, 'Add Chromatic aberration');
  await visitStop('effects-chromatic');
  await addAnotherEffect(page, 'Glass');
  await visitStop('effects-settings');
  await selectTab(page, 'Area');
  await selectOption(page, 'Band');
  await visitStop('effects-area');
  await addAnotherEffect(page, 'Grain');
  await selectOption(page, 'Halftone');
  await visitStop('effects-halftone');
  await pressButton(page, 'All layers');
  await pressButton(page, 'Hide Chromatic aberration');
  await visitStop('effects-layers');
  await leaveEditor(page);
}
