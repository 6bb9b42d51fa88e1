import type { Page } from '@playwright/test';
import { selectOption, selectTab } from '../app';
import { leaveEditor, openDesign } from '../editor';
import { EDITED_DESIGN_NAME } from './samples';
import { closeModal, pressButton, type VisitStop } from './stop';

async function tourPalettes(page: Page, visitStop: VisitStop) {
  await pressButton(page, 'Palettes');
  await pressButton(page, 'Keep palette');
  await page.getByRole('textbox', { name: 'Name' }).fill('Brand');
  await visitStop('colors-palette-keep');
  await pressButton(page, 'Save');
  await visitStop('colors-palettes');
  await pressButton(page, 'Edit Brand');
  await visitStop('colors-palette-menu');
  await pressButton(page, 'Delete');
  await visitStop('colors-palette-delete');
  await pressButton(page.getByRole('alertdialog'), 'Delete');

  await pressButton(page, 'Paste');
  await page
    .getByRole('textbox', { name: 'Colour list' })
    .fill('Navy #0A2540, Violet #635BFF\nPink #FF80B5, Cyan #00D4FF');
  await visitStop('colors-paste');
  await closeModal(page);
  await pressButton(page, 'Palettes');
  await pressButton(page, 'Copy');
  await visitStop('colors-copy');
  await closeModal(page);
}

export async function tourColors(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Colours');
  await page.getByRole('switch', { name: 'Lock swatch 2' }).check();
  await visitStop('colors');
  await page.getByRole('switch', { name: 'Lock swatch 2' }).uncheck();
  await page.getByRole('button', { name: /^Swatch 3/ }).click();
  await visitStop('colors-picker');
  await pressButton(page, 'Done');

  await pressButton(page, 'Explore');
  await selectOption(page, 'Layouts');
  await visitStop('colors-explore');
  await closeModal(page);
  await tourPalettes(page, visitStop);
  await leaveEditor(page);
}
