export const EXPORT_FORMATS = ['png', 'webp', 'mp4'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_FORMAT_LABELS: Record<ExportFormat, string> = {
  png: 'PNG (P3)',
  webp: 'WebP',
  mp4: 'MP4 loop',
};

export const LONG_EDGES = [1080, 2160, 3840, 7680];

export const MAX_LONG_EDGE: Record<ExportFormat, number> = {
  png: 7680,
  webp: 7680,
  mp4: 3840,
};

export function getLongEdges(format: ExportFormat): number[] {
  return LONG_EDGES.filter(longEdge => longEdge <= MAX_LONG_EDGE[format]);
}

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  png: 'image/png',
  webp: 'image/webp',
  mp4: 'video/mp4',
};

/** The maximum is lossless. */
export const WEBP_QUALITY_RANGE = { min: 50, max: 100 };

export const FRAME_RATES = [30, 60];

export const LOOP_COUNTS = [1, 2, 3];
