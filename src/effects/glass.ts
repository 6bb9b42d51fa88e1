import type { ShaderPass } from '../shader/shaderPass';
import type { Position } from '../utils/geometry';
import type { EffectDefinition, LayerLoop, PassContext } from './definition';
import { FLUTED_SOURCE, FROSTED_SOURCE, RIPPLED_SOURCE } from './glassShaders';
import { addShift, getSlide } from './layerLoop';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  getDirection,
  lerpExponential,
} from './parameters';

const FLUTED_STYLE = 0;
const RIPPLED_STYLE = 1;
const FROSTED_STYLE = 2;

/** In artwork units per loop, at full intensity. */
const RIB_SLIDE = 0.5;
/** In facets, at full intensity. */
const FROST_PATH_RADIUS = 12;

const parameters = {
  style: createChoiceParameter(
    'Style',
    ['Fluted', 'Rippled', 'Frosted'],
    [{ size: 0.45, light: 0.7 }, { size: 0.45, light: 0.7 }, { size: 0.7 }],
  ),
  size: createPercentParameter('Size', 0.5),
  angle: {
    ...createAngleParameter(180),
    appliesWhen: { key: 'style', values: [FLUTED_STYLE, RIPPLED_STYLE] },
  },
  strength: createPercentParameter('Strength', 0.5),
  light: createPercentParameter('Light', 0.5),
};
type Key = keyof typeof parameters;

const STYLE_SOURCES = [FLUTED_SOURCE, RIPPLED_SOURCE, FROSTED_SOURCE];

/** Ribs slide across the picture. Frost has no period, so it moves round a circle. */
function getShift(loop: LayerLoop, style: number, ribWidth: number): Position {
  'worklet';
  if (style !== FROSTED_STYLE) {
    return { x: -getSlide(loop, RIB_SLIDE / ribWidth), y: 0 };
  }
  const { x, y } = getDirection(360 * loop.phase);
  const radius = FROST_PATH_RADIUS * loop.intensity;
  return { x: radius * (x - 1), y: radius * y };
}

function createPasses(
  params: Record<Key, number>,
  context: PassContext,
): ShaderPass[] {
  'worklet';
  const ribWidth = lerpExponential(0.02, 0.28, params.size);
  const refraction = params.strength * (0.3 + 0.7 * ribWidth);
  const pass = {
    source: STYLE_SOURCES[params.style] ?? FLUTED_SOURCE,
    uniforms: {
      across: getDirection(params.angle),
      frequency: 1 / ribWidth,
      refraction,
      light: params.light,
    },
    sampleRadius: refraction,
    isDisplacing: true,
    density: Infinity,
  };
  return [
    addShift(pass, context.loop, loop =>
      getShift(loop, params.style, ribWidth),
    ),
  ];
}

function isCarriedByMotion(params: Record<Key, number>): boolean {
  'worklet';
  return params.style === RIPPLED_STYLE;
}

export const glass: EffectDefinition<Key> = {
  label: 'Glass',
  icon: 'prism',
  parameters,
  canAnimate: true,
  prefersHardEdge: true,
  createPasses,
  isCarriedByMotion,
};
