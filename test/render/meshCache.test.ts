import { parseHexColor } from '../../src/color/hex';
import {
  createMeshCache,
  getSolvedMesh,
} from '../../src/render/mesh/meshCache';
import { createMeshScene } from '../../src/render/mesh/meshScene';
import { createRing } from '../support/folds';
import { createLayers } from '../support/projects';
import { createVividGrid } from './support/designs';

const DESIGN = createVividGrid(3, { folds: [createRing([0.5, 0.5], 0.3)] });

function isSolvedAgain(changes) {
  const cache = createMeshCache();
  const copy = JSON.parse(JSON.stringify({ ...DESIGN, ...changes }));
  const [first, second] = [DESIGN, copy].map(design =>
    getSolvedMesh(cache, createMeshScene(design), 'srgb'),
  );
  return first !== second;
}

it.each([
  ['nothing', {}],
  ['its effects', { effects: createLayers([{ type: 'grain' }]) }],
  ['its framing', { frame: { ...DESIGN.frame, scale: 2, rotation: 30 } }],
])(
  'a copy of a design that differs in %s reuses the solved mesh',
  (_name, changes) => {
    expect(isSolvedAgain(changes)).toBe(false);
  },
);

it.each([
  ['a point', { points: DESIGN.points.with(0, { ...DESIGN.points[0], x: 0 }) }],
  ['a fold', { folds: [{ ...DESIGN.folds[0], shadow: 1 }] }],
  ['the softness', { softness: 0.1 }],
  ['the fill', { backgroundColor: parseHexColor('#123456') }],
  ["the composition's aspect", { frame: { ...DESIGN.frame, aspect: 3 } }],
])('a change to %s solves the mesh again', (_name, changes) => {
  expect(isSolvedAgain(changes)).toBe(true);
});
