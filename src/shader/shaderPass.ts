import type { Uniforms } from '@shopify/react-native-skia';
import type { AffineTransform } from '../utils/affineTransform';
import type { Position, Rect } from '../utils/geometry';

export type PassProgram = Pick<ShaderPass, 'source' | 'uniforms'>;

/** The draw that enlarges a small pass. */
export interface DetailTarget {
  /** The longer edge of a texel of the small pass. */
  texelSize: number;
  /** The two edges of a texel of the draw. */
  pixelAxes: { xAxis: Position; yAxis: Position };
  /** Those of the part that is drawn. */
  corners: Position[];
  hasAtlas: boolean;
}

/**
 * Detail on texels that follow its shape, which are far fewer than its pixels.
 * The position of an atlas texel is its coordinates less `halfExtent`.
 */
export interface DetailAtlas {
  writer: PassProgram;
  /** The texels to write. */
  rects: Rect[];
  /** Their input is the atlas. */
  readers: { program: PassProgram; strips: Position[][] }[];
}

/** Triangle strips that cover what a small pass cannot resolve. */
export interface DetailPlan {
  atlas?: DetailAtlas;
  /** Drawn last, by the detail's own program. */
  directStrips: Position[][];
}

/** Thin parts of a pass that need full resolution. */
export interface PassDetail {
  /** They replace the pass's own, which leave the detail out. */
  uniforms: Uniforms;
  /** From this density the detail has an atlas, whose readers are cheap enough to inline. */
  minAtlasDensity: number;
  /** They replace the small pass, and draw the same picture with less work. */
  smallPasses?: ShaderPass[];
  createPlan(target: DetailTarget): DetailPlan;
}

/**
 * A whole runtime effect that displaces its one child shader. Skia maps a pixel
 * to its coordinates per vertex, which a pass inside a shader must do per pixel.
 */
export interface InputWarp extends PassProgram {
  /** From artwork units to the coordinates of the effect and of its child. */
  transform: AffineTransform;
}

/** One step of a frame. Lengths are in the units of `artworkUnits.ts`. */
export interface ShaderPass {
  /**
   * SkSL that defines `float4 getColor(float2 position, float4 inputColor)`.
   * Colours are premultiplied. It may use the declarations in
   * `render/passShader.ts`. Top-level declarations must start in column 0.
   */
  source: string;
  uniforms: Uniforms;
  /** The greatest distance from `position`, on either axis, at which the input is sampled. */
  sampleRadius: number;
  /**
   * `source` also defines `void displaceTexel(inout float2 position, inout float2x2 edges)`,
   * which moves a texel and its two edges to where `inputColor` is read.
   */
  isDisplacing?: boolean;
  /** The input samples per texel, for a `source` that calls `sampleInput`. */
  sampleCount?: number;
  /** The input is stored, and read through this. */
  inputWarp?: InputWarp;
  /** The pass is never inlined. Its `density` is low, so only the smallest frames would gain, at the cost of another shader. */
  isAlwaysStored?: boolean;
  /** The output has a pattern as fine as a pixel, which interpolation would weaken. */
  hasFinePattern?: boolean;
  /** Texels per unit that the output needs. `Infinity` means full resolution. */
  density: number;
  /** Caps `density` per axis, for output that is smoother along one of them. */
  maxAxisDensity?: Position;
  /**
   * A unit vector that replaces the x axis of the pass's texel grid. Such a pass
   * samples along that axis only, and its output extends past the overscan.
   */
  axis?: Position;
  /**
   * It ignores its input and is slow to compile. It is stored rather than inlined,
   * so that one shader serves every density and every stack of layers.
   */
  isGenerator?: boolean;
  /** Only for a generator. */
  detail?: PassDetail;
}

/** Returns its input. */
export const COPY_PASS: ShaderPass = {
  source: `
float4 getColor(float2 position, float4 inputColor) {
  return inputColor;
}
`,
  uniforms: {},
  sampleRadius: 0,
  density: Infinity,
};

/** Returns whether the detail of a pass, drawn at `density`, has an atlas. */
export function hasAtlas({ detail }: ShaderPass, density: number): boolean {
  'worklet';
  return detail !== undefined && density >= detail.minAtlasDensity;
}
