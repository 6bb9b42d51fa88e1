import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import * as v from 'valibot';
import { parseColorList } from '../../src/color/list/colorList';
import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
} from '../../src/document/aspectRatio';
import { SWATCH_COUNT_RANGE } from '../../src/document/limits';
import type { Project } from '../../src/document/types';
import { getPresets } from '../../src/presets/catalog';
import { PRESET_CATEGORIES } from '../../src/presets/categories';
import { applyLibraryView } from '../../src/presets/libraryView';
import type { Preset } from '../../src/presets/preset';
import type { FrameRequest } from '../../src/render/types';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { getErrorMessage } from '../../src/utils/errors';
import type { Position } from '../../src/utils/geometry';
import { runWithFrameRenderer } from './frameRenderer';

const USAGE = `Usage: npm run presets:sheet -- --out FILE.png [options]
  --category NAME  One of ${PRESET_CATEGORIES.join(', ')} (default: all)
  --ratio RATIO    One of ${ASPECT_RATIOS.join(', ')} (default: each preset's own)
  --palette HEXES  Comma-separated colours, such as 0A2540,635BFF (default: each preset's own)
  --frames COUNT   One row of COUNT frames (2-24) across each preset's loop
  --height PIXELS  Height of each picture (64-1080, default: 240)`;

const GAP = 12;
const LABEL_HEIGHT = 24;
const LABEL_FONT_PATH = path.join(
  __dirname,
  '../../src/assets/fonts/Inter-Medium.ttf',
);

const createIntegerSchema = (min: number, max: number) =>
  v.pipe(
    v.string(),
    v.toNumber(),
    v.integer(),
    v.minValue(min),
    v.maxValue(max),
  );

const paletteSchema = v.pipe(
  v.string(),
  v.transform(parseColorList),
  v.check(
    list => list.unreadableTokens.length + list.skippedTexts.length === 0,
    ({ input }) =>
      `Invalid colour: ${[...input.unreadableTokens, ...input.skippedTexts].join(', ')}`,
  ),
  v.transform(list => list.colors),
  v.minLength(SWATCH_COUNT_RANGE.min),
  v.maxLength(SWATCH_COUNT_RANGE.max),
);

const optionsSchema = v.object({
  out: v.pipe(v.string(), v.endsWith('.png')),
  category: v.optional(
    v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(PRESET_CATEGORIES.map(category => category.toLowerCase())),
    ),
  ),
  ratio: v.optional(v.picklist(ASPECT_RATIOS)),
  palette: v.optional(paletteSchema),
  frames: v.optional(createIntegerSchema(2, 24)),
  height: v.optional(createIntegerSchema(64, 1080), '240'),
});

type SheetOptions = v.InferOutput<typeof optionsSchema>;

interface Cell {
  label: string;
  request: FrameRequest;
}

function parseOptions(): SheetOptions {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.entries).map(name => [
        name,
        { type: 'string' },
      ]),
    ),
  });
  const result = v.safeParse(optionsSchema, values);
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`--${v.getDotPath(issue)}: ${issue.message}\n\n${USAGE}`);
  }
  return result.output;
}

/** Motion is switched on for `frames`. It does not change the frame at 0 s. */
function createDesign(
  preset: Preset,
  { ratio, palette }: SheetOptions,
): Project {
  const view = { aspectRatio: ratio ?? null, colors: palette ?? null };
  const design = applyLibraryView(preset, view).projectTemplate;
  return {
    ...design,
    name: preset.name,
    motion: { ...design.motion, enabled: true },
  };
}

function createCell(design: Project, timeSec: number, height: number): Cell {
  const width = Math.round(height * ASPECT_RATIO_VALUES[design.aspectRatio]);
  return {
    label: timeSec === 0 ? design.name : `${timeSec.toFixed(1)} s`,
    request: {
      design,
      timeSec,
      size: { width, height },
      colorSpace: 'srgb',
      isDrawnOnce: true,
    },
  };
}

/** Returns a row per category or, with `frames`, a row per preset. */
function createRows(options: SheetOptions): Cell[][] {
  const { frames, height } = options;
  const groups = PRESET_CATEGORIES.filter(
    category =>
      !options.category || options.category === category.toLowerCase(),
  ).map(category =>
    getPresets()
      .filter(preset => preset.category === category)
      .map(preset => createDesign(preset, options)),
  );
  if (frames === undefined) {
    return groups.map(designs =>
      designs.map(design => createCell(design, 0, height)),
    );
  }
  return groups.flat().map(design => {
    const stepSec = design.motion.durationSec / frames;
    return Array.from({ length: frames }, (_, index) =>
      createCell(design, index * stepSec, height),
    );
  });
}

function createLabel(label: string, { x, y }: Position): OverlayOptions {
  const text = `<span foreground="${LIGHT_COLORS.onStage}">${label.replaceAll('&', '&amp;')}</span>`;
  return {
    input: {
      text: {
        text,
        font: 'Inter Medium 14',
        fontfile: LABEL_FONT_PATH,
        rgba: true,
      },
    },
    left: x,
    top: y,
  };
}

async function writeSheet(): Promise<void> {
  const options = parseOptions();
  const rows = createRows(options);
  const rowHeight = options.height + LABEL_HEIGHT + GAP;
  const overlays: OverlayOptions[] = [];
  let width = GAP;

  await runWithFrameRenderer(async renderFrame => {
    for (const [rowIndex, cells] of rows.entries()) {
      const top = GAP + rowIndex * rowHeight;
      let left = GAP;
      for (const { label, request } of cells) {
        const frame = await renderFrame(request);
        overlays.push(
          { input: await frame.png().toBuffer(), left, top },
          createLabel(label, { x: left, y: top + options.height + GAP / 2 }),
        );
        left += request.size.width + GAP;
      }
      width = Math.max(width, left);
    }
  });

  const height = GAP + rows.length * rowHeight;
  await mkdir(path.dirname(options.out), { recursive: true });
  await sharp({
    create: { width, height, channels: 3, background: LIGHT_COLORS.stage },
    limitInputPixels: false,
  })
    .composite(overlays)
    .toFile(options.out);
  console.log(`Wrote ${options.out} (${width}x${height})`);
}

writeSheet().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
