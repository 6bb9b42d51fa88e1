/** A hard-edged area at the centre of the composition. */
export function createArea(shape, overrides = {}) {
  return {
    shape,
    center: { x: 0.5, y: 0.5 },
    angle: 0,
    size: 0.25,
    feather: 0,
    inverted: false,
    ...overrides,
  };
}
