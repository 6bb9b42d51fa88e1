import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  isLayerMoving,
  moveLayer,
  resetLayer,
  setLayerOpacity,
  setLayerParameter,
  startLayerAnimation,
  stopLayerAnimation,
  toggleLayerVisibility,
} from '../../src/edits/effectLayers';
import { setAreaShape } from '../../src/edits/layerAreas';
import { updateMotion } from '../../src/edits/motion';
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
  expect(getStack(addLayer(project, 'warp', 'new'))).toEqual([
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
  expect(getStack(addLayer(sparseProject, 'warp', 'new'))).toEqual([
    '0 blur',
    '1 warp',
  ]);
});

test('a duplicate lies directly above its original, with its own id', () => {
  const edited = duplicateLayer(project, 'layer-0', 'copy');
  expect(getStack(edited)).toEqual(['0 blur', '1 blur', '2 glass', '3 grain']);
  expect(edited.effects[1]).toEqual({
    ...project.effects[0],
    id: 'copy',
    order: 1,
  });
});

test('deleting a layer renumbers the rest', () => {
  expect(getStack(deleteLayer(project, 'layer-1'))).toEqual([
    '0 blur',
    '1 grain',
  ]);
});

test.each([
  ['layer-0', 2, ['0 glass', '1 grain', '2 blur']],
  ['layer-2', 1, ['0 blur', '1 grain', '2 glass']],
  ['layer-1', -1, ['0 glass', '1 blur', '2 grain']],
])('%s moves to index %i', (layerId, targetIndex, expected) => {
  expect(getStack(moveLayer(project, layerId, targetIndex))).toEqual(expected);
});

test('hiding a layer leaves the others visible', () => {
  const { effects } = toggleLayerVisibility(project, 'layer-1');
  expect(effects.map(layer => layer.visible)).toEqual([true, false, true]);
});

test('editing a duplicate leaves its original alone', () => {
  const duplicated = duplicateLayer(project, 'layer-0', 'copy');
  const [original, copy] = setLayerParameter(
    duplicated,
    'copy',
    'amount',
    0.3,
  ).effects;
  expect([original.params.amount, copy.params.amount]).toEqual([0.2, 0.3]);
});

test('a reset restores the default opacity and parameters', () => {
  expect(resetLayer(project, 'layer-0').effects[0]).toEqual({
    ...project.effects[0],
    opacity: 1,
    params: {},
  });
});

test.each([
  ['added', addLayer(fullProject, 'blur', 'new')],
  ['duplicated', duplicateLayer(fullProject, 'layer-0', 'copy')],
])('a thirteenth layer cannot be %s', (_, edited) => {
  expect(edited).toBe(fullProject);
});

test.each([
  ['moving the top layer up', moveLayer(project, 'layer-2', 3)],
  ['setting the same opacity', setLayerOpacity(project, 'layer-0', 0.5)],
  [
    'setting an absent parameter to its default',
    setLayerParameter(project, 'layer-2', 'amount', defaultGrainAmount),
  ],
  ['resetting a default layer', resetLayer(project, 'layer-1')],
  ['deleting an unknown layer', deleteLayer(project, 'unknown')],
])('%s returns the same project', (_, edited) => {
  expect(edited).toBe(project);
});

test('a reset removes the area and the animation', () => {
  const edited = startLayerAnimation(
    setAreaShape(project, 'layer-1', 'half'),
    'layer-1',
  );
  expect(resetLayer(edited, 'layer-1').effects).toEqual(project.effects);
});

test.each([{ enabled: false }, { enabled: true, intensity: 0 }])(
  'an animated layer moves even if motion was %j',
  changes => {
    const { effects, motion } = startLayerAnimation(
      updateMotion(project, changes),
      'layer-1',
    );
    expect(isLayerMoving(effects[1], motion)).toBe(true);
  },
);

test('stopping the animation of a layer leaves the motion of the design', () => {
  const started = startLayerAnimation(project, 'layer-1');
  expect(stopLayerAnimation(started, 'layer-1')).toMatchObject({
    effects: [{}, { animated: false }, {}],
    motion: started.motion,
  });
});
