import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { hasMovement } from '../../src/composition/animatePoints';
import { ASPECT_RATIOS } from '../../src/document/aspectRatio';
import { projectSchema } from '../../src/document/schema';
import { upgradeProject } from '../../src/document/upgradeProject';
import { getCounterpartAppearance } from '../../src/edits/counterpart/createCounterpart';
import { EFFECTS } from '../../src/effects/registry';
import { getPresets } from '../../src/presets/catalog';
import { PRESET_CATEGORIES } from '../../src/presets/categories';
import { COLOR_FAMILY_TERMS } from '../../src/presets/colorFamilies';
import { createProjectFromPreset } from '../../src/presets/preset';
import { searchPresets } from '../../src/presets/search';
import { getMaxHueError } from '../support/shades';
import releasedIds from './releasedIds.json';
import { getNames } from './samplePresets';

const DATA_DIRECTORY = path.join(__dirname, '../../src/presets/data');

/** In OKLab units. Covers the rounding of stored channels to three decimals. */
const MAX_HUE_ERROR = 0.005;

const presets = getPresets();
const templates = presets.map(preset => preset.projectTemplate);

function isValidParameter(parameter, value) {
  switch (parameter?.kind) {
    case 'range':
      return value >= parameter.min && value <= parameter.max;
    case 'choice':
      return parameter.options[value] !== undefined;
    case 'seed':
      return Number.isInteger(value);
    default:
      return false;
  }
}

/** Every Grain style after Film is a print style. */
function hasAreaOrPrintStyle({ type, params, area }) {
  return area !== undefined || (type === 'grain' && params.style > 0);
}

/** Returns `value` and every object nested in it. */
function collectObjects(value) {
  return typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(collectObjects)]
    : [];
}

describe('the catalogue', () => {
  test('has at least 96 presets', () => {
    expect(presets.length).toBeGreaterThanOrEqual(96);
  });

  test.each(PRESET_CATEGORIES)('has at least 12 %s presets', category => {
    const members = presets.filter(preset => preset.category === category);
    expect(members.length).toBeGreaterThanOrEqual(12);
  });

  test('keeps every released id', () => {
    const ids = presets.map(preset => preset.id);
    expect(releasedIds.filter(id => !ids.includes(id))).toEqual([]);
  });

  test('loads every JSON file, and the schema drops no field', () => {
    const storedPresets = readdirSync(DATA_DIRECTORY)
      .filter(fileName => !fileName.startsWith('.'))
      .flatMap(fileName =>
        JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')),
      );
    const indexById = list =>
      Object.fromEntries(list.map(preset => [preset.id, preset]));
    // Parsing also adds the defaults of absent fields.
    const expectedPresets = storedPresets.map(preset => ({
      ...preset,
      projectTemplate: upgradeProject(preset.projectTemplate),
    }));
    expect(presets).toHaveLength(expectedPresets.length);
    expect(indexById(presets)).toMatchObject(indexById(expectedPresets));
  });

  test.each([
    ['id', preset => preset.id],
    ['name', preset => preset.name],
    [
      'palette',
      preset =>
        preset.projectTemplate.palette
          .map(({ r, g, b }) => [r, g, b])
          .sort()
          .join(),
    ],
    [
      'point layout',
      preset =>
        preset.projectTemplate.points
          .map(({ x, y }) => [x.toFixed(1), y.toFixed(1)])
          .sort()
          .join(),
    ],
  ])('gives each preset its own %s', (_field, getKey) => {
    expect(new Set(presets.map(getKey)).size).toBe(presets.length);
  });

  test.each([
    ['a third are animated', 1 / 3, ({ motion }) => hasMovement(motion)],
    ['half use effects', 1 / 2, ({ effects }) => effects.length > 0],
    [
      'an eighth use P3 colours',
      1 / 8,
      ({ palette }) => palette.some(swatch => swatch.space === 'p3'),
    ],
  ])('at least %s', (_description, minFraction, predicate) => {
    expect(
      templates.filter(predicate).length / templates.length,
    ).toBeGreaterThanOrEqual(minFraction);
  });

  test.each([
    [24, 'use folds', ({ folds }) => folds.length > 0],
    [
      8,
      'use an area or a print style',
      ({ effects }) => effects.some(hasAreaOrPrintStyle),
    ],
  ])('at least %i %s', (minCount, _description, predicate) => {
    expect(templates.filter(predicate).length).toBeGreaterThanOrEqual(minCount);
  });

  // test/e2e/calmPresets.spec.ts measures their contrast on WebGL.
  test.each(['light', 'dark'])(
    'has at least 8 calm %s backgrounds',
    appearance => {
      const matches = presets.filter(
        ({ tags, projectTemplate }) =>
          tags?.includes('calm') &&
          getCounterpartAppearance(projectTemplate) !== appearance,
      );
      expect(matches.length).toBeGreaterThanOrEqual(8);
    },
  );

  test('tags every preset', () => {
    expect(getNames(presets.filter(({ tags }) => !tags?.length))).toEqual([]);
  });

  test('shows every aspect ratio', () => {
    const ratios = templates.map(template => template.aspectRatio);
    expect(new Set(ratios)).toEqual(new Set(ASPECT_RATIOS));
  });

  test.each(Object.keys(COLOR_FAMILY_TERMS))(
    'has a preset for the search "%s"',
    family => {
      expect(searchPresets(presets, family)).not.toEqual([]);
    },
  );
});

