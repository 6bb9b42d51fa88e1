/** Enough for every signature below. */
export const SIGNATURE_BYTE_COUNT = 64;

/** Matched against the first bytes of a file, read as Latin-1. AVIF precedes HEIC, whose brands it can share. */
const SIGNATURES = {
  JPEG: /^\xFF\xD8\xFF/,
  PNG: /^\x89PNG/,
  GIF: /^GIF8[79]a/,
  WebP: /^RIFF[^]{4}WEBP/,
  AVIF: /^[^]{4}ftyp[^]*avi[fs]/,
  HEIC: /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/,
  TIFF: /^(II\*\0|MM\0\*)/,
  SVG: /<svg/,
};

export type ImageFormat = keyof typeof SIGNATURES;

/** Identifies a format by content, because pickers and people mislabel files. */
export function detectImageFormat(header: Uint8Array): ImageFormat | null {
  const text = String.fromCharCode(...header);
  const formats = Object.keys(SIGNATURES) as ImageFormat[];
  return formats.find(format => SIGNATURES[format].test(text)) ?? null;
}
