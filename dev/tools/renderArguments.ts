import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { parseEdge } from '../../src/export/customSize';
import { DEFAULT_ENCODING_OPTIONS } from '../../src/export/exportPlan';
import {
  EXPORT_FORMATS,
  FRAME_RATES,
  LOOP_COUNTS,
  WEBP_QUALITY_RANGE,
  type ExportFormat,
} from '../../src/export/formats';
import { getErrorMessage, UserFacingError } from '../../src/utils/errors';
import type { Size } from '../../src/utils/geometry';

const USAGE =
  'Usage: npm run render -- DESIGN.huefold --out FILE [--long-edge N | --size WIDTHxHEIGHT] [--time SECONDS] [--quality N] [--fps N] [--loops N] [--color-space srgb|p3] [--web]';

const DEFAULT_LONG_EDGE = '2160';

const { quality, fps, loopCount } = DEFAULT_ENCODING_OPTIONS;
const OPTIONS = {
  out: { type: 'string' },
  'long-edge': { type: 'string' },
  size: { type: 'string' },
  time: { type: 'string', default: '0' },
  quality: { type: 'string', default: String(quality) },
  fps: { type: 'string', default: String(fps) },
  loops: { type: 'string', default: String(loopCount) },
  'color-space': { type: 'string' },
  web: { type: 'boolean', default: false },
} as const;

const createNumberSchema = (
  isValid: (value: number) => boolean,
  message: string,
) => v.pipe(v.string(), v.transform(Number), v.check(isValid, message));

const numericOptionsSchema = v.object({
  time: createNumberSchema(
    value => Number.isFinite(value) && value >= 0,
    '--time must be 0 or more seconds',
  ),
  quality: createNumberSchema(
    value =>
      Number.isInteger(value) &&
      value >= WEBP_QUALITY_RANGE.min &&
      value <= WEBP_QUALITY_RANGE.max,
    `--quality must be an integer from ${WEBP_QUALITY_RANGE.min} to ${WEBP_QUALITY_RANGE.max}`,
  ),
  fps: createNumberSchema(
    value => FRAME_RATES.includes(value),
    `--fps must be one of ${FRAME_RATES.join(', ')}`,
  ),
  loops: createNumberSchema(
    value => LOOP_COUNTS.includes(value),
    `--loops must be one of ${LOOP_COUNTS.join(', ')}`,
  ),
});

/** npm runs scripts in the project root, and records the caller's directory. */
function resolveFromCaller(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function parseEdgeOption(
  optionName: string,
  text: string,
  format: ExportFormat,
): number {
  const { pixelCount, errorMessage } = parseEdge(text, format);
  if (pixelCount === undefined) {
    throw new Error(`${optionName}: ${errorMessage}`);
  }
  return pixelCount;
}

function parseSizeOption(text: string, format: ExportFormat): Size {
  const [width, height, ...extraParts] = text.split(/(?<!p)x|×/i);
  if (!width || !height || extraParts.length > 0) {
    throw new Error('--size must be WIDTHxHEIGHT, such as 1920x1080');
  }
  return {
    width: parseEdgeOption('--size', width, format),
    height: parseEdgeOption('--size', height, format),
  };
}

function parseColorSpace(text: string | undefined, format: ExportFormat) {
  const colorSpace = v.parse(
    v.optional(v.picklist(['srgb', 'p3'], '--color-space must be srgb or p3')),
    text?.toLowerCase(),
  );
  if (colorSpace === 'p3' && format !== 'png') {
    throw new Error('--color-space p3 needs a .png file');
  }
  return colorSpace ?? DEFAULT_ENCODING_OPTIONS.colorSpace;
}

function validateArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  const [documentPath] = positionals;
  if (!documentPath || positionals.length > 1 || !values.out) {
    throw new Error('One document and --out are required');
  }
  const format = v.parse(
    v.picklist(EXPORT_FORMATS, '--out must end in .png, .webp or .mp4'),
    path.extname(values.out).slice(1).toLowerCase(),
  );
  if (values.size !== undefined && values['long-edge'] !== undefined) {
    throw new Error('Use either --size or --long-edge');
  }
  if (values.web && format !== 'mp4') {
    throw new Error('--web needs an .mp4 file');
  }
  const longEdgeText = values['long-edge'] ?? DEFAULT_LONG_EDGE;
  const { time, loops, ...encodingOptions } = v.parse(
    numericOptionsSchema,
    values,
  );
  return {
    documentPath: resolveFromCaller(documentPath),
    outputPath: resolveFromCaller(values.out),
    longEdge: parseEdgeOption('--long-edge', longEdgeText, format),
    exactSize:
      values.size === undefined ? null : parseSizeOption(values.size, format),
    timeSec: time,
    options: {
      ...encodingOptions,
      format,
      loopCount: loops,
      colorSpace: parseColorSpace(values['color-space'], format),
      isForWeb: values.web,
    },
  };
}

export function parseRenderArguments(args: string[]) {
  try {
    return validateArguments(args);
  } catch (error) {
    throw new UserFacingError(getErrorMessage(error), USAGE);
  }
}
