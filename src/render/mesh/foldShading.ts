/** The width of the lit rim, in plane units. */
export const RIM_WIDTH = 0.007;
/** The broadest shading falls by a factor of e over this many plane units. */
const FALLOFF_LENGTH = 0.2;
/** The narrowest shading is the eighth power of the broadest. */
export const MIN_FALLOFF_LENGTH = FALLOFF_LENGTH / 8;

// Shading is a float2 of shadow and light. `facing` runs from -1 to 1 as the
// rim turns toward the light.
export const FOLD_SHADING_SHADER = `
// At 0 a fold has no rim and no antialiasing, so that as few texels as possible
// differ from the smooth picture on their side of it. Otherwise it is 1.
uniform float detailScale;

// A soft edge rounds off the peak of its shading.
float getShadingDepth(float distance, float halfWidth) {
  return length(float2(distance, 0.5 * halfWidth));
}

float2 getFalloff(float depth, float scale) {
  float broad = exp(-depth / (${FALLOFF_LENGTH} * scale));
  float medium = broad * broad;
  float narrow = medium * medium;
  float contact = narrow * narrow;
  float rim = max(1 - depth * ${1 / RIM_WIDTH}, 0);
  return float2(
    0.85 * broad + 0.5 * medium + 0.25 * contact,
    0.3 * medium + 0.25 * narrow + 0.3 * contact + 0.9 * detailScale * rim * rim * rim);
}

float2 getCurveShading(float depth, float facing) {
  // Satin is brightest where it turns square to the light, on either side.
  float exposure = 0.6 + 0.5 * facing * facing + 0.1 * facing;
  return getFalloff(depth, 1) * float2(1, exposure);
}

float2 getRingShading(float depth, float2 normal, float4 lighting, float litSign) {
  float facing = dot(normal, lighting.xy);
  float2 exposure = float2(0.88 - 0.3 * facing, 0.8 + 0.3 * facing);
  float2 highlightOffset = normal - 0.7 * lighting.xy;
  float remoteness = dot(highlightOffset, highlightOffset);
  float2 sphere = float2(0.75 * remoteness, 0.5 * exp(-1.8 * remoteness));
  // Only the shading that falls inside the ring models the sphere.
  float2 sphereWeight = saturate(float2(-litSign, litSign)) * lighting.w;
  return getFalloff(depth, lighting.z) * exposure * exposure * (1 - sphereWeight * float2(0.7, 0.2)) +
    sphereWeight * sphere;
}

// Light that bounces inside a fold is filtered again by its colour, so a shadow
// gains saturation. Yellow also turns toward amber, as dark yellow is olive.
float3 applyShadow(float3 oklab, float2 hue, float shadow) {
  float amount = shadow * inversesqrt(1 + shadow * shadow);
  float paleness = smoothstep(0.45, 1, oklab.x);
  float2 deepened = oklab.yz + hue * amount * oklab.x * (0.05 + 0.1 * paleness);
  float yellowness = max(dot(hue, float2(-0.1, 1)), 0);
  deepened += float2(deepened.y, -deepened.x) * (0.7 * amount * yellowness * yellowness * yellowness);
  return float3(oklab.x, deepened) * (1 - amount * mix(0.64, 0.3, paleness));
}

// Light is a saturated glow on a dark surface and a white sheen on a bright one.
float3 applyLight(float3 linear, float2 hue, float light) {
  float3 glow = max(convertOklabToLinear(float3(0.68, 0.28 * hue)), 0);
  float luminance = saturate(dot(linear, float3(0.21, 0.72, 0.07)));
  float sheen = 0.9 * luminance + 0.35 * light;
  return linear + light * (glow * (1 - luminance) * light / (light + 0.06) + sheen);
}

// Returns linear RGB. A black or white surface takes the hue of ambient, the
// mean (a, b) of the points around it on both sides of every fold.
float3 applyShading(float3 oklab, float2 ambient, float2 shading) {
  float2 tint = oklab.yz + 0.25 * ambient / (1 + 2000 * dot(oklab.yz, oklab.yz));
  float2 hue = tint * inversesqrt(dot(tint, tint) + 0.0002);
  return applyLight(convertOklabToLinear(applyShadow(oklab, hue, shading.x)), hue, shading.y);
}
`;
