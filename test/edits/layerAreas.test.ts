import { setLayerParameter } from '../../src/edits/effectLayers';
import { createHistory, recordEdit, undoEdit } from '../../src/edits/history';
import { setAreaShape, updateArea } from '../../src/edits/layerAreas';
import { AREA_SHAPES } from '../../src/effects/layerArea';
import { renderDesign } from '../render/support/cpuRenderer';
import { compareImages } from '../render/support/pixels';
import { createLayers, createProject } from '../support/projects';

const project = createProject({
  effects: createLayers([
    { type: 'vignette' },
    { type: 'grain', params: { size: 1 } },
  ]),
});

test('a new area is feathered for a Vignette and hard for Grain', () => {
  const feathers = project.effects.map(
    ({ id }, index) =>
      setAreaShape(project, id, 'half').effects[index].area.feather,
  );
  expect(feathers).toEqual([0.5, 0]);
});

test('another shape keeps the placement', () => {
  const changes = { center: { x: 0.2, y: 0.7 }, angle: 30, inverted: true };
  const placed = updateArea(
    setAreaShape(project, 'layer-0', 'half'),
    'layer-0',
    changes,
  );
  expect(setAreaShape(placed, 'layer-0', 'band').effects[0].area).toMatchObject(
    { ...changes, shape: 'band' },
  );
});

test('Whole removes the area', () => {
  const confined = setAreaShape(project, 'layer-0', 'circle');
  expect(setAreaShape(confined, 'layer-0', 'whole')).toStrictEqual(project);
});

test('a layer without an area ignores changes to it', () => {
  expect(updateArea(project, 'layer-0', { feather: 1 })).toBe(project);
});

test.each([
  ...AREA_SHAPES.map(shape => [
    `the area ${shape}`,
    setAreaShape(project, 'layer-0', shape),
  ]),
  ...[1, 2, 3].map(style => [
    `Grain style ${style}`,
    setLayerParameter(project, 'layer-1', 'style', style),
  ]),
])('undoing %s restores every pixel on the same painter', (_, edited) => {
  const request = {
    size: { width: 200, height: 200 },
    region: { x: 0, y: 90, width: 200, height: 4 },
  };
  const undone = undoEdit(
    recordEdit(createHistory(project), edited, 'Edit', null),
  ).project;
  const [before, after, restored] = [project, edited, undone].map(design =>
    renderDesign(design, request),
  );
  expect(compareImages(before, after).mean).toBeGreaterThan(1);
  expect(compareImages(before, restored).max).toBe(0);
});
