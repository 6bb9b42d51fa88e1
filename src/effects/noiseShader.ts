import { HASH_SHADER } from '../shader/hashShader';

/** Defines `getNoise` and `getFilteredNoise`, for use in a `ShaderPass.source`. */
export const NOISE_SHADER = `
${HASH_SHADER}

float3 getVertexNoise(float2 index, float2 offset, float clumping) {
  float3 random = hashVertex(index);
  float falloff = max(1 - dot(offset, offset) * (4.0 / 3), 0);
  // The random slope fills the gaps between vertices, which hides the lattice.
  random = clumping * random + 2.4 * (random.yzx * offset.x + random.zxy * offset.y);
  return random * (falloff * falloff);
}

// Three smooth zero-mean signals on a triangular lattice of unit spacing, which
// is rotated so that no row of it lines up with the pixels. \`clumping\`, 0..1,
// is the strength of the frequencies below the lattice's.
float3 getNoise(float2 position, float clumping) {
  float2 rotated = position * float2x2(0.9563, 0.2924, -0.2924, 0.9563);
  float2 skewed = float2(rotated.x + 0.57735 * rotated.y, 1.1547 * rotated.y);
  float2 cell = floor(skewed);
  float2 inCell = skewed - cell;
  float2 offset = float2(inCell.x - 0.5 * inCell.y, 0.866025 * inCell.y);
  float isUpper = step(inCell.x, inCell.y);
  return getVertexNoise(cell, offset, clumping)
    + getVertexNoise(cell + 1, offset - float2(0.5, 0.866025), clumping)
    + getVertexNoise(
      cell + float2(1 - isUpper, isUpper),
      offset - float2(1 - 1.5 * isUpper, 0.866025 * isUpper),
      clumping);
}

// Noise of \`frequency\` cells per unit, as strong as its mean over the texel's
// footprint. A mean over a length of n cells keeps 1 / sqrt(1 + 1.5 n²) of the
// variance, where 1 / sqrt(1.5) cells is the noise's correlation length. The
// determinant is the product of those divisors on the footprint's two axes. Its
// edges count as at least 30° apart, because a displacement curves within a texel.
float3 getFilteredNoise(float2 position, float frequency, float2 cellShift) {
  float scale = 1.5 * frequency * frequency;
  float2 squaredLengths = float2(dot(footprint[0], footprint[0]), dot(footprint[1], footprint[1]));
  float2 diagonal = 1 + scale * squaredLengths;
  float shear = scale * dot(footprint[0], footprint[1]);
  float determinant = diagonal.x * diagonal.y - 0.75 * shear * shear;
  return getNoise(position * frequency + cellShift, 1) * inversesqrt(sqrt(max(determinant, 1)));
}
`;
