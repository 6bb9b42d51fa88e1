import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import {
  getExportSheet,
  openExportSheet,
  waitForExportResult,
} from '../../../dev/automation/exportSheet';
import { getButton } from './app';

export * from '../../../dev/automation/exportSheet';

const MAX_OUTPUT_BYTE_COUNT = 2 ** 30;

/** Waits for the result, taps Save to Files and returns `{ path, fileName }`. */
export async function saveExportResult(page) {
  await waitForExportResult(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(getExportSheet(page), 'Save to Files').tap(),
  ]);
  return {
    path: await download.path(),
    fileName: download.suggestedFilename(),
  };
}

/** Exports from the Editor through the sheet, and returns `{ path, fileName }`. */
export async function exportFile(page, choices) {
  const sheet = await openExportSheet(page, choices);
  await getButton(sheet, 'Render').tap();
  return saveExportResult(page);
}

export function listStoredExports(page) {
  return page.evaluate(() => window.services.files.listFiles('exports'));
}

function createDecodedImage(pixels, width, height) {
  const getPixel = (x, y) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
  return { pixels, width, height, getPixel };
}

/** Decodes to RGBA as stored, without applying the file's profile. */
export async function decodeImage(path) {
  const { data, info } = await sharp(path, { ignoreIcc: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return createDecodedImage(data, info.width, info.height);
}

/** Returns ffprobe's description of the video stream. */
export function probeVideo(path) {
  const json = execFileSync('ffprobe', [
    ...'-v error -show_streams -of json'.split(' '),
    path,
  ]);
  return JSON.parse(json.toString()).streams[0];
}

function decodeRawVideo(path, filter, pixelFormat) {
  const outputOptions = `-sws_flags accurate_rnd+full_chroma_int -vf ${filter} -fps_mode passthrough -f rawvideo -pix_fmt ${pixelFormat} -`;
  return execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', path, ...outputOptions.split(' ')],
    {
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    },
  );
}

/** Decodes the frames at the ascending `frameIndices` (all by default) to RGBA. */
export function decodeVideoFrames(path, frameIndices?) {
  const { width, height } = probeVideo(path);
  const selection =
    frameIndices?.map(index => `eq(n,${index})`).join('+') ?? '1';
  const bytes = decodeRawVideo(path, `select='${selection}'`, 'rgba');
  const frameByteCount = width * height * 4;
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) =>
    createDecodedImage(
      bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount),
      width,
      height,
    ),
  );
}

/** Returns the first frame's luma plane as stored. */
export function decodeLumaPlane(path) {
  const { width, height } = probeVideo(path);
  return decodeRawVideo(path, "select='eq(n,0)'", 'yuv420p').subarray(
    0,
    width * height,
  );
}

export function getMeanDifference(firstValues, secondValues) {
  let total = 0;
  for (let index = 0; index < firstValues.length; index++) {
    total += Math.abs(firstValues[index] - secondValues[index]);
  }
  return total / firstValues.length;
}

/** Returns the largest difference between any RGBA value and `expectedPixel`. */
export function getMaxDeviation(pixels, expectedPixel) {
  let maxDeviation = 0;
  for (let index = 0; index < pixels.length; index++) {
    maxDeviation = Math.max(
      maxDeviation,
      Math.abs(pixels[index] - expectedPixel[index % 4]),
    );
  }
  return maxDeviation;
}
