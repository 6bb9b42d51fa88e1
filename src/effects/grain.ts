import type { ShaderPass } from '../shader/shaderPass';
import { getItem } from '../utils/getItem';
import type { EffectDefinition, PassContext } from './definition';
import { addShift, getNoiseShift } from './layerLoop';
import { NOISE_SHADER } from './noiseShader';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  lerpExponential,
} from './parameters';
import {
  createDitherPass,
  createHalftonePass,
  createStipplePass,
} from './print/printPasses';

/** In steps per second, at full intensity. */
const FILM_STEP_RATE = 24;

export const FILM_STYLE = 0;
const STIPPLE_STYLE = 1;
const HALFTONE_STYLE = 2;
const DITHER_STYLE = 3;

/** In cells per artwork unit, indexed by style. */
const FREQUENCY_RANGES = [
  { finest: 1000, coarsest: 170 },
  { finest: 720, coarsest: 90 },
  { finest: 150, coarsest: 14 },
  { finest: 380, coarsest: 40 },
];
const DITHER_INPUT_TEXELS_PER_CELL = 2;

const parameters = {
  style: createChoiceParameter(
    'Style',
    ['Film', 'Stipple', 'Halftone', 'Dither'],
    [{ amount: 0.7, size: 1 }, { size: 0.9 }, { size: 0.7 }, { size: 0.7 }],
  ),
  shape: {
    ...createChoiceParameter('Shape', ['Dots', 'Lines']),
    appliesWhen: { key: 'style', values: [HALFTONE_STYLE] },
  },
  amount: {
    ...createPercentParameter('Amount', 0.35),
    appliesWhen: { key: 'style', values: [FILM_STYLE] },
  },
  size: createPercentParameter('Size', 0.3),
  angle: {
    ...createAngleParameter(180, 45),
    appliesWhen: { key: 'style', values: [HALFTONE_STYLE] },
  },
  spread: {
    ...createPercentParameter('Spread', 1),
    appliesWhen: {
      key: 'style',
      values: [STIPPLE_STYLE, HALFTONE_STYLE, DITHER_STYLE],
    },
  },
  color: {
    ...createPercentParameter('Colour', 0.15),
    appliesWhen: { key: 'style', values: [FILM_STYLE] },
  },
};
type Key = keyof typeof parameters;

const FILM_SOURCE = `
${NOISE_SHADER}

uniform float frequency;  // Grains per unit.
uniform float lumaAmplitude;
uniform float chromaAmplitude;

float4 getColor(float2 position, float4 inputColor) {
  float3 noise = getFilteredNoise(position, frequency, shift);
  float2 chroma = chromaAmplitude * noise.yz;
  float3 grain = lumaAmplitude * noise.x
    + float3(chroma.x, -0.4 * chroma.x - 0.3 * chroma.y, chroma.y);

  // As on film, grain is strongest in the midtones.
  float luma = dot(inputColor.rgb, LUMA_WEIGHTS);
  float response = 0.25 * inputColor.a + 3 * luma * (inputColor.a - luma);
  float3 grained = inputColor.rgb + grain * response;
  return float4(clamp(grained, 0, inputColor.a), inputColor.a);
}
`;

function getPatternFrequency({ style, size }: Record<Key, number>): number {
  'worklet';
  const { finest, coarsest } = getItem(FREQUENCY_RANGES, style);
  return lerpExponential(finest, coarsest, size);
}

function createFilmPass(
  params: Record<Key, number>,
  context: PassContext,
): ShaderPass {
  'worklet';
  const amplitude = 0.42 * params.amount;
  const pass = {
    source: FILM_SOURCE,
    uniforms: {
      frequency: getPatternFrequency(params),
      lumaAmplitude: amplitude * (1 - 0.35 * params.color),
      chromaAmplitude: amplitude * 1.2 * params.color,
    },
    sampleRadius: 0,
    hasFinePattern: true,
    density: Infinity,
  };
  return addShift(pass, context.loop, loop =>
    getNoiseShift(loop, FILM_STEP_RATE),
  );
}

function createPasses(
  params: Record<Key, number>,
  context: PassContext,
): ShaderPass[] {
  'worklet';
  const printParams = { ...params, frequency: getPatternFrequency(params) };
  switch (params.style) {
    case STIPPLE_STYLE:
      return [createStipplePass(printParams, context)];
    case HALFTONE_STYLE:
      return [createHalftonePass(printParams, context)];
    case DITHER_STYLE:
      return [createDitherPass(printParams, context)];
    default:
      return [createFilmPass(params, context)];
  }
}

function getMaxInputDensity(params: Record<Key, number>): number {
  'worklet';
  return params.style === DITHER_STYLE
    ? DITHER_INPUT_TEXELS_PER_CELL * getPatternFrequency(params)
    : Infinity;
}

export const grain: EffectDefinition<Key> = {
  label: 'Grain',
  icon: 'film',
  parameters,
  canAnimate: true,
  prefersHardEdge: true,
  createPasses,
  getPatternFrequency,
  getMaxInputDensity,
};
