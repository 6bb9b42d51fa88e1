import type { Page } from '@playwright/test';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { assertDocumentSize, readDocument } from '../../src/document/archive';
import { getPixelSize } from '../../src/document/aspectRatio';
import {
  CANNOT_OPEN_HEADLINE,
  NEWER_VERSION_HEADLINE,
} from '../../src/document/errors';
import type { Project } from '../../src/document/types';
import { EXPORT_FAILED_MESSAGE } from '../../src/export/exportErrors';
import { planExport, type ExportPlan } from '../../src/export/exportPlan';
import {
  describeStepDown,
  formatByteCount,
  formatSize,
  MOTION_OFF_MESSAGE,
} from '../../src/export/labels';
import type { ExportOutput } from '../../src/export/runExport';
import { createVideoSnippet } from '../../src/export/videoSnippet';
import type { OutputFile } from '../../src/services/fileExchange';
import { toUserFacingError, UserFacingError } from '../../src/utils/errors';
import { runWithBrowser } from './browserHost';
import { parseRenderArguments } from './renderArguments';
import { getToolErrorText } from './renderErrors';

async function readProject(documentPath: string): Promise<Project> {
  try {
    assertDocumentSize((await stat(documentPath)).size);
    const document = await readDocument(await readFile(documentPath));
    if (document.kind === 'newer') {
      throw new UserFacingError(
        NEWER_VERSION_HEADLINE,
        'Update Huefold to export this design.',
      );
    }
    return document.project;
  } catch (error) {
    throw toUserFacingError(error, CANNOT_OPEN_HEADLINE);
  }
}

async function downloadFile(page: Page, file: OutputFile, outputPath: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(files => window.downloadFiles(files), [file]),
  ]);
  await download.saveAs(outputPath);
}

function getPosterPath(videoPath: string): string {
  return videoPath.replace(/\.mp4$/i, '-poster.webp');
}

function exportInBrowser(
  plan: ExportPlan,
  outputPath: string,
): Promise<ExportOutput> {
  return runWithBrowser(async ({ browser, baseUrl }) => {
    const page = await browser.newPage();
    page.setDefaultTimeout(0);
    await page.goto(`${baseUrl}dev/tools/pages/exportRunner.html`);
    const result = await page.evaluate(
      exportPlan => window.runExportJob(exportPlan),
      plan,
    );
    if ('message' in result) {
      throw new UserFacingError(result.message, result.detail);
    }
    await downloadFile(page, result, outputPath);
    if (result.poster) {
      await downloadFile(page, result.poster, getPosterPath(outputPath));
    }
    return result;
  });
}

async function renderDocument(args: string[]): Promise<void> {
  const { documentPath, outputPath, longEdge, exactSize, timeSec, options } =
    parseRenderArguments(args);
  const project = await readProject(documentPath);
  if (options.format === 'mp4' && !project.motion.enabled) {
    console.log(MOTION_OFF_MESSAGE);
  }
  const size = exactSize ?? getPixelSize(project.aspectRatio, longEdge);
  const output = await exportInBrowser(
    planExport(project, { ...options, size }, timeSec),
    outputPath,
  );
  const stepDown = describeStepDown('Exported', size, output.size);
  if (stepDown) {
    console.log(`${stepDown.message}\n${stepDown.detail}`);
  }
  console.log(
    `${outputPath}: ${formatSize(output.size)}, ${formatByteCount(output.byteCount)}`,
  );
  if (output.poster) {
    const posterPath = getPosterPath(outputPath);
    const snippet = createVideoSnippet({
      name: project.name,
      size: output.size,
      videoPath: path.basename(outputPath),
      posterPath: path.basename(posterPath),
    });
    console.log(`${posterPath}: poster\n\n${snippet}`);
  }
}

renderDocument(process.argv.slice(2)).catch((error: unknown) => {
  const { message, detail } = getToolErrorText(
    toUserFacingError(error, EXPORT_FAILED_MESSAGE),
  );
  console.error(`${message}\n${detail}`);
  process.exitCode = 1;
});
