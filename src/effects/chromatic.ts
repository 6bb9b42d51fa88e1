import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition, PassContext } from './definition';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  getDirection,
} from './parameters';

const LINEAR_STYLE = 1;
/** Far beyond a real lens, since a soft gradient hides a small shift. */
const MAX_SHIFT = 0.3;

const parameters = {
  style: createChoiceParameter('Style', ['Radial', 'Linear']),
  amount: createPercentParameter('Amount', 0.7),
  angle: {
    ...createAngleParameter(360),
    appliesWhen: { key: 'style', values: [LINEAR_STYLE] },
  },
};
type Key = keyof typeof parameters;

const SOURCE = `
uniform float2 linearShift;
uniform float radialShift;

float4 getColor(float2 position, float4 inputColor) {
  float2 shift = linearShift + radialShift * position / length(float3(position, 0.32));
  float4 red = sampleInput(compressOverscan(position - shift));
  float4 yellow = sampleInput(compressOverscan(position - 0.5 * shift));
  float4 green = inputColor;
  float4 cyan = sampleInput(compressOverscan(position + 0.5 * shift));
  float4 blue = sampleInput(compressOverscan(position + shift));

  // Each pair is a channel and the alpha that it was premultiplied by.
  float2 redBand = mix(red.ra, yellow.ra, 0.35);
  float2 greenBand = 0.5 * green.ga + 0.25 * (yellow.ga + cyan.ga);
  float2 blueBand = mix(blue.ba, cyan.ba, 0.35);
  float alpha = max(redBand.y, max(greenBand.y, blueBand.y));
  return float4(redBand.x, greenBand.x, blueBand.x, alpha);
}
`;

function getShift(amount: number): number {
  'worklet';
  return MAX_SHIFT * amount * (0.2 + 0.8 * amount);
}

function createPasses(
  { style, amount, angle }: Record<Key, number>,
  { inputDensity }: PassContext,
): ShaderPass[] {
  'worklet';
  const shift = getShift(amount);
  const linearShift = style === LINEAR_STYLE ? shift : 0;
  const radialShift = shift - linearShift;
  const direction = getDirection(angle);
  return [
    {
      source: SOURCE,
      uniforms: {
        linearShift: [direction.x * linearShift, direction.y * linearShift],
        radialShift,
      },
      sampleRadius: shift,
      sampleCount: 5,
      density: inputDensity,
    },
  ];
}

export const chromatic: EffectDefinition<Key> = {
  label: 'Chromatic aberration',
  icon: 'color-filter',
  parameters,
  createPasses,
};
