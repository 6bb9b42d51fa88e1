import { clamp } from '../utils/math';
import type { Color, ColorSpace } from './types';

// The painter calls these conversions on the UI thread, where only worklets
// run, so they cannot come from culori. Matrices: CSS Color 4.

export type Vector3 = [number, number, number];
/** Row-major. */
export type Matrix3 = [Vector3, Vector3, Vector3];

export interface OklabColor {
  l: number;
  a: number;
  b: number;
  alpha: number;
}

const LINEAR_RGB_TO_LMS: Record<ColorSpace, Matrix3> = {
  srgb: [
    [0.412221469471, 0.536332537262, 0.051445993268],
    [0.211903495818, 0.680699550645, 0.107396953537],
    [0.08830245919, 0.281718839136, 0.629978701674],
  ],
  p3: [
    [0.48137985275, 0.462118371011, 0.056501776239],
    [0.228831941811, 0.653216819384, 0.117951238805],
    [0.083945752323, 0.224165270978, 0.691888976699],
  ],
};

export const LMS_TO_LINEAR_RGB: Record<ColorSpace, Matrix3> = {
  srgb: [
    [4.076741636076, -3.307711539258, 0.230969903182],
    [-1.268437973285, 2.609757349288, -0.341319376003],
    [-0.004196076139, -0.703418617936, 1.707614694075],
  ],
  p3: [
    [3.127768971362, -2.257135762592, 0.12936679123],
    [-1.091009018438, 2.413331710307, -0.322322691869],
    [-0.026010801939, -0.508041331704, 1.534052133643],
  ],
};

export const LINEAR_SRGB_TO_P3: Matrix3 = [
  [0.822461968714, 0.177538031286, 0],
  [0.033194198851, 0.966805801149, 0],
  [0.017082630721, 0.072397440664, 0.910519928615],
];

const LMS_TO_OKLAB: Matrix3 = [
  [0.210454268309, 0.793617774702, -0.004072043012],
  [1.977998532431, -2.428592242049, 0.450593709617],
  [0.025904042466, 0.782771712458, -0.808675754923],
];

export const OKLAB_TO_LMS: Matrix3 = [
  [1, 0.396337777376, 0.21580375731],
  [1, -0.105561345816, -0.063854172826],
  [1, -0.08948417753, -1.291485548019],
];

// Vectors are indexed, since an interpreter destructures an array through its iterator.
function multiplyVector(
  matrix: Matrix3,
  x: number,
  y: number,
  z: number,
): Vector3 {
  'worklet';
  const first = matrix[0];
  const second = matrix[1];
  const third = matrix[2];
  return [
    first[0] * x + first[1] * y + first[2] * z,
    second[0] * x + second[1] * y + second[2] * z,
    third[0] * x + third[1] * y + third[2] * z,
  ];
}

/** The sRGB transfer function (IEC 61966-2-1), which Display P3 shares. */
export function decodeGamma(encoded: number): number {
  'worklet';
  return encoded <= 0.04045
    ? encoded / 12.92
    : Math.pow((encoded + 0.055) / 1.055, 2.4);
}

function encodeGamma(linear: number): number {
  'worklet';
  return linear <= 0.0031308
    ? linear * 12.92
    : 1.055 * Math.pow(linear, 1 / 2.4) - 0.055;
}

export function convertToLinear({ r, g, b }: Color): Vector3 {
  'worklet';
  return [decodeGamma(r), decodeGamma(g), decodeGamma(b)];
}

export function convertLinearToOklab(
  linear: Vector3,
  space: ColorSpace,
  alpha: number,
): OklabColor {
  'worklet';
  const matrix = LINEAR_RGB_TO_LMS[space];
  const lms = multiplyVector(matrix, linear[0], linear[1], linear[2]);
  const oklab = multiplyVector(
    LMS_TO_OKLAB,
    Math.cbrt(lms[0]),
    Math.cbrt(lms[1]),
    Math.cbrt(lms[2]),
  );
  return { l: oklab[0], a: oklab[1], b: oklab[2], alpha };
}

export function convertToOklab(color: Color): OklabColor {
  'worklet';
  return convertLinearToOklab(convertToLinear(color), color.space, color.a);
}

/** Channels outside the gamut of `space` are clipped. */
export function convertFromOklab(oklab: OklabColor, space: ColorSpace): Color {
  'worklet';
  const roots = multiplyVector(OKLAB_TO_LMS, oklab.l, oklab.a, oklab.b);
  const linear = multiplyVector(
    LMS_TO_LINEAR_RGB[space],
    Math.pow(roots[0], 3),
    Math.pow(roots[1], 3),
    Math.pow(roots[2], 3),
  );
  return {
    r: clamp(encodeGamma(linear[0]), 0, 1),
    g: clamp(encodeGamma(linear[1]), 0, 1),
    b: clamp(encodeGamma(linear[2]), 0, 1),
    a: clamp(oklab.alpha, 0, 1),
    space,
  };
}

export function convertToSpace(color: Color, space: ColorSpace): Color {
  'worklet';
  return color.space === space
    ? color
    : convertFromOklab(convertToOklab(color), space);
}
