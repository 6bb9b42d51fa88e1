import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import type { Project } from '../../../src/document/types';
import { getPresets } from '../../../src/presets/catalog';
import { createProjectFromPreset } from '../../../src/presets/preset';
import { selectTab } from '../app';

const MODIFICATION_INTERVAL_MS = 22 * 60 * 60 * 1000;

export const EDITED_DESIGN_NAME = 'Launch slide';
export const LONG_DESIGN_NAME =
  'Autumn campaign header for the landing page, second draft';

export function createSampleProject(
  presetId: string,
  overrides: Partial<Project> = {},
): Project {
  const preset = getPresets().find(({ id }) => id === presetId);
  if (!preset) {
    throw new Error(`No preset has the id "${presetId}"`);
  }
  return {
    ...createProjectFromPreset(preset, overrides.aspectRatio),
    ...overrides,
  };
}

export function createTourProjects(): Project[] {
  return [
    createSampleProject('afterglow', {
      name: EDITED_DESIGN_NAME,
      aspectRatio: '4:5',
      effects: [],
    }),
    createSampleProject('ember', { name: LONG_DESIGN_NAME }),
    createSampleProject('sorbet', { name: 'خلفية الغروب' }),
    createSampleProject('borealis', { name: 'Story loop' }),
  ];
}

/** Stores `projects`, the first as the newest, and shows them in the Gallery. */
export async function storeProjects(
  page: Page,
  projects: Project[],
): Promise<void> {
  const datedProjects = projects.map((project, index) => ({
    ...project,
    updatedAt: new Date(
      Date.now() - index * MODIFICATION_INTERVAL_MS,
    ).toISOString(),
  }));
  for (const datedProject of datedProjects) {
    await page.evaluate(
      project => window.services.projects.put(project),
      datedProject,
    );
  }
  // The Gallery lists the projects again when it regains the focus.
  await selectTab(page, 'Settings');
  await selectTab(page, 'Gallery');
  await page
    .getByRole('button', { name: /^Options for / })
    .first()
    .waitFor();
}

export function createNewerDocument(): Buffer {
  const project = createSampleProject('sorbet');
  const json = JSON.stringify({
    ...project,
    schemaVersion: project.schemaVersion + 1,
  });
  return Buffer.from(zipSync({ 'project.json': strToU8(json) }));
}
