export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatDegrees(angle: number): string {
  return `${Math.round(angle)}°`;
}

/** Rounds to a tenth, and omits a trailing zero. */
export function formatSeconds(durationSec: number): string {
  return `${Number(durationSec.toFixed(1))} s`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
