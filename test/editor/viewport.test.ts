import fc from 'fast-check';
import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import {
  applyWheelInput,
  FIT_VIEWPORT,
  getArtworkRect,
  getFitRect,
  isFitViewport,
  panViewport,
  toArtworkPosition,
  zoomViewport,
} from '../../src/screens/editor/stage/viewport';

const fitRect = { x: 40, y: 20, width: 300, height: 400 };
const focalPoint = { x: 100, y: 300 };

test('the fitted artwork leaves room for a whole handle on every side', () => {
  const length = fc.integer({ min: 120, max: 1400 });
  const aspects = fc.constantFrom(...Object.values(ASPECT_RATIO_VALUES));
  fc.assert(
    fc.property(aspects, length, length, (aspect, width, height) => {
      const rect = getFitRect(aspect, { width, height });
      const right = width - rect.x - rect.width;
      const bottom = height - rect.y - rect.height;
      expect(Math.min(rect.x, rect.y, right, bottom)).toBeGreaterThan(21.99);
    }),
    { seed: 1 },
  );
});

test('the fit viewport shows the artwork in the fitted rectangle', () => {
  expect(getArtworkRect(FIT_VIEWPORT, fitRect)).toEqual(fitRect);
});

test.each([0.6, 3, 100])(
  'zooming by %p keeps the focal point in place',
  factor => {
    const zoomed = zoomViewport(FIT_VIEWPORT, fitRect, focalPoint, factor);
    const anchor = toArtworkPosition(
      focalPoint,
      getArtworkRect(zoomed, fitRect),
    );
    expect(anchor).toEqual({ x: expect.closeTo(0.2), y: expect.closeTo(0.7) });
  },
);

test.each([
  [0.01, 0.5],
  [100, 8],
])('zooming by %p stops at %p', (factor, expectedZoom) => {
  expect(zoomViewport(FIT_VIEWPORT, fitRect, focalPoint, factor).zoom).toBe(
    expectedZoom,
  );
});

test('panning moves the artwork by the same distance at any zoom', () => {
  const zoomed = { ...FIT_VIEWPORT, zoom: 4 };
  const panned = panViewport(zoomed, fitRect, { x: 30, y: -20 });
  const before = getArtworkRect(zoomed, fitRect);
  expect(getArtworkRect(panned, fitRect)).toMatchObject({
    x: expect.closeTo(before.x + 30),
    y: expect.closeTo(before.y - 20),
  });
});

test('the artwork cannot be panned out of sight', () => {
  const panned = panViewport(FIT_VIEWPORT, fitRect, { x: 9000, y: 9000 });
  expect(getArtworkRect(panned, fitRect)).toMatchObject({ x: 190, y: 220 });
});

test('a panned viewport is not the fit viewport', () => {
  const panned = panViewport(FIT_VIEWPORT, fitRect, { x: 5, y: 0 });
  expect([FIT_VIEWPORT, panned].map(isFitViewport)).toEqual([true, false]);
});

test('one notch of a mouse wheel zooms by a modest step', () => {
  const input = {
    position: focalPoint,
    delta: { x: 0, y: -120 },
    isZoom: true,
  };
  expect(applyWheelInput(FIT_VIEWPORT, fitRect, input).zoom).toBeCloseTo(1.28);
});
