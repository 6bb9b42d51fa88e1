import type { LayerBlend } from './layerBlend';

/** In artwork units. A texel's footprint in a groove of Glass above the layer can be far wider. */
export const MAX_ANTIALIASING_RADIUS = 0.01;

const AREA_DECLARATIONS = `
uniform float2 areaCenter;
uniform float2 areaNormal;
uniform float areaRadius;
uniform float areaSign;  // -1 for an inverted area.
uniform float featherRadius;

// \`depth\` is the distance inside the shape's edge, along \`normal\`.
// A smoothstep over 1.5 texels is as steep as a box filter of one.
float getEdgeCoverage(float depth, float2 normal) {
  float antialiasingRadius = clamp(0.75 * getTexelWidth(normal), 1e-6, ${MAX_ANTIALIASING_RADIUS});
  float halfWidth = max(featherRadius, antialiasingRadius);
  return smoothstep(-halfWidth, halfWidth, areaSign * depth);
}
`;

/** Each defines `getAreaCoverage`: 1 inside the area and 0 outside. */
const COVERAGE_SOURCES: Record<LayerBlend['shape'], string> = {
  whole: `
float getAreaCoverage(float2 position) {
  return 1;
}
`,
  empty: `
float getAreaCoverage(float2 position) {
  return 0;
}
`,
  half: `${AREA_DECLARATIONS}
float getAreaCoverage(float2 position) {
  return getEdgeCoverage(dot(position - areaCenter, areaNormal), areaNormal);
}
`,
  band: `${AREA_DECLARATIONS}
float getAreaCoverage(float2 position) {
  return getEdgeCoverage(areaRadius - abs(dot(position - areaCenter, areaNormal)), areaNormal);
}
`,
  circle: `${AREA_DECLARATIONS}
float getAreaCoverage(float2 position) {
  float2 offset = position - areaCenter;
  float centerDistance = max(length(offset), 1e-7);
  return getEdgeCoverage(areaRadius - centerDistance, offset / centerDistance);
}
`,
};

/**
 * Defines `getBlendedColor`. `inputExpression` gives the pass's `inputColor`,
 * and may use `position`, `base` and `strength`.
 */
export function buildBlendSource(
  { shape, baseIndex }: LayerBlend,
  inputExpression: string,
  canReadBaseOnce: boolean,
): string {
  'worklet';
  // A cross-fade of a displaced picture is a double image, so a feather weakens
  // the effect itself, down to `minStrength`.
  return `${COVERAGE_SOURCES[shape]}
uniform float layerOpacity;
uniform float2 coverageRange;
uniform float minStrength;

float4 getBlendedColor(float2 position) {
  float4 base = ${canReadBaseOnce ? `readOnce${baseIndex}(position)` : `getOutput${baseIndex}(position, footprint)`};
  float areaCoverage = getAreaCoverage(position);
  if (areaCoverage == 0) {
    return base;
  }
  float coverage = saturate((areaCoverage - coverageRange.x) / (coverageRange.y - coverageRange.x));
  float strength = max(coverage, minStrength);
  float4 inputColor = ${inputExpression};
  float4 color = mix(inputColor, getColor(position, inputColor), strength);
  return mix(base, color, layerOpacity * coverage / strength);
}
`;
}
