import type { DrawInput } from './planDraws';

/** How far from its position a supersampled read reaches, in artwork units. */
export const MAX_SUPERSAMPLING_RADIUS = 0.01;

/** In levels. Outer taps that differ by less have no edge between them. */
const MIN_EDGE_CONTRAST = 4;

/**
 * Averages up to four taps on a rotated grid, which spread over as much of the
 * footprint as one tap leaves out. The inner two are read only at an edge.
 */
function buildSupersampledRead(image: string): string {
  'worklet';
  const readTap = (offset: string) =>
    `${image}.eval(clamp(position ${offset}, -limit, limit))`;
  return `
  float2 lengths = float2(length(footprint[0]), length(footprint[1])) + 1e-7;
  float2 spread = clamp(lengths - 1 / density, 0, ${2 * MAX_SUPERSAMPLING_RADIUS}) / lengths;
  float2 first = footprint * (spread * float2(0.375, 0.125));
  float2 second = footprint * (spread * float2(0.125, -0.375));
  float2 outer = dot(first, first) > dot(second, second) ? first : second;
  float2 inner = first + second - outer;
  float2 limit = max(halfExtent + OVERSCAN, abs(position));
  float4 texel = ${readTap('+ outer')};
  if (spread != float2(0)) {
    float4 change = ${readTap('- outer')} - texel;
    texel += 0.5 * change;
    if (length(change.rgb) > ${MIN_EDGE_CONTRAST / 255}) {
      texel = 0.5 * texel + 0.25 * (float4(${readTap('+ inner')}) + ${readTap('- inner')});
    }
  }`;
}

function buildRead(
  { index, isSupersampled }: DrawInput,
  isDirect: boolean,
): string {
  'worklet';
  if (isDirect) {
    return `float4 texel = directTexel${index};`;
  }
  return isSupersampled
    ? buildSupersampledRead(`image${index}`)
    : `float4 texel = image${index}.eval(position);`;
}

/** Returns SkSL that defines `getOutputN` for the stored output of the pass at index N. */
export function buildInputSource(input: DrawInput, isDirect: boolean): string {
  'worklet';
  return `
uniform shader image${input.index};
float4 directTexel${input.index};

float4 readOnce${input.index}(float2 position) {
  ${buildRead({ ...input, isSupersampled: false }, isDirect)}
  return decodeResidual(texel);
}

float4 getOutput${input.index}(float2 position, float2x2 footprint) {
  ${buildRead(input, isDirect)}
  return decodeResidual(texel);
}
`;
}
