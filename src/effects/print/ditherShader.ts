/** A screen, as in `screenShaders.ts`, of square cells. It also defines `displaceTexel`. */
export const DITHER_SOURCE = `
uniform float frequency;  // Cells per unit.

// A texel overlaps up to four cells.
struct Screen {
  float4 thresholds;
  float4 overlaps;
  float contrast;
};

float getCoverage(Screen screen, float share) {
  return mix(share, dot(screen.overlaps, step(screen.thresholds, float4(share))), screen.contrast);
}

float3 getLowBits(float index) {
  return step(0.5, fract((index + 0.5) * float3(0.5, 0.25, 0.125)));
}

// An entry of the 8 x 8 Bayer matrix.
float getThreshold(float3 columnBits, float3 rowBits) {
  return dot(2 * abs(columnBits - rowBits) + rowBits, float3(16, 4, 1) / 64) + 1.0 / 128;
}

// Set by displaceTexel, which runs before getColor.
Screen texelScreen;

// A cell has one colour, that of its centre.
void displaceTexel(inout float2 position, inout float2x2 edges) {
  float cellsPerUnit = frequency;
  float2 cellsPerTexel = cellsPerUnit * sqrt(footprint[0] * footprint[0] + footprint[1] * footprint[1]);
  float2 cell = position * cellsPerUnit + shift;
  float2 corner = floor(cell + 0.5);
  // Upright cells of 8 texels or more are cleaner with their edges on whole texels.
  float isRotated = sign(abs(footprint[0].y) + abs(footprint[1].x));
  float2 filterWidth = cellsPerTexel * max(smoothstep(1.0 / 8, 1.0 / 5, cellsPerTexel), isRotated);
  float2 after = saturate(0.5 + (cell - corner) / clamp(filterWidth, 1e-4, 1));
  float2 before = 1 - after;
  float3 left = getLowBits(corner.x - 1);
  float3 right = getLowBits(corner.x);
  float3 top = getLowBits(corner.y - 1);
  float3 bottom = getLowBits(corner.y);
  float4 thresholds = float4(
    getThreshold(left, top), getThreshold(right, top), getThreshold(left, bottom), getThreshold(right, bottom));
  float4 overlaps = float4(before.x, after.x, before.x, after.x) * float4(before.yy, after.yy);
  float contrast = 1 - smoothstep(0.3, 0.6, max(cellsPerTexel.x, cellsPerTexel.y));
  texelScreen = Screen(thresholds, overlaps, contrast);

  // A texel that overlaps several cells reads the one with the most extreme
  // threshold. That cell prints in isolation, where a wrong border would show.
  float4 ranks = abs(thresholds - 0.497) * sign(overlaps);
  float4 isRead = step(max(max(ranks.x, ranks.y), max(ranks.z, ranks.w)), ranks);
  float2 center = corner - 0.5 + isRead.yz + isRead.w;
  position = clampToOverscan(mix((center - shift) / cellsPerUnit, position, 1 - contrast));
}

Screen getScreen(float2 position) {
  return texelScreen;
}
`;
