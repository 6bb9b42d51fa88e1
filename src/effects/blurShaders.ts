/** The width of the Gaussian kernel. Enlarging a blurred edge of this width is accurate to 0.9 level. */
export const KERNEL_TEXELS_PER_SIGMA = 3;
export const KERNEL_RADIUS_TEXELS = 7.303;

/** Repeats the outermost texels of the overscan, for a blur that reaches past it. */
export const EXTEND_SOURCE = `
float4 getColor(float2 position, float4 inputColor) {
  return sampleInput(clampToOverscan(position));
}
`;

export interface FilterSources {
  box: string;
  gaussian: string;
}

function buildFilterSources(tapPosition: string): FilterSources {
  const samplePairSource = `
float4 sampleTap(float2 position) {
  return sampleInput(${tapPosition});
}

float4 samplePair(float2 position, float2 offset) {
  return sampleTap(position - offset) + sampleTap(position + offset);
}
`;
  return {
    box: `${samplePairSource}
uniform float4 pairOffsets;

float4 getColor(float2 position, float4 inputColor) {
  return 0.25 * (samplePair(position, pairOffsets.xy) + samplePair(position, pairOffsets.zw));
}
`,
    gaussian: `${samplePairSource}
uniform float2 texelStep;

// A kernel of 17 texels. Each bilinear tap off the centre weighs two of them.
float4 getColor(float2 position, float4 inputColor) {
  return 0.1336 * inputColor
    + 0.2333 * samplePair(position, 1.458 * texelStep)
    + 0.1359 * samplePair(position, 3.404 * texelStep)
    + 0.0514 * samplePair(position, 5.352 * texelStep)
    + 0.0126 * samplePair(position, ${KERNEL_RADIUS_TEXELS} * texelStep);
}
`,
  };
}

export const EVEN_SOURCES = buildFilterSources('clampToOverscan(position)');

/** Clamping would move a tap off its row of the rotated grid. */
export const DIRECTIONAL_SOURCES = buildFilterSources('position');
