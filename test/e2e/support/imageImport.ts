import { getPaletteColors } from '../../../dev/automation/imageImport';
import { parseHexColor } from '../../../src/color/hex';
import { getButton, openApp } from './app';

export * from '../../../dev/automation/imageImport';

export async function openImageImport(page, prepareServices?) {
  await openApp(page, prepareServices);
  await getButton(page, 'From image').tap();
}

export async function readShownPalette(page) {
  const labels = await getPaletteColors(page).evaluateAll(elements =>
    elements.map(element => element.ariaLabel),
  );
  return labels.map(label => parseHexColor(label.replace('Colour ', '')));
}

export function openPhotoHarness(page) {
  return page.goto('/test/e2e/support/photoHarness.html');
}

/** Runs the screen's decode and extraction in the photo harness, and returns a project for each count. */
export function importImageBytes(page, bytes, swatchCounts) {
  return page.evaluate(
    async input => (await window.harness).importImage(input),
    { base64: bytes.toString('base64'), byteCount: bytes.length, swatchCounts },
  );
}
