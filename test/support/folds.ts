const DEFAULT_SETTINGS = {
  sharpness: 1,
  fade: 0,
  shadow: 0,
  light: 0,
  flipped: false,
  pinned: false,
};

/** A curve through `[x, y]` tuples. */
export function createCurve(handleSpecs, overrides = {}) {
  const handles = handleSpecs.map(([x, y]) => ({ x, y }));
  return {
    id: 'curve',
    shape: 'curve',
    handles,
    ...DEFAULT_SETTINGS,
    ...overrides,
  };
}

export function createRing([x, y], radius, overrides = {}) {
  return {
    id: 'ring',
    shape: 'ring',
    center: { x, y },
    radius,
    ...DEFAULT_SETTINGS,
    ...overrides,
  };
}
