import { getVisibleRegion } from '../../src/render/visibleRegion';

const VIEW_SIZE = { width: 400, height: 500 };

test('artwork inside the view is painted whole', () => {
  const artworkRect = { x: 20, y: 30, width: 300, height: 200 };
  expect(getVisibleRegion(artworkRect, VIEW_SIZE, 2)).toEqual({
    size: { width: 600, height: 400 },
    region: { x: 0, y: 0, width: 600, height: 400 },
    destination: artworkRect,
  });
});

test('zoomed artwork is painted only where the view shows it', () => {
  const artworkRect = { x: -1000, y: -600, width: 2400, height: 1600 };
  expect(getVisibleRegion(artworkRect, VIEW_SIZE, 2)).toEqual({
    size: { width: 4800, height: 3200 },
    region: { x: 2000, y: 1200, width: 800, height: 1000 },
    destination: { x: 0, y: 0, ...VIEW_SIZE },
  });
});

test('artwork outside the view is not painted', () => {
  const artworkRect = { x: 500, y: 0, width: 100, height: 100 };
  expect(getVisibleRegion(artworkRect, VIEW_SIZE, 2)).toBeNull();
});
