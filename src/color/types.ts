export type ColorSpace = 'srgb' | 'p3';

/** Gamma-encoded channels and straight (not premultiplied) alpha, each 0–1. */
export interface Color {
  r: number;
  g: number;
  b: number;
  a: number;
  space: ColorSpace;
}

/** A saved or bundled palette. */
export interface NamedPalette {
  id: string;
  name: string;
  colors: Color[];
}
