import { createCurve } from '../support/folds';
import { renderDesign } from './support/cpuRenderer';
import { createRamp, withLayers } from './support/designs';
import { getChannel, getMaxMagnitude, getSteps } from './support/pixels';

it('glass leaves no stairs on a fold that it compresses', () => {
  const fold = createCurve([
    [0.45, 0],
    [0.55, 1],
  ]);
  const design = withLayers(
    createRamp('#000000', '#FFFFFF', { folds: [fold] }),
    [{ type: 'glass', params: { strength: 1, light: 0 } }],
  );
  // The middle of the rib beside the centre, where the image of the edge is nearly vertical.
  const columns = [204, 206, 208, 210, 212, 214].map(x =>
    getChannel(
      renderDesign(design, {
        size: { width: 400, height: 400 },
        region: { x, y: 50, width: 1, height: 300 },
      }),
      0,
    ),
  );
  const crossedColumns = columns.filter(
    levels => Math.abs(levels[0] - levels.at(-1)) > 200,
  );
  expect(crossedColumns).not.toHaveLength(0);
  // With one sample a pixel, neighbouring rows differ by 29 levels.
  for (const levels of crossedColumns) {
    expect(getMaxMagnitude(getSteps(levels))).toBeLessThan(10);
  }
});
