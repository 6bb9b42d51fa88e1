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
const COVERAGE_SOURCES: Record<
  Exclude<LayerBlend['shape'], 'empty'>,
  string
> = {
  whole: `
float getAreaCoverage(float2 position) {
  return 1;
}
`,
  half: `${AREA_DECLARATIONS}
float getAreaCoverage(float2 position) {
  float2 normal = areaNormal;
  return getEdgeCoverage(dot(position - areaCenter, normal), normal);
}
`,
  band: `${AREA_DECLARATIONS}
float getAreaCoverage(float2 position) {
  float2 normal = areaNormal;
  return getEdgeCoverage(areaRadius - abs(dot(position - areaCenter, normal)), normal);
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
 * Defines `getBlendedColor`. `inputExpression` gives the pass's `inputColor`, and
 * may use `position` and `strength`. Without it, the input is the base.
 */
export function buildBlendSource(
  { shape, baseIndex }: LayerBlend,
  inputExpression: string | undefined,
  canReadBaseOnce: boolean,
): string {
  'worklet';
  const readBase = canReadBaseOnce
    ? `readOnce${baseIndex}(position)`
    : `getOutput${baseIndex}(position, footprint)`;
  if (shape === 'empty') {
    return `
float4 getBlendedColor(float2 position) {
  return ${readBase};
}
`;
  }
  // A cross-fade of a displaced picture is a double image, so a feather weakens
  // the effect itself, down to `minStrength`.
  return `${COVERAGE_SOURCES[shape]}
uniform float layerOpacity;
uniform float2 coverageRange;
uniform float minStrength;

float4 getBlendedColor(float2 position) {
  float2 range = coverageRange;
  float coverage = saturate((getAreaCoverage(position) - range.x) / (range.y - range.x));
  float strength = max(coverage, minStrength);
  float weight = layerOpacity * (coverage < strength ? coverage / strength : sign(coverage));
  float4 color = float4(0);
  if (${inputExpression ? 'weight < 1' : 'true'}) {
    color = ${readBase};
  }
  if (weight > 0) {
    float4 inputColor = ${inputExpression ?? 'color'};
    color = mix(color, mix(inputColor, getColor(position, inputColor), strength), weight);
  }
  return color;
}
`;
}