describe('every template', () => {
  test.each([
    [
      'has 3 to 8 swatches',
      ({ palette }) => palette.length >= 3 && palette.length <= 8,
    ],
    [
      'uses each of its swatches',
      ({ palette, points }) =>
        palette.every((_, index) =>
          points.some(point => point.swatchIndex === index),
        ),
    ],
    [
      'assigns each point to a swatch',
      ({ palette, points }) =>
        points.every(point => point.swatchIndex in palette),
    ],
    [
      'keeps each point in the hue of its swatch',
      template => getMaxHueError(template) <= MAX_HUE_ERROR,
    ],
    [
      'moves once its motion is switched on',
      ({ motion }) => hasMovement({ ...motion, enabled: true }),
    ],
    [
      'keeps its rings round in every shape',
      ({ folds, frame }) =>
        frame.fit !== 'stretch' || folds.every(fold => fold.shape !== 'ring'),
    ],
    [
      'sets only effect parameters that exist, within their ranges',
      ({ effects }) =>
        effects.every(({ type, params }) =>
          Object.entries(params).every(([key, value]) =>
            isValidParameter(EFFECTS[type].parameters[key], value),
          ),
        ),
    ],
  ])('%s', (_description, isValid) => {
    expect(
      getNames(presets.filter(preset => !isValid(preset.projectTemplate))),
    ).toEqual([]);
  });
});

describe('createProjectFromPreset', () => {
  const preset = presets.find(
    ({ projectTemplate: { effects, motion } }) =>
      effects.length > 1 && motion.enabled,
  );
  const template = preset.projectTemplate;

  test('copies the whole template and records its source', () => {
    const ignoreId = item => ({ ...item, id: expect.any(String) });
    expect(createProjectFromPreset(preset)).toEqual({
      ...ignoreId(template),
      name: preset.name,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      points: template.points.map(ignoreId),
      folds: template.folds.map(ignoreId),
      effects: template.effects.map(ignoreId),
      sourcePresetId: preset.id,
    });
  });

  test('gives the project, its points, folds and layers fresh ids', () => {
    const ids = [
      template,
      createProjectFromPreset(preset),
      createProjectFromPreset(preset),
    ]
      .flatMap(project => [
        project,
        ...project.points,
        ...project.folds,
        ...project.effects,
      ])
      .map(item => item.id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('shares no object with the preset, so no edit can reach it', () => {
    const templateObjects = new Set(collectObjects(template));
    const projectObjects = collectObjects(createProjectFromPreset(preset));
    expect(
      projectObjects.filter(object => templateObjects.has(object)),
    ).toEqual([]);
  });

  test('applies a chosen aspect ratio', () => {
    const project = createProjectFromPreset(preset, '21:9');
    expect(v.parse(projectSchema, project).aspectRatio).toBe('21:9');
  });
});
