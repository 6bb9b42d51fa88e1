import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition, PassContext, Resampling } from './definition';
import { describeDisplacement, getNoiseGain } from './noiseGain';
import { NOISE_SHADER } from './noiseShader';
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
const FACETS_PER_RIB = 18;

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

const COMMON_SOURCE = `
uniform float2 across;     // Unit vector at right angles to the ribs.
uniform float frequency;   // Ribs per unit.
uniform float refraction;  // The greatest displacement.
uniform float light;

// The deflection's components are across and along the ribs; its length is at most 1.
float4 sampleRefracted(float2 position, float2 deflection) {
  float2 shift = deflection.x * across + deflection.y * float2(-across.y, across.x);
  return sampleInput(compressOverscan(position + refraction * shift));
}

// Glass passes on the light behind it, so highlights and shadows keep its hue.
float4 applyLight(float4 color, float highlight, float shadow) {
  float3 straight = color.rgb / max(color.a, 0.001);
  straight *= 1 - saturate(light * shadow) * (1 - 0.6 * straight);
  float brightness = dot(straight, LUMA_WEIGHTS);
  float3 glow = saturate(light * highlight * (0.14 + 0.9 * straight + 0.5 * brightness));
  return float4(mix(straight, float3(1), glow) * color.a, color.a);
}
`;

const FLUTED_SOURCE = `
${COMMON_SOURCE}

float4 getColor(float2 position, float4 inputColor) {
  float phase = fract(dot(position, across) * frequency);
  float ribsPerTexel = frequency / density;

  // The slope returns through zero in the groove between two ribs. The groove is
  // at least a texel wide, which antialiases it.
  float grooveDistance = min(phase, 1 - phase);
  float groove = saturate(grooveDistance / max(0.008, 0.7 * ribsPerTexel));
  float offset = 2 * phase - 1;
  float curve = offset * offset;
  float slope = offset * (0.6 + 0.4 * curve) * groove;
  float4 color = sampleRefracted(position, float2(0.9 * slope, 0.2 * slope + 0.3 * curve - 0.1));

  // The edge line dims as much as the texel size widens it.
  float lineWidth = length(float2(0.03, 1.2 * ribsPerTexel));
  float lineDistance = abs(fract(phase + 0.475) - 0.5);
  float line = saturate(1 - lineDistance / lineWidth) * 0.03 / lineWidth;
  float litSide = 0.5 - 0.5 * sign(offset) * groove;
  return applyLight(color, 0.9 * line + 0.4 * curve * litSide, 0.6 * curve * (1 - litSide));
}
`;

const RIPPLED_SOURCE = `
${COMMON_SOURCE}

float4 getColor(float2 position, float4 inputColor) {
  float2 local = frequency * float2(dot(position, across), dot(position, float2(-across.y, across.x)));

  // Three slow waves bend the crests, so that no two ripples are alike.
  const float3 BEND_X = float3(0.53, -0.83, 0.19);
  const float3 BEND_Y = float3(1.13, 0.61, -0.37);
  const float3 BEND_DEPTH = float3(1.1, 1.2, 3.6);
  float3 bends = BEND_X * local.x + BEND_Y * local.y + float3(0, 1.7, 0.6);
  float phase = 4.4 * local.x + dot(sin(bends), BEND_DEPTH);
  float3 bendSlopes = cos(bends) * BEND_DEPTH;
  float2 gradient = float2(4.4 + dot(bendSlopes, BEND_X), dot(bendSlopes, BEND_Y)) / 6.5;

  // Sharp troughs between round crests.
  float height = cos(phase);
  float2 slope = gradient * (sin(phase) * 0.6 * inversesqrt(1 + 0.93 * height));
  float4 color = sampleRefracted(position, slope);

  float facing = dot(slope, float2(-1.5, -0.8));
  float lit = max(facing, 0);
  float unlit = min(facing, 0);
  float gloss = lit * lit;
  return applyLight(color, 0.4 * gloss + 0.7 * gloss * gloss * gloss, 0.55 * unlit * unlit);
}
`;

const FROSTED_SOURCE = `
${COMMON_SOURCE}
${NOISE_SHADER}

uniform float facetGain;

float4 getColor(float2 position, float4 inputColor) {
  float3 noise = getNoise(position * (${FACETS_PER_RIB} * frequency)) * facetGain;
  float4 color = sampleRefracted(position, 0.7 * noise.yz);
  float lit = max(noise.x, 0);
  return applyLight(color, 0.2 + 0.35 * noise.x + 0.5 * lit * lit, 0.1 - 0.25 * noise.x);
}
`;

const STYLE_SOURCES = [FLUTED_SOURCE, RIPPLED_SOURCE, FROSTED_SOURCE];

/** By style: the typical change of the deflection over the width of one rib. */
const STYLE_CURVATURES = [1.6, 1.1, 9];

function getOptics({ size, strength }: Record<Key, number>, density: number) {
  'worklet';
  const ribWidth = lerpExponential(0.02, 0.28, size);
  return {
    frequency: 1 / ribWidth,
    refraction: strength * (0.3 + 0.7 * ribWidth),
    facetGain: getNoiseGain(FACETS_PER_RIB / ribWidth, density, []),
  };
}

function getResampling(
  params: Record<Key, number>,
  density: number,
): Resampling {
  'worklet';
  const { frequency, refraction, facetGain } = getOptics(params, density);
  const gradient =
    refraction * frequency * (STYLE_CURVATURES[params.style] ?? 0);
  if (params.style === FROSTED_STYLE) {
    const minification = Math.hypot(1, gradient * facetGain);
    return describeDisplacement(refraction, minification, minification);
  }
  // A line of texels along an oblique or bent rib also steps across it.
  const { x, y } = getDirection(params.angle);
  const obliqueness =
    params.style === RIPPLED_STYLE ? 0.15 : 0.5 * Math.abs(x * y);
  const alongMinification = Math.hypot(1, gradient * obliqueness);
  return {
    angle: params.angle,
    ...describeDisplacement(refraction, 1 + gradient, alongMinification),
  };
}

function createPasses(
  params: Record<Key, number>,
  { maxDensity }: PassContext,
): ShaderPass[] {
  'worklet';
  const optics = getOptics(params, maxDensity);
  return [
    {
      source: STYLE_SOURCES[params.style] ?? FLUTED_SOURCE,
      uniforms: {
        across: getDirection(params.angle),
        ...optics,
        light: params.light,
      },
      sampleRadius: optics.refraction,
      density: Infinity,
    },
  ];
}

export const glass: EffectDefinition<Key> = {
  label: 'Glass',
  icon: 'prism',
  parameters,
  createPasses,
  getResampling,
};
