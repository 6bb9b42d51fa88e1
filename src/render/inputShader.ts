import type { DrawInput } from './planDraws';

/** How far from its position a supersampled read reaches, in artwork units. */
export const MAX_SUPERSAMPLING_RADIUS = 0.01;

/** Averages four taps on a rotated grid. They spread over as much of the footprint as one tap leaves out. */
function buildSupersampledRead(image: string): string {
  'worklet';
  return `
  float2 lengths = float2(length(footprint[0]), length(footprint[1])) + 1e-7;
  float2 spread = clamp(lengths - 1 / density, 0, ${2 * MAX_SUPERSAMPLING_RADIUS}) / lengths;
  if (spread == float2(0)) {
    return decodeResidual(${image}.eval(position));
  }
  float2 first = footprint * (spread * float2(0.375, 0.125));
  float2 second = footprint * (spread * float2(0.125, -0.375));
  float2 limit = max(halfExtent + OVERSCAN, abs(position));
  float4 texel = 0.25 * (
    float4(${image}.eval(clamp(position + first, -limit, limit)))
    + ${image}.eval(clamp(position - first, -limit, limit))
    + ${image}.eval(clamp(position + second, -limit, limit))
    + ${image}.eval(clamp(position - second, -limit, limit)));`;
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
