import { NOISE_SHADER } from './noiseShader';

const FACETS_PER_RIB = 18;

/** Finite differences, from the texel's corner `position` and its refracted `center`. */
const MEASURED_EDGES = `float2x2(
    refractPosition(position + edges[0], getOptics(position + edges[0])) - center,
    refractPosition(position + edges[1], getOptics(position + edges[1])) - center)`;

/**
 * Facets can be finer than a texel, so differences miss their scatter. The mean
 * slope of their deflection is 0.5 per facet.
 */
const SCATTERED_EDGES = `edges * length(float2(1, ${0.5 * FACETS_PER_RIB} * frequency * refraction))`;

/** `opticsSource` defines `Optics getOptics(float2 position)`, and reads `shift` in periods of its pattern. */
function buildGlassSource(
  opticsSource: string,
  edgesExpression = MEASURED_EDGES,
): string {
  return `
uniform float2 across;     // Unit vector at right angles to the ribs.
uniform float frequency;   // Ribs per unit.
uniform float refraction;  // The greatest displacement.
uniform float light;

struct Optics {
  float2 deflection;  // Across and along the ribs. Its length is at most 1.
  float highlight;
  float shadow;
};

${opticsSource}

// Set by displaceTexel, which runs before getColor.
Optics texelOptics;

float2 refractPosition(float2 position, Optics optics) {
  float2 axis = refraction * across;
  return compressOverscan(position + float2x2(axis, -axis.y, axis.x) * optics.deflection);
}

void displaceTexel(inout float2 position, inout float2x2 edges) {
  texelOptics = getOptics(position);
  float2 center = refractPosition(position, texelOptics);
  edges = ${edgesExpression};
  position = center;
}

// Glass passes on the light behind it, so highlights and shadows keep its hue.
float4 getColor(float2 position, float4 inputColor) {
  float2 lighting = light * float2(texelOptics.highlight, texelOptics.shadow);
  float3 straight = inputColor.rgb * (1 / max(inputColor.a, 0.001));
  straight *= 1 - saturate(lighting.y) * (1 - 0.6 * straight);
  float brightness = dot(straight, LUMA_WEIGHTS);
  float3 glow = saturate(lighting.x * (0.9 * straight + (0.14 + 0.5 * brightness)));
  return float4((straight + glow * (1 - straight)) * inputColor.a, inputColor.a);
}
`;
}

export const FLUTED_SOURCE = buildGlassSource(`
Optics getOptics(float2 position) {
  float2 ribsPerUnit = frequency * across;
  float phase = fract(dot(position, ribsPerUnit) + shift.x);
  float ribsPerTexel = length(ribsPerUnit * footprint);

  // The slope returns through zero in the groove between two ribs. The groove is
  // at least a texel wide, which antialiases it.
  float grooveDistance = min(phase, 1 - phase);
  float groove = saturate(grooveDistance / max(0.008, 0.7 * ribsPerTexel));
  float offset = 2 * phase - 1;
  float curve = offset * offset;
  float slope = offset * (0.6 + 0.4 * curve) * groove;

  // The edge line dims as much as the texel size widens it.
  float lineWidth = length(float2(0.03, 1.2 * ribsPerTexel));
  float lineDistance = abs(fract(phase + 0.475) - 0.5);
  float line = saturate(1 - lineDistance / lineWidth) * 0.03 / lineWidth;
  float litSide = 0.5 - 0.5 * sign(offset) * groove;
  return Optics(
    float2(0.9 * slope, 0.2 * slope + 0.3 * curve - 0.1),
    0.9 * line + 0.4 * curve * litSide,
    0.6 * curve * (1 - litSide));
}
`);

export const RIPPLED_SOURCE = buildGlassSource(`
Optics getOptics(float2 position) {
  float2 ribsPerUnit = frequency * across;
  float2 local = position * float2x2(ribsPerUnit, -ribsPerUnit.y, ribsPerUnit.x);

  // Three slow waves bend the crests, so that no two ripples are alike.
  const float3 BEND_X = float3(0.53, -0.83, 0.19);
  const float3 BEND_Y = float3(1.13, 0.61, -0.37);
  const float3 BEND_DEPTH = float3(1.1, 1.2, 3.6);
  float3 bends = BEND_X * local.x + BEND_Y * local.y + float3(0, 1.7, 0.6);
  float phase = 4.4 * local.x + ${2 * Math.PI} * shift.x + dot(sin(bends), BEND_DEPTH);
  float3 bendSlopes = cos(bends) * BEND_DEPTH;
  float2 gradient = float2(4.4 + dot(bendSlopes, BEND_X), dot(bendSlopes, BEND_Y)) / 6.5;

  // Sharp troughs between round crests.
  float height = cos(phase);
  float2 slope = gradient * (sin(phase) * 0.6 * inversesqrt(1 + 0.93 * height));

  float facing = dot(slope, float2(-1.5, -0.8));
  float lit = max(facing, 0);
  float unlit = min(facing, 0);
  float gloss = lit * lit;
  return Optics(slope, 0.4 * gloss + 0.7 * gloss * gloss * gloss, 0.55 * unlit * unlit);
}
`);

const FROSTED_OPTICS = `
${NOISE_SHADER}

Optics getOptics(float2 position) {
  float3 noise = getFilteredNoise(position, ${FACETS_PER_RIB} * frequency, shift);
  float lit = max(noise.x, 0);
  return Optics(0.7 * noise.yz, 0.2 + 0.35 * noise.x + 0.5 * lit * lit, 0.1 - 0.25 * noise.x);
}
`;

export const FROSTED_SOURCE = buildGlassSource(FROSTED_OPTICS, SCATTERED_EDGES);
