import { NOISE_SHADER } from '../noiseShader';

/**
 * A screen gives every position a threshold, uniformly distributed in 0–1. An
 * ink covers the positions whose threshold is below its share.
 * `thresholdSource` defines `Screen getScreen(float2 position)`, and moves its
 * pattern by the `shift` of `layerLoop.ts`.
 */
function buildScreenSource(thresholdSource: string): string {
  return `
uniform float frequency;  // Cells per unit.

struct Screen {
  float minThreshold;    // Within the texel.
  float coverageSlope;   // The inverse of the range of thresholds within the texel.
  float contrast;        // 0 gives the pattern's mean.
};

Screen createScreen(float2 thresholds, float contrast) {
  float2 range = saturate(thresholds);
  float width = max(range.y - range.x, 1e-4);
  return Screen(min(range.x, 1 - width), 1 / width, contrast);
}

float getCoverage(Screen screen, float share) {
  return mix(share, saturate((share - screen.minThreshold) * screen.coverageSlope), screen.contrast);
}

float getLongestTexelEdge() {
  return sqrt(max(dot(footprint[0], footprint[0]), dot(footprint[1], footprint[1])));
}
${thresholdSource}`;
}

export const STIPPLE_SOURCE = buildScreenSource(`
${NOISE_SHADER}

Screen getScreen(float2 position) {
  float cellsPerUnit = frequency;
  float cellsPerTexel = cellsPerUnit * getLongestTexelEdge();
  float noise = getNoise(position * cellsPerUnit + shift, 0.45).x;
  // A fit of the noise's distribution function, within 0.006, less one half.
  float stretched = noise * (3.5 + 23.8 * noise * noise);
  float cosine = inversesqrt(1 + stretched * stretched);
  float deviation = 0.5 * stretched * cosine;

  // Thresholds change fastest near one half. Narrowing them by blur² / 3 keeps their distribution uniform.
  float blur = 1.15 * min(cellsPerTexel, 0.6);
  float center = 0.5 + deviation * (1 - blur * blur / 3);
  float radius = 0.5 * blur * cosine;
  return createScreen(center + float2(-radius, radius), saturate(0.6 / cellsPerTexel));
}
`);

const HALFTONE_DECLARATIONS = `
uniform float2 direction;  // Unit vector along the rows.

// Returns the offset from the nearest cell centre, in cells.
float2 getCellOffset(float2 position, float2 rowAxis) {
  return fract(position * float2x2(rowAxis, -rowAxis.y, rowAxis.x) + (0.5 + shift)) - 0.5;
}

// A period below 2.5 texels would beat against the texel grid.
float getHalftoneContrast(float cellsPerTexel) {
  return 1 - smoothstep(0.2, 0.4, cellsPerTexel);
}
`;

export const DOTS_SOURCE = buildScreenSource(`
${HALFTONE_DECLARATIONS}

// Returns the shares of a cell that dots of two radii cover. Past 0.5 they overlap their neighbours.
float2 getDotAreas(float2 radii) {
  float2 squares = radii * radii;
  float2 gaps = saturate(2 - 4 * squares);
  return 3.1416 * min(squares, 0.25) + 0.2146 - 0.1073 * gaps * gaps * (1 + gaps);
}

Screen getScreen(float2 position) {
  float cellsPerUnit = frequency;
  float cellsPerTexel = cellsPerUnit * getLongestTexelEdge();
  float radius = length(getCellOffset(position, cellsPerUnit * direction));
  float2 radii = max(radius + cellsPerTexel * float2(-0.6, 0.6), 0);
  return createScreen(getDotAreas(radii), getHalftoneContrast(cellsPerTexel));
}
`);

export const LINES_SOURCE = buildScreenSource(`
${HALFTONE_DECLARATIONS}

Screen getScreen(float2 position) {
  float2 rowAxis = frequency * direction;
  float cellsPerTexel = length(float2(-rowAxis.y, rowAxis.x) * footprint);
  float threshold = 2 * abs(getCellOffset(position, rowAxis).y);
  return createScreen(threshold + cellsPerTexel * float2(-1.2, 1.2), getHalftoneContrast(cellsPerTexel));
}
`);
