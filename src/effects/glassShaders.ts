import { NOISE_SHADER } from './noiseShader';

const FACETS_PER_RIB = 18;

const REFRACTED_EDGES = 'edges + deflectionAxes * texelOptics.changes';

/**
 * Facets can be finer than a texel, so differences miss their scatter. The mean
 * slope of their deflection is 0.5 per facet.
 */
const SCATTERED_EDGES = `edges * length(float2(1, ${0.5 * FACETS_PER_RIB} * frequency * refraction))`;

/** `opticsSource` defines `Optics getOptics(float2 position, float2x2 toRibs)`, and reads `shift` in periods of its pattern. */
function buildGlassSource(
  opticsSource: string,
  edgesExpression = REFRACTED_EDGES,
): string {
  return `
uniform float2 across;     // Unit vector at right angles to the ribs.
uniform float frequency;   // Ribs per unit.
uniform float refraction;  // The greatest displacement.
uniform float light;

struct Optics {
  float2 deflection;  // Across and along the ribs. Its length is at most 1.
  float2x2 changes;   // Of the deflection, along each edge of the texel.
  float highlight;
  float shadow;
};

${opticsSource}

// Set by displaceTexel, which runs before getColor.
Optics texelOptics;

void displaceTexel(inout float2 position, inout float2x2 edges) {
  float2 axis = across;
  float2x2 rotation = float2x2(axis, -axis.y, axis.x);
  float2x2 deflectionAxes = refraction * rotation;
  texelOptics = getOptics(position, frequency * float2x2(axis.x, -axis.y, axis.yx));
  position += deflectionAxes * texelOptics.deflection;
  edges = ${edgesExpression};
  compressTexel(position, edges);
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
// Each float3 holds a value at the texel's corner, and at the ends of its two edges.
Optics getOptics(float2 position, float2x2 toRibs) {
  float2 ribsPerUnit = float2(toRibs[0].x, toRibs[1].x);
  float2 phaseSteps = ribsPerUnit * footprint;
  float3 phases = fract(dot(position, ribsPerUnit) + shift.x + float3(0, phaseSteps));
  float ribsPerTexel = length(phaseSteps);

  // The slope returns through zero in the groove between two ribs. The groove is
  // at least a texel wide, which antialiases it.
  float3 grooves = saturate(min(phases, 1 - phases) * (1 / max(0.008, 0.7 * ribsPerTexel)));
  float3 offsets = 2 * phases - 1;
  float3 curves = offsets * offsets;
  float3 slopes = offsets * (0.6 + 0.4 * curves) * grooves;
  float3 x = 0.9 * slopes;
  float3 y = 0.2 * slopes + 0.3 * curves - 0.1;

  // The edge line dims as much as the texel size widens it.
  float lineWidth = length(float2(0.03, 1.2 * ribsPerTexel));
  float lineDistance = abs(fract(phases[0] + 0.475) - 0.5);
  float line = saturate(1 - lineDistance / lineWidth) * 0.03 / lineWidth;
  float litSide = 0.5 - 0.5 * sign(offsets[0]) * grooves[0];
  return Optics(
    float2(x[0], y[0]),
    float2x2(x[1] - x[0], y[1] - y[0], x[2] - x[0], y[2] - y[0]),
    0.9 * line + 0.4 * curves[0] * litSide,
    0.6 * curves[0] * (1 - litSide));
}
`);

export const RIPPLED_SOURCE = buildGlassSource(`
Optics getOptics(float2 position, float2x2 toRibs) {
  float2 local = toRibs * position;

  // Three slow waves bend the crests, so that no two ripples are alike.
  const float3 BEND_X = float3(0.53, -0.83, 0.19);
  const float3 BEND_Y = float3(1.13, 0.61, -0.37);
  const float3 BEND_DEPTH = float3(1.1, 1.2, 3.6);
  float3 bends = BEND_X * local.x + BEND_Y * local.y + float3(0, 1.7, 0.6);
  float3 bendOffsets = sin(bends) * BEND_DEPTH;
  float phase = 4.4 * local.x + ${2 * Math.PI} * shift.x + dot(bendOffsets, float3(1));
  float3 bendSlopes = cos(bends) * BEND_DEPTH;
  float2 gradient = float2(4.4 + dot(bendSlopes, BEND_X), dot(bendSlopes, BEND_Y));
  float3 curvatures = -bendOffsets * float3x3(BEND_X * BEND_X, BEND_X * BEND_Y, BEND_Y * BEND_Y);

  // Sharp troughs between round crests.
  float height = cos(phase);
  float sine = sin(phase);
  float sharpening = inversesqrt(1 + 0.93 * height);
  float scale = (0.6 / 6.5) * sharpening;
  float2 slope = gradient * (sine * scale);

  // The derivative of slope, by the product rule.
  float2 steepening = gradient * (scale * (height + 0.465 * sine * sine * sharpening * sharpening));
  float2x2 derivative = float2x2(steepening * gradient.x, steepening * gradient.y)
    + (sine * scale) * float2x2(curvatures.xyyz);

  float facing = dot(slope, float2(-1.5, -0.8));
  float lit = max(facing, 0);
  float unlit = min(facing, 0);
  float gloss = lit * lit;
  return Optics(
    slope, derivative * (toRibs * footprint), 0.4 * gloss + 0.7 * gloss * gloss * gloss, 0.55 * unlit * unlit);
}
`);

const FROSTED_OPTICS = `
${NOISE_SHADER}

Optics getOptics(float2 position, float2x2 toRibs) {
  float3 noise = getFilteredNoise(position, ${FACETS_PER_RIB} * frequency, shift);
  float lit = max(noise.x, 0);
  return Optics(0.7 * noise.yz, float2x2(0), 0.2 + 0.35 * noise.x + 0.5 * lit * lit, 0.1 - 0.25 * noise.x);
}
`;

export const FROSTED_SOURCE = buildGlassSource(FROSTED_OPTICS, SCATTERED_EDGES);
