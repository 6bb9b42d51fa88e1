import type { Page } from '@playwright/test';
import { getButton } from '../app';
import { tourCanvas } from './canvasSection';
import { tourColors } from './colorsSection';
import {
  tourMesh,
  tourMotion,
  tourPreview,
  tourUnsaved,
} from './editorSections';
import { tourEffects } from './effectsSection';
import { tourExport } from './exportSection';
import { tourFolds } from './foldsSection';
import {
  tourGallery,
  tourImport,
  tourPresets,
  tourSettings,
} from './homeSections';
import { createTourProjects, storeProjects } from './samples';
import type { TourSection, VisitStop } from './stop';

const SECTIONS = {
  gallery: tourGallery,
  presets: tourPresets,
  import: tourImport,
  settings: tourSettings,
  mesh: tourMesh,
  folds: tourFolds,
  colors: tourColors,
  motion: tourMotion,
  canvas: tourCanvas,
  preview: tourPreview,
  export: tourExport,
  unsaved: tourUnsaved,
  effects: tourEffects,
} satisfies Record<string, TourSection>;

type SectionName = keyof typeof SECTIONS;

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

/**
 * Visits every screen, sheet, dialog and state through the app's own controls.
 * `page` must show the app from `openApp`, with no projects, at a phone's size.
 */
export async function runTour(
  page: Page,
  visitStop: VisitStop,
  sectionNames = SECTION_NAMES,
): Promise<void> {
  await getButton(page, 'Blank').waitFor();
  if (sectionNames.includes('gallery')) {
    await visitStop('gallery-empty');
  }
  await storeProjects(page, createTourProjects());
  for (const name of sectionNames) {
    await SECTIONS[name](page, visitStop);
  }
}
