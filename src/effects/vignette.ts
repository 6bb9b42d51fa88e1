import type { ShaderPass } from '../shader/shaderPass';
import { lerp } from '../utils/math';
import type { EffectDefinition, PassContext } from './definition';
import { createChoiceParameter, createPercentParameter } from './parameters';

/** Texels across the falloff that keep bilinear interpolation within one level. */
const FALLOFF_TEXEL_COUNT = 36;
/** A falloff that is complete at the centre, so that the layer's area alone shapes the shade. */
const EVEN_SHADE_RADII = [-2, -1];

const parameters = {
  tone: createChoiceParameter('Tone', ['Dark', 'Light']),
  amount: createPercentParameter('Amount', 0.55),
  size: { ...createPercentParameter('Size', 0.6), isReplacedByArea: true },
  softness: {
    ...createPercentParameter('Softness', 0.7),
    isReplacedByArea: true,
  },
};
type Key = keyof typeof parameters;

const SOURCE = `
uniform float isLight;
uniform float amount;
uniform float2 radii;  // Start and end of the falloff; 1 touches the edges.

float4 getColor(float2 position, float4 inputColor) {
  float ramp = smoothstep(radii.x, radii.y, length(position / halfExtent));
  float coverage = amount * ramp * sqrt(ramp);

  // Multiplying the colour by itself deepens it; scaling alone desaturates it.
  float3 squared = inputColor.rgb * inputColor.rgb / max(inputColor.a, 0.001);
  float3 darkened = mix(inputColor.rgb, squared, 0.6 * coverage) * (1 - coverage);
  float3 lightened = mix(inputColor.rgb, inputColor.aaa, coverage);
  return float4(mix(darkened, lightened, isLight), inputColor.a);
}
`;

function createPasses(
  params: Record<Key, number>,
  { inputDensity, halfExtent, area }: PassContext,
): ShaderPass[] {
  'worklet';
  const radius = lerp(0.45, 1.3, params.size);
  const halfWidth = radius * lerp(0.06, 1, params.softness);
  const falloffLength = 2 * halfWidth * Math.min(halfExtent.x, halfExtent.y);
  return [
    {
      source: SOURCE,
      uniforms: {
        isLight: params.tone,
        amount: params.amount,
        radii: area
          ? EVEN_SHADE_RADII
          : [radius - halfWidth, radius + halfWidth],
      },
      sampleRadius: 0,
      density: Math.max(inputDensity, FALLOFF_TEXEL_COUNT / falloffLength),
    },
  ];
}

export const vignette: EffectDefinition<Key> = {
  label: 'Vignette',
  icon: 'aperture',
  parameters,
  createPasses,
};
