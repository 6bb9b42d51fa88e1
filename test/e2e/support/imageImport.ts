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

/** Runs the screen's decode and extraction on `bytes`, and returns a project for each count. */
export function importImageBytes(page, bytes, swatchCounts) {
  return page.evaluate(
    async ({ base64, byteCount, counts }) => {
      const { loadPhoto } = await import('/src/photo/loadPhoto.ts');
      const { createProjectFromPhoto } =
        await import('/src/photo/projectFromPhoto.ts');
      const uri = `data:application/octet-stream;base64,${base64}`;
      const photo = await loadPhoto(window.services, {
        uri,
        name: 'image',
        byteCount,
      });
      return counts.map(count => createProjectFromPhoto(photo, count));
    },
    {
      base64: bytes.toString('base64'),
      byteCount: bytes.length,
      counts: swatchCounts,
    },
  );
}
