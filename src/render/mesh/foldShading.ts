/** The width of the lit rim, in plane units. */
export const RIM_WIDTH = 0.009;
/** The broadest shading falls by a factor of e over this many plane units. */
const FALLOFF_LENGTH = 0.2;
/** The narrowest shading is the eighth power of the broadest. */
export const MIN_FALLOFF_LENGTH = FALLOFF_LENGTH / 8;

export const FOLD_SHADING_SHADER = `
// Returns the shadow and the light at depth from an edge. litCoverage is that
// of the lit side, and facing is 1 where that side's rim faces the light.
float2 getShading(float depth, float litCoverage, float facing, float scale) {
  float broad = exp(-depth / (${FALLOFF_LENGTH} * scale));
  float medium = broad * broad;
  float narrow = medium * medium;
  float contact = narrow * narrow;
  float rim = max(1 - depth * ${1 / RIM_WIDTH}, 0);
  float shadow = 0.55 * broad + 0.6 * medium + 0.25 * contact;
  float light = 0.16 * medium + 0.2 * narrow + 0.3 * contact + 0.9 * rim * rim * rim;
  float exposure = 0.8 + 0.25 * facing;
  return float2(
    (1 - litCoverage) * shadow * (1 - 0.15 * facing),
    litCoverage * litCoverage * light * exposure * exposure);
}

// Light that bounces inside a fold is filtered again by its colour, so a shadow
// gains saturation. Yellow also turns toward amber, as dark yellow is olive.
float3 applyShadow(float3 oklab, float shadow) {
  float amount = shadow * inversesqrt(1 + shadow * shadow);
  float paleness = smoothstep(0.45, 1, oklab.x);
  float inverseChroma = inversesqrt(dot(oklab.yz, oklab.yz) + 0.0002);
  float2 hue = oklab.yz * inverseChroma;
  float2 deepened = oklab.yz + hue * amount * oklab.x * (0.03 + 0.1 * paleness);
  float yellowness = max(dot(hue, float2(-0.1, 1)), 0);
  deepened += float2(deepened.y, -deepened.x) * (0.7 * amount * yellowness * yellowness * yellowness);
  return float3(oklab.x, deepened) * (1 - amount * mix(0.68, 0.3, paleness));
}

// Returns the linear LMS that a light adds. It has the hue of tint, and a white core.
float3 getGlow(float2 tint, float light) {
  float2 hue = tint * inversesqrt(dot(tint, tint) + 0.0004);
  float3 lms = float3(0.8, 0.22 * hue) * OKLAB_TO_LMS;
  return light * (lms * lms * lms + 0.3 * light);
}
`;
