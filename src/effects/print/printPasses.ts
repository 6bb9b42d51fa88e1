import type { ShaderPass } from '../../shader/shaderPass';
import { lerp } from '../../utils/math';
import type { PassContext } from '../definition';
import {
  addShift,
  countSteps,
  getNoiseShift,
  getSlide,
  getStepIndex,
} from '../layerLoop';
import { getDirection } from '../parameters';
import { DITHER_SOURCE } from './ditherShader';
import { selectInks } from './inks';
import { buildPrintSource } from './printShader';
import { DOTS_SOURCE, LINES_SOURCE, STIPPLE_SOURCE } from './screenShaders';

const HALFTONE_SOURCES = [DOTS_SOURCE, LINES_SOURCE];

// At full intensity. Rates are in steps per second, and the slide in artwork units per loop.
const STIPPLE_STEP_RATE = 12;
const DITHER_STEP_RATE = 10;
const HALFTONE_SLIDE = 0.3;

/** In cells. An odd shift would invert the chequers of an even mix, which flickers. */
const DITHER_STEP_LENGTH = 2;
/** The steps after which the 8 × 8 matrix repeats. */
const DITHER_CYCLE_STEP_COUNT = 4;

/** `frequency` is in cells per artwork unit. */
type PrintParams = Record<'shape' | 'frequency' | 'angle' | 'spread', number>;

function createPrintPass(
  screenSource: string,
  params: PrintParams,
  { getPalette }: PassContext,
): ShaderPass {
  'worklet';
  const inks = selectInks(getPalette());
  return {
    source: buildPrintSource(screenSource, inks.length),
    uniforms: {
      inks,
      frequency: params.frequency,
      direction: getDirection(params.angle),
      minInkRatio: lerp(0.92, 0.04, Math.sqrt(params.spread)),
    },
    sampleRadius: 0,
    hasFinePattern: true,
    density: Infinity,
  };
}

export function createStipplePass(
  params: PrintParams,
  context: PassContext,
): ShaderPass {
  'worklet';
  const pass = createPrintPass(STIPPLE_SOURCE, params, context);
  return addShift(pass, context.loop, loop =>
    getNoiseShift(loop, STIPPLE_STEP_RATE),
  );
}

export function createHalftonePass(
  params: PrintParams,
  context: PassContext,
): ShaderPass {
  'worklet';
  const source = HALFTONE_SOURCES[params.shape] ?? DOTS_SOURCE;
  const pass = createPrintPass(source, params, context);
  return addShift(pass, context.loop, loop => ({
    x: 0,
    y: getSlide(loop, HALFTONE_SLIDE * params.frequency),
  }));
}

export function createDitherPass(
  params: PrintParams,
  context: PassContext,
): ShaderPass {
  'worklet';
  const pass = {
    ...createPrintPass(DITHER_SOURCE, params, context),
    isDisplacing: true,
    sampleRadius: 1 / params.frequency,
  };
  return addShift(pass, context.loop, loop => {
    const cycleCount = countSteps(
      loop,
      DITHER_STEP_RATE / DITHER_CYCLE_STEP_COUNT,
    );
    const stepIndex = getStepIndex(loop, cycleCount * DITHER_CYCLE_STEP_COUNT);
    return { x: -DITHER_STEP_LENGTH * stepIndex, y: 0 };
  });
}
