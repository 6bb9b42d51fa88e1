import path from 'node:path';
import { getPresets } from '../../src/presets/catalog';
import { runWithFrameRenderer, type RenderFrame } from './frameRenderer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/showcase');
const IMAGE_SIZE = { width: 600, height: 800 };

/** The empty Gallery's pictures. As files, they appear before the renderer has started. */
const PRESET_IDS_BY_FILE_NAME = {
  'left.webp': 'lagoon',
  'center.webp': 'spectrum',
  'right.webp': 'eclipse',
};

async function renderShowcase(renderFrame: RenderFrame): Promise<void> {
  for (const [fileName, presetId] of Object.entries(PRESET_IDS_BY_FILE_NAME)) {
    const preset = getPresets().find(({ id }) => id === presetId);
    if (!preset) {
      throw new Error(`No preset has the id "${presetId}"`);
    }
    const image = await renderFrame({
      design: preset.projectTemplate,
      timeSec: 0,
      size: IMAGE_SIZE,
      colorSpace: 'srgb',
      flattenAlpha: true,
    });
    await image
      .webp({ quality: 92 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void runWithFrameRenderer(renderShowcase);
