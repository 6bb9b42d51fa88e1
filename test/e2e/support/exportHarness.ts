import {
  DEFAULT_ENCODING_OPTIONS,
  planExport,
} from '../../../src/export/exportPlan';
import { getFileName } from '../../../src/export/fileName';
import { expect, test } from './fixtures';

async function downloadFile(page, file) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(files => window.downloadFiles(files), [file]),
  ]);
  const path = test.info().outputPath(getFileName(file.path));
  await download.saveAs(path);
  return path;
}

/**
 * Runs the export job with no screens, and returns the local `{ path, posterPath }`.
 * `frameCount` cuts a video short.
 */
export async function exportInHarness(
  page,
  project,
  { frameCount, ...options },
) {
  await page.goto('/test/e2e/support/exportHarness.html');
  const plan = planExport(
    project,
    { ...DEFAULT_ENCODING_OPTIONS, ...options },
    0,
  );
  const output = await page.evaluate(
    exportPlan => window.runExportJob(exportPlan),
    frameCount ? { ...plan, frameCount } : plan,
  );
  expect(output).toHaveProperty('path');
  return {
    path: await downloadFile(page, output),
    posterPath: output.poster && (await downloadFile(page, output.poster)),
  };
}
