import { parseHexColor } from '../../src/color/hex';
import { createBlankProject } from '../../src/document/blankProject';

/** Builds points from `[x, y, hex or Color]` tuples. */
export function createPoints(specs) {
  return specs.map(([x, y, color], index) => ({
    id: `point-${index}`,
    x,
    y,
    color: typeof color === 'string' ? parseHexColor(color) : color,
    influence: 1,
  }));
}

/** Builds layers from `{ type, ...overrides }` objects, bottom layer first. */
export function createLayers(specs) {
  return specs.map((spec, order) => ({
    id: `layer-${order}`,
    visible: true,
    order,
    opacity: 1,
    params: {},
    ...spec,
  }));
}

export function createProject(overrides = {}) {
  return { ...createBlankProject(), ...overrides };
}

/** A project of one colour, given as hex or as a `Color`. */
export function createFlatProject(color, overrides = {}) {
  const points = createPoints([
    [0, 0, color],
    [1, 0, color],
    [0, 1, color],
    [1, 1, color],
  ]);
  return createProject({
    points,
    palette: [points[0].color],
    meshCols: 2,
    meshRows: 2,
    ...overrides,
  });
}
