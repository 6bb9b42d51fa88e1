import fc from 'fast-check';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { getAreaGeometry, placeArea } from '../../src/render/areaGeometry';
import { areaArbitrary } from './support/arbitraries';
import { createArea } from './support/areas';

const SQUARE = { width: 100, height: 100 };

function createFraming(frame) {
  return { aspectRatio: '1:1', frame: { ...DEFAULT_FRAME, ...frame } };
}

function expectPosition(position, x, y) {
  expect(position).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
}

it('an area turns and scales with the frame', () => {
  const { center, normal, radius } = getAreaGeometry(
    createArea('band', { center: { x: 0.6, y: 0.5 } }),
    createFraming({ rotation: 90, scale: 2 }),
    SQUARE,
  );
  expectPosition(center, 50, 70);
  expectPosition(normal, 0, 1);
  expect(radius).toBeCloseTo(50);
});

it('a mirrored frame moves a Half to the other side', () => {
  const framing = createFraming({ mirrored: true });
  expectPosition(
    getAreaGeometry(createArea('half'), framing, SQUARE).normal,
    -1,
    0,
  );
});

it('placeArea inverts getAreaGeometry', () => {
  const size = { width: 320, height: 180 };
  const frameArbitrary = fc.record({
    fit: fc.constantFrom('stretch', 'cover', 'contain'),
    rotation: fc.nat(359),
    mirrored: fc.boolean(),
  });
  const property = fc.property(areaArbitrary, frameArbitrary, (area, frame) => {
    const framing = createFraming(frame);
    const geometry = getAreaGeometry(area, framing, size);
    const placed = placeArea(createArea(area.shape), framing, size, geometry);
    expectPosition(placed.center, area.center.x, area.center.y);
    expect((placed.angle + 1) % 360).toBeCloseTo(area.angle + 1);
    expect(placed.size).toBeCloseTo(area.size);
  });
  fc.assert(property, { seed: 1 });
});
