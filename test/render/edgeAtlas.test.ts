import { Skia } from '@shopify/react-native-skia';
import { createPainter, disposePainter } from '../../src/render/painter';
import { planDetail } from '../../src/render/planDetail';
import { planFrame } from '../../src/render/planFrame';
import { createCurve, createRing } from '../support/folds';
import { createCpuSurface, renderDesign } from './support/cpuRenderer';
import { createRamp, createRequest } from './support/designs';
import { compareImages, getChannel, getMaxMagnitude } from './support/pixels';

const SIZE = { width: 1080, height: 1080 };
const ROW = { size: SIZE, region: { x: 340, y: 540, width: 400, height: 1 } };
const VERTICAL = createCurve([
  [0.48, 0],
  [0.52, 1],
]);
const RAMP = createRamp('#000000', '#FFFFFF', {
  aspectRatio: '1:1',
  folds: [VERTICAL],
});
const DESIGN = {
  ...RAMP,
  motion: { ...RAMP.motion, enabled: true, intensity: 50, durationSec: 8 },
};

function listDirectStrips(folds) {
  const plan = planFrame(createRequest({ ...DESIGN, folds }, { size: SIZE }));
  return planDetail(plan.draws.at(-1), plan).directStrips;
}

it('folds that are apart come wholly from the atlas', () => {
  expect(listDirectStrips([VERTICAL, createRing([0.2, 0.5], 0.1)])).toEqual([]);
});

it('two folds that cross twice have four direct strips', () => {
  expect(
    listDirectStrips([VERTICAL, createRing([0.5, 0.5], 0.3)]),
  ).toHaveLength(4);
});

it('a playback writes the atlas once', () => {
  const painter = createPainter(createCpuSurface);
  renderDesign(DESIGN, { ...ROW, timeSec: 1, isPlayback: true }, painter);
  const { output } = painter.atlasCache.entry;

  renderDesign(DESIGN, { ...ROW, timeSec: 2, isPlayback: true }, painter);
  expect(painter.atlasCache.entry.output).toBe(output);
});

it('a changed fold is not drawn from the last atlas', () => {
  const painter = createPainter(createCpuSurface);
  const shaded = { ...DESIGN, folds: [{ ...VERTICAL, shadow: 1, light: 1 }] };
  renderDesign(DESIGN, ROW, painter);

  const difference = compareImages(
    renderDesign(shaded, ROW, painter),
    renderDesign(shaded, ROW, createPainter(createCpuSurface)),
  );
  expect(difference.max).toBe(0);
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  'a sharp edge is at most 2 pixels wide at %i s of a playback',
  timeSec => {
    const levels = getChannel(
      renderDesign(DESIGN, { ...ROW, timeSec, isPlayback: true }),
      0,
    );

    expect(levels.at(-1) - levels[0]).toBeGreaterThan(250);
    expect(
      levels.filter(level => level > 25 && level < 230).length,
    ).toBeLessThanOrEqual(2);
  },
);

it('disposePainter frees the surface of the atlas', () => {
  const painter = createPainter(createCpuSurface);
  renderDesign(DESIGN, ROW, painter);
  const dispose = jest.spyOn(
    painter.atlasCache.entry.output.pooled.surface,
    'dispose',
  );

  disposePainter(painter);
  expect(dispose).toHaveBeenCalledTimes(1);
});

it('a strip round a tight bend reads only written texels', () => {
  const zigzag = createCurve(
    [
      [0, 0.4],
      [0.25, 1],
      [0.5, 0.6],
      [0.75, 0.9],
      [1, 0.2],
    ],
    { sharpness: 0.9 },
  );
  const design = {
    ...DESIGN,
    folds: [zigzag],
    frame: { ...DESIGN.frame, rotation: 6 },
  };
  const painter = createPainter((width, height) => {
    const surface = createCpuSurface(width, height);
    surface.getCanvas().clear(Skia.Color('lime'));
    return surface;
  });
  const image = renderDesign(
    design,
    {
      size: { width: 720, height: 720 },
      region: { x: 110, y: 640, width: 80, height: 70 },
    },
    painter,
  );

  const reds = getChannel(image, 0);
  const tints = getChannel(image, 1).map((green, index) => green - reds[index]);
  expect(painter.atlasCache.entry).not.toBeNull();
  expect(getMaxMagnitude(tints)).toBeLessThanOrEqual(1);
});
