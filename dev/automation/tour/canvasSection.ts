import type { Page } from '@playwright/test';
import { selectTab } from '../app';
import { leaveEditor, openDesign } from '../editor';
import { EDITED_DESIGN_NAME } from './samples';
import type { VisitStop } from './stop';

export async function tourCanvas(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Canvas');
  await visitStop('canvas');
  await selectTab(page, 'Reframe');
  await visitStop('canvas-reframe');
  await selectTab(page, 'Background');
  await visitStop('canvas-background');
  await leaveEditor(page);
}
