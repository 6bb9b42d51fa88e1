import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  moveLayer,
  resetLayer,
  setLayerOpacity,
  setLayerParameter,
  toggleLayerVisibility,
} from '../../src/edits/effectLayers';
import { EFFECTS } from '../../src/effects/registry';
import { createLayers, createProject } from '../support/projects';

const project = createProject({
  effects: createLayers([
    { type: 'blur', opacity: 0.5, params: { amount: 0.2 } },
    { type: 'glass' },
    { type: 'grain' },
  ]),
});
const fullProject = createProject({
  effects: createLayers(Array(12).fill({ type: 'grain' })),
});
const defaultGrainAmount = EFFECTS.grain.parameters.amount.defaultValue;

function getStack({ effects }) {
  return effects.map(({ order, type }) => `${order} ${type}`);
}

test('a new layer goes on top', () => {
  expect(getStack(addLayer('warp', 'new')(project))).toEqual([
    '0 blur',
    '1 glass',
    '2 grain',
    '3 warp',
  ]);
});

test('a new layer goes on top when the stored orders have gaps', () => {
  const sparseProject = createProject({
    effects: createLayers([{ type: 'blur', order: 40 }]),
  });
  expect(getStack(addLayer('warp', 'new')(sparseProject))).toEqual([
    '0 blur',
    '1 warp',
  ]);
});

test('a duplicate lies directly above its original, with its own id', () => {
  const edited = duplicateLayer('layer-0', 'copy')(project);
  expect(getStack(edited)).toEqual(['0 blur', '1 blur', '2 glass', '3 grain']);
  expect(edited.effects[1]).toEqual({
    ...project.effects[0],
    id: 'copy',
    order: 1,
  });
});

test('deleting a layer renumbers the rest', () => {
  expect(getStack(deleteLayer('layer-1')(project))).toEqual([
    '0 blur',
    '1 grain',
  ]);
});

test.each([
  ['layer-0', 2, ['0 glass', '1 grain', '2 blur']],
  ['layer-2', 1, ['0 blur', '1 grain', '2 glass']],
  ['layer-1', -1, ['0 glass', '1 blur', '2 grain']],
])('%s moves to index %i', (layerId, targetIndex, expected) => {
  expect(getStack(moveLayer(layerId, targetIndex)(project))).toEqual(expected);
});

test('hiding a layer leaves the others visible', () => {
  const { effects } = toggleLayerVisibility('layer-1')(project);
  expect(effects.map(layer => layer.visible)).toEqual([true, false, true]);
});

test('editing a duplicate leaves its original alone', () => {
  const duplicated = duplicateLayer('layer-0', 'copy')(project);
  const [original, copy] = setLayerParameter(
    'copy',
    'amount',
    0.3,
  )(duplicated).effects;
  expect([original.params.amount, copy.params.amount]).toEqual([0.2, 0.3]);
});

test('a reset restores the default opacity and parameters', () => {
  expect(resetLayer('layer-0')(project).effects[0]).toEqual({
    ...project.effects[0],
    opacity: 1,
    params: {},
  });
});

test.each([
  ['added', addLayer('blur', 'new')],
  ['duplicated', duplicateLayer('layer-0', 'copy')],
])('a thirteenth layer cannot be %s', (_, edit) => {
  expect(edit(fullProject)).toBe(fullProject);
});

test.each([
  ['moving the top layer up', moveLayer('layer-2', 3)],
  ['setting the same opacity', setLayerOpacity('layer-0', 0.5)],
  [
    'setting an absent parameter to its default',
    setLayerParameter('layer-2', 'amount', defaultGrainAmount),
  ],
  ['resetting a default layer', resetLayer('layer-1')],
  ['deleting an unknown layer', deleteLayer('unknown')],
])('%s returns the same project', (_, edit) => {
  expect(edit(project)).toBe(project);
});
