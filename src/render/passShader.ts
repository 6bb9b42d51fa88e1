import { buildBlendSource } from './blendShader';
import type { FramePass } from './framePasses';

/** How far past the artwork's edges a pass can sample, in artwork units. */
export const OVERSCAN = 0.1;

/** Declared once in a shader, for all of its passes. */
export const SHARED_DECLARATIONS = `
uniform float density;  // Texels per unit of the surface, on its denser axis.

float2 halfExtent;  // Half of the artwork's size.

const float OVERSCAN = ${OVERSCAN};
const float3 LUMA_WEIGHTS = float3(0.25, 0.65, 0.1);

float2 clampToOverscan(float2 position) {
  float2 limit = halfExtent + OVERSCAN;
  return clamp(position, -limit, limit);
}

float2 getOverscanScale(float2 excess) {
  return inversesqrt(1 + excess * excess / (OVERSCAN * OVERSCAN));
}

// Compresses everything outside the artwork into the overscan. A large
// displacement would otherwise show a crease where sampling is clamped.
float2 compressOverscan(float2 position) {
  float2 inside = clamp(position, -halfExtent, halfExtent);
  return mix(inside, position, getOverscanScale(position - inside));
}

// Applies \`compressOverscan\` to a texel and its two edges.
void compressTexel(inout float2 position, inout float2x2 edges) {
  float2 inside = clamp(position, -halfExtent, halfExtent);
  float2 scale = getOverscanScale(position - inside);
  float2 slopes = scale * scale * scale;
  edges = float2x2(edges[0] * slopes, edges[1] * slopes);
  position = mix(inside, position, scale);
}
`;

const FOOTPRINT_DECLARATIONS = `
// Its columns are the edges of the texel being drawn, after every displacement above this pass.
float2x2 footprint;

// Returns the width of the texel along a unit vector.
float getTexelWidth(float2 direction) {
  return length(direction * footprint);
}
`;

/** Matches the name in a declaration that starts in column 0. */
const DECLARATION_PATTERN = '^(?:uniform |const )?\\w+ (\\w+)';

function buildDisplacementSource(inputIndex: number): string {
  'worklet';
  return `
float4 sampleDisplaced(float2 position, float strength) {
  float2 center = position;
  float2x2 edges = footprint;
  displaceTexel(center, edges);
  if (strength < 1) {
    center = mix(position, center, strength);
    edges = footprint + (edges - footprint) * strength;
  }
  return getOutput${inputIndex}(center, edges);
}
`;
}

function getInputExpression({ isDisplacing, blend }: FramePass): string {
  'worklet';
  return isDisplacing
    ? `sampleDisplaced(position, ${blend ? 'strength' : '1'})`
    : 'sampleInput(position)';
}

/** Returns the name that a declaration of the pass at `passIndex` has in a shader. */
export function getScopedName(name: string, passIndex: number): string {
  'worklet';
  return `${name}_${passIndex}`;
}

/** Renames the top-level declarations of `source`, so that passes can share a shader. */
function scopeDeclarations(source: string, passIndex: number): string {
  'worklet';
  const declarations = source.matchAll(new RegExp(DECLARATION_PATTERN, 'gm'));
  const names = new Set(Array.from(declarations, match => match[1]));
  return source.replace(/\w+/g, word =>
    names.has(word) ? getScopedName(word, passIndex) : word,
  );
}

/** Returns SkSL that defines `getOutputN` for the pass at index N, from those of the passes it reads. */
export function buildPassSource(
  pass: FramePass,
  canReadBaseOnce: boolean,
): string {
  'worklet';
  const { index, source, isDisplacing, blend } = pass;
  const inputExpression = getInputExpression(pass);
  const isInputBase = !isDisplacing && blend?.baseIndex === index - 1;
  const passSource = `${FOOTPRINT_DECLARATIONS}
// \`position\` must lie within the overscan, unless the input pass has an \`axis\`.
float4 sampleInput(float2 position) {
  return ${index > 0 ? `getOutput${index - 1}(position, footprint)` : 'float4(0)'};
}
${source}
${isDisplacing ? buildDisplacementSource(index - 1) : ''}
${blend ? buildBlendSource(blend, isInputBase ? undefined : inputExpression, canReadBaseOnce) : ''}
float4 getPassColor(float2 position, float2x2 outputFootprint) {
  footprint = outputFootprint;
  return ${blend ? 'getBlendedColor(position)' : `getColor(position, ${inputExpression})`};
}
`;
  return `${scopeDeclarations(passSource, index)}
float4 getOutput${index}(float2 position, float2x2 footprint) {
  return ${getScopedName('getPassColor', index)}(position, footprint);
}
`;
}
