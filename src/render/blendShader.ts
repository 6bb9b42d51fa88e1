import type { LayerBlend } from './layerBlend';

const AREA_DECLARATIONS = `
uniform float2 areaCenter;
uniform float2 areaNormal;
uniform float areaRadius;
uniform float areaSign;  // -1 for an inverted area.
uniform float featherRadius;

// \`depth\` is the distance inside the shape's edge, along \`normal\`.
// A smoothstep over 1.5 texels is as steep as a box filter of one.
float getEdgeCoverage(float depth, float2 normal) {
  float halfWidth = max(featherRadius, 0.75 * getTexelWidth(normal)) + 1e-7;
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
): string {
  'worklet';
  // A cross-fade of a displaced picture is a double image, so a feather weakens
  // the effect itself, down to `minStrength`.
  return `${COVERAGE_SOURCES[shape]}
uniform float layerOpacity;
uniform float2 coverageRange;
uniform float minStrength;

float4 getBlendedColor(float2 position) {
  float4 base = getOutput${baseIndex}(position, footprint);
  float coverage = saturate(
    (getAreaCoverage(position) - coverageRange.x) / (coverageRange.y - coverageRange.x));
  if (coverage == 0) {
    return base;
  }
  float strength = max(coverage, minStrength);
  float4 inputColor = ${inputExpression};
  float4 color = mix(inputColor, getColor(position, inputColor), strength);
  return mix(base, color, layerOpacity * coverage / strength);
}
`;
}
