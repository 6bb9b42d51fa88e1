import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition } from './definition';
import { FLUTED_SOURCE, FROSTED_SOURCE, RIPPLED_SOURCE } from './glassShaders';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  getDirection,
  lerpExponential,
} from './parameters';

const FLUTED_STYLE = 0;
const RIPPLED_STYLE = 1;

const parameters = {
  style: createChoiceParameter('Style', ['Fluted', 'Rippled', 'Frosted']),
  size: createPercentParameter('Size', 0.5),
  angle: {
    ...createAngleParameter(180),
    appliesWhen: { key: 'style', values: [FLUTED_STYLE, RIPPLED_STYLE] },
  },
  strength: createPercentParameter('Strength', 0.5),
  light: createPercentParameter('Edge light', 0.5),
};
type Key = keyof typeof parameters;

const STYLE_SOURCES = [FLUTED_SOURCE, RIPPLED_SOURCE, FROSTED_SOURCE];

function createPasses(params: Record<Key, number>): ShaderPass[] {
  'worklet';
  const ribWidth = lerpExponential(0.02, 0.28, params.size);
  const refraction = params.strength * (0.3 + 0.7 * ribWidth);
  return [
    {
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
    },
  ];
}

export const glass: EffectDefinition<Key> = {
  label: 'Glass',
  icon: 'prism',
  parameters,
  createPasses,
};
