import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition } from './definition';
import { NOISE_SHADER } from './noiseShader';
import { createPercentParameter, lerpExponential } from './parameters';

const parameters = {
  amount: createPercentParameter('Amount', 0.35),
  size: createPercentParameter('Size', 0.3),
  color: createPercentParameter('Colour', 0.15),
};
type Key = keyof typeof parameters;

const SOURCE = `
${NOISE_SHADER}

uniform float frequency;  // Grains per unit.
uniform float lumaAmplitude;
uniform float chromaAmplitude;

float4 getColor(float2 position, float4 inputColor) {
  float3 noise = getFilteredNoise(position, frequency);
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

function createPasses(params: Record<Key, number>): ShaderPass[] {
  'worklet';
  const frequency = lerpExponential(1000, 170, params.size);
  const amplitude = 0.42 * params.amount;
  const uniforms = {
    frequency,
    lumaAmplitude: amplitude * (1 - 0.35 * params.color),
    chromaAmplitude: amplitude * 1.2 * params.color,
  };
  return [
    {
      source: SOURCE,
      uniforms,
      sampleRadius: 0,
      hasFinePattern: true,
      density: Infinity,
    },
  ];
}

export const grain: EffectDefinition<Key> = {
  label: 'Grain',
  icon: 'film',
  parameters,
  createPasses,
};
