import { mapToCanvas } from '../../src/composition/framing';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { renderDesign } from './support/cpuRenderer';
import { createVividGrid } from './support/designs';
import {
  compareImages,
  createFlatImage,
  cropImage,
  getChannel,
  getStandardDeviation,
} from './support/pixels';

function createFramedDesign(frame) {
  return createVividGrid(3, {
    aspectRatio: '1:1',
    frame: { ...DEFAULT_FRAME, ...frame },
  });
}

it.each([
  { fit: 'contain' },
  { fit: 'cover', scale: 0.5, mirrored: true },
  { fit: 'contain', scale: 0.25, rotation: 50, offsetX: 0.2, offsetY: -0.1 },
  { fit: 'stretch', scale: 0.4, rotation: -110 },
])('frame %j draws each colour at its mapped position', frame => {
  const design = createFramedDesign(frame);
  const size = { width: 7680, height: 4320 };

  design.points.forEach(({ color, ...point }) => {
    const { x, y } = mapToCanvas(design, size, point);
    const image = renderDesign(design, {
      size,
      region: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
    });
    const expected = [color.r, color.g, color.b, 1].map(value =>
      Math.round(255 * value),
    );
    expect(
      compareImages(image, createFlatImage(image, expected)).max,
    ).toBeLessThanOrEqual(2);
  });
});

it('the plane far outside the composition keeps varied colours', () => {
  const image = renderDesign(
    createFramedDesign({ fit: 'contain', scale: 0.25 }),
    { size: { width: 84, height: 36 } },
  );
  const topRow = cropImage(image, { x: 0, y: 0, width: 84, height: 1 });
  const deviations = [0, 1, 2].map(channel =>
    getStandardDeviation(getChannel(topRow, channel)),
  );

  expect(Math.max(...deviations)).toBeGreaterThan(30);
});
