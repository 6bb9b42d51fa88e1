import { createRandomSource } from '../../../src/utils/random';
import {
  createLayers,
  createPoints,
  createProject,
} from '../../support/projects';

const VIVID_HEX_COLORS = [
  '#1B1464',
  '#5B2BD9',
  '#FF5FA2',
  '#2F6BFF',
  '#FFD6A5',
  '#FF7A45',
  '#00C2FF',
];

export function createRequest(design, overrides = {}) {
  return {
    design,
    timeSec: 0,
    size: { width: 48, height: 48 },
    colorSpace: 'srgb',
    ...overrides,
  };
}

/** A design without flow, from `[x, y, hex]` tuples. */
export function createDesign(pointSpecs, overrides = {}) {
  return createProject({
    points: createPoints(pointSpecs),
    flow: 0,
    ...overrides,
  });
}

/** A blend from the left edge to the right edge. */
export function createRamp(leftHex, rightHex, overrides = {}) {
  return createDesign(
    [
      [0, 0, leftHex],
      [0, 1, leftHex],
      [1, 0, rightHex],
      [1, 1, rightHex],
    ],
    overrides,
  );
}

/** A jittered square grid of vivid colours. */
export function createVividGrid(gridSize, overrides = {}) {
  const getRandom = createRandomSource(gridSize);
  const getCoordinate = index => (index + 0.3 + 0.4 * getRandom()) / gridSize;
  const pointSpecs = Array.from({ length: gridSize * gridSize }, (_, index) => [
    getCoordinate(index % gridSize),
    getCoordinate(Math.floor(index / gridSize)),
    VIVID_HEX_COLORS[index % VIVID_HEX_COLORS.length],
  ]);
  return createDesign(pointSpecs, { flow: 0.35, flowSeed: 1, ...overrides });
}

export function withLayers(design, layerSpecs) {
  return { ...design, effects: createLayers(layerSpecs) };
}
