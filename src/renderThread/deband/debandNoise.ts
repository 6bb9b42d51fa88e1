import { HASH_SHADER } from '../../shader/hashShader';

/**
 * A lossy encoder removes the one-pixel dither, which leaves dark ramps in purple
 * and green bands. Noise in larger cells survives, and dithers them again.
 */
export interface DebandNoise {
  /** In pixels. */
  cellEdge: number;
  /** The standard deviation of Y, Cb and Cr, in levels. */
  deviation: number;
}

export const WEBP_DEBAND_NOISE: DebandNoise = { cellEdge: 2, deviation: 1 };
/** The quantiser of an H.264 key frame removes 2-pixel cells too. */
export const VIDEO_DEBAND_NOISE: DebandNoise = { cellEdge: 4, deviation: 0.7 };

export const DEBAND_SHADER = `
${HASH_SHADER}

uniform shader frame;
uniform shader mask;
uniform float2 origin;     // Of the painted region, in the artwork's pixels.
uniform float2 maskScale;  // Mask texels per pixel.
uniform float cellEdge;
uniform float deviation;

// ITU-R BT.709, by column: Y, Cb, Cr.
const float3x3 YCBCR_TO_RGB = float3x3(1, 1, 1, 0, -0.1873, 1.8556, 1.5748, -0.4681, 0);

half4 main(float2 texel) {
  float4 color = frame.eval(texel);
  float2 pixel = texel + origin;
  // A uniform distribution of width 1 has a deviation of 1 / sqrt(12).
  float amplitude = mask.eval(pixel * maskScale).a * deviation * (sqrt(12.0) / 255);
  float3 noise = YCBCR_TO_RGB * hashVertex(floor(pixel / cellEdge)) * (amplitude * color.a);
  // A symmetric limit keeps the mean, and leaves black untouched.
  float3 limit = min(color.rgb, color.a - color.rgb);
  return half4(color.rgb + clamp(noise, -limit, limit), color.a);
}
`;
