import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition } from './definition';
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
float2 refractPosition(float2 position, float2 deflection) {
  float2 shift = deflection.x * across + deflection.y * float2(-across.y, across.x);
  return compressOverscan(position + refraction * shift);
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

struct Rib {
  float phase;   // 0..1 across the rib.
  float offset;  // -1..1 across the rib.
  float groove;  // 0 between two ribs, and 1 outside the groove there.
  float ribsPerTexel;
};

Rib getRib(float2 position) {
  float phase = fract(dot(position, across) * frequency);
  float ribsPerTexel = frequency * getTexelWidth(across);
  // The groove is at least a texel wide, which antialiases it.
  float groove = saturate(min(phase, 1 - phase) / max(0.008, 0.7 * ribsPerTexel));
  return Rib(phase, 2 * phase - 1, groove, ribsPerTexel);
}

float2 getSamplePosition(float2 position) {
  Rib rib = getRib(position);
  float curve = rib.offset * rib.offset;
  float slope = rib.offset * (0.6 + 0.4 * curve) * rib.groove;
  return refractPosition(position, float2(0.9 * slope, 0.2 * slope + 0.3 * curve - 0.1));
}

float4 getColor(float2 position, float4 inputColor) {
  Rib rib = getRib(position);
  float curve = rib.offset * rib.offset;
  // The edge line dims as much as the texel size widens it.
  float lineWidth = length(float2(0.03, 1.2 * rib.ribsPerTexel));
  float lineDistance = abs(fract(rib.phase + 0.475) - 0.5);
  float line = saturate(1 - lineDistance / lineWidth) * 0.03 / lineWidth;
  float litSide = 0.5 - 0.5 * sign(rib.offset) * rib.groove;
  return applyLight(inputColor, 0.9 * line + 0.4 * curve * litSide, 0.6 * curve * (1 - litSide));
}
`;

const RIPPLED_SOURCE = `
${COMMON_SOURCE}

float2 getSlope(float2 position) {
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
  return gradient * (sin(phase) * 0.6 * inversesqrt(1 + 0.93 * height));
}

float2 getSamplePosition(float2 position) {
  return refractPosition(position, getSlope(position));
}

float4 getColor(float2 position, float4 inputColor) {
  float facing = dot(getSlope(position), float2(-1.5, -0.8));
  float lit = max(facing, 0);
  float unlit = min(facing, 0);
  float gloss = lit * lit;
  return applyLight(inputColor, 0.4 * gloss + 0.7 * gloss * gloss * gloss, 0.55 * unlit * unlit);
}
`;

const FROSTED_SOURCE = `
${COMMON_SOURCE}
${NOISE_SHADER}

float3 getFacet(float2 position) {
  return getFilteredNoise(position, ${FACETS_PER_RIB} * frequency);
}

float2 getSamplePosition(float2 position) {
  return refractPosition(position, 0.7 * getFacet(position).yz);
}

float4 getColor(float2 position, float4 inputColor) {
  float3 noise = getFacet(position);
  float lit = max(noise.x, 0);
  return applyLight(inputColor, 0.2 + 0.35 * noise.x + 0.5 * lit * lit, 0.1 - 0.25 * noise.x);
}
`;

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
