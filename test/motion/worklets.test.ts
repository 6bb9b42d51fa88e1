import { animatePoints } from '../../src/composition/animatePoints';
import { shiftColors } from '../../src/composition/animate/colorShift';
import { MOTION_STYLES } from '../../src/motion/registry';
import { getPreviewUniforms } from '../../src/screens/editor/motion/stylePreviewShader';
import { uiRuntime } from '../native/support/uiThread';
import { createCurve, createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';

const RECT = { x: 4, y: 4, width: 36, height: 36 };
const FOLDS = [
  createRing([0.3, 0.3], 0.1),
  createRing([0.7, 0.4], 0.15),
  createCurve(
    [
      [0, 0.9],
      [1, 0.8],
    ],
    { pinned: true },
  ),
];

describe.each(MOTION_STYLES)('%s', style => {
  const design = createAnimatedProject(
    { style, colorShift: 1 },
    { folds: FOLDS },
  );

  test.each([
    ['animatePoints', animatePoints, [design, RECT, 1.3, design.points]],
    ['shiftColors', shiftColors, [design, 1.3]],
    ['getPreviewUniforms', getPreviewUniforms, [design, style, RECT, 0.3]],
  ])('%s gives the same result on the UI runtime', (_, worklet, parameters) => {
    expect(uiRuntime.runWorklet(worklet, ...parameters)).toEqual(
      worklet(...parameters),
    );
  });
});
