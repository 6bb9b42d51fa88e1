import type { Uniforms } from '@shopify/react-native-skia';
import type { Position } from '../utils/geometry';

/** One shader draw. Lengths are in the units of `artworkUnits.ts`. */
export interface ShaderPass {
  /**
   * SkSL that defines `float4 getColor(float2 position, float4 inputColor)`.
   * Colours are premultiplied. It may use the declarations in `render/passShader.ts`.
   */
  source: string;
  uniforms: Uniforms;
  /** The greatest distance from `position`, on either axis, at which the input is sampled. */
  sampleRadius: number;
  /** Texels per unit that the output needs. `Infinity` means full resolution. */
  density: number;
  /** Caps `density` per axis, for output that is smoother along one of them. */
  maxAxisDensity?: Position;
}
