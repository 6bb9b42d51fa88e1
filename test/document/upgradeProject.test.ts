import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { projectSchema } from '../../src/document/schema';
import { PRESET_CATEGORIES } from '../../src/presets/categories';
import {
  createProjectFromPreset,
  presetSchema,
} from '../../src/presets/preset';
import { addVersion2Defaults, expectImportOf } from './expectations';
import projectV1 from './fixtures/project-v1.json';
import projectV2 from './fixtures/project-v2.json';

const parsePreset = projectTemplate =>
  v.parse(presetSchema, {
    id: 'dusk',
    name: 'Dusk',
    category: PRESET_CATEGORIES[0],
    projectTemplate,
  });

test('a version 1 project keeps every field and gains only defaults', () => {
  expect(v.parse(projectSchema, projectV1)).toEqual(
    addVersion2Defaults(projectV1),
  );
});

test('a version 2 project is parsed unchanged', () => {
  expect(v.parse(projectSchema, projectV2)).toEqual(projectV2);
});

test('a document written by release 1.0 opens', async () => {
  const archive = readFileSync(
    path.join(__dirname, 'fixtures/document-v1.huefold'),
  );
  await expectImportOf(archive, addVersion2Defaults(projectV1));
});

test("a preset's version 1 template is upgraded", () => {
  expect(parsePreset(projectV1).projectTemplate).toEqual(
    addVersion2Defaults(projectV1),
  );
});

test("a project made from a preset has the preset's folds under new ids", () => {
  const { folds } = createProjectFromPreset(parsePreset(projectV2));

  expect(folds).toEqual(
    projectV2.folds.map(fold => ({
      ...fold,
      id: expect.not.stringMatching(`^${fold.id}$`),
    })),
  );
});
