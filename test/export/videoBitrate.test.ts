import {
  estimateVideoByteCount,
  getEncoderOptions,
} from '../../src/export/videoEncoding';
import { createLayers } from '../support/projects';
import { createLoopProject, createPlan } from './support';

const FULL_HD = { width: 1920, height: 1080 };

function createVideoPlan(layerSpecs, options = {}) {
  const project = {
    ...createLoopProject(10),
    effects: createLayers(layerSpecs),
  };
  return createPlan('mp4', { project, size: FULL_HD, ...options });
}

const estimateByteCount = (layerSpecs, options) =>
  estimateVideoByteCount(createVideoPlan(layerSpecs, options));

test('the expected size grows with the number of loops', () => {
  expect(estimateByteCount([], { loopCount: 3 })).toBeCloseTo(
    3 * estimateByteCount([]),
  );
});

test('grain raises the expected size, and animated grain more', () => {
  const stillGrainByteCount = estimateByteCount([{ type: 'grain' }]);
  expect(stillGrainByteCount).toBeGreaterThan(estimateByteCount([]));
  expect(
    estimateByteCount([{ type: 'grain', animated: true }]),
  ).toBeGreaterThan(stillGrainByteCount);
});

test('a hidden layer does not change the expected size', () => {
  expect(estimateByteCount([{ type: 'grain', visible: false }])).toBe(
    estimateByteCount([]),
  );
});

test('the bit rate stays within what phone encoders accept', () => {
  const size = { width: 3840, height: 2160 };
  const plan = createVideoPlan([{ type: 'grain', animated: true }], {
    size,
    fps: 60,
  });
  expect(getEncoderOptions(plan, size).bitsPerSecond).toBe(100e6);
});
