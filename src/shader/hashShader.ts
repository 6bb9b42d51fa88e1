/** Defines `hashVertex`. */
export const HASH_SHADER = `
// Three values in -0.5..0.5. The first step is exact in 32-bit floats, because
// the later ones would amplify any rounding that differs between GPUs.
float3 hashVertex(float2 index) {
  float3 state = fract(float3(index * float2(1123, 977), dot(index, float2(769, 583))) * (1.0 / 8192));
  state += dot(state, state.yzx + 23.71);
  return fract((state + state.yzx) * state.zxy) - 0.5;
}
`;
