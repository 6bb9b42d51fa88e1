import type { Size } from '../utils/geometry';
import { getFileName } from './fileName';

interface WebVideo {
  name: string;
  size: Size;
  videoPath: string;
  posterPath: string;
}

function escapeAttribute(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function toRelativeUrl(path: string): string {
  return encodeURIComponent(getFileName(path));
}

/**
 * Returns HTML for a page in the same directory as both files. Under reduced
 * motion no source matches, so the browser shows the poster and fetches no video.
 */
export function createVideoSnippet({
  name,
  size,
  videoPath,
  posterPath,
}: WebVideo): string {
  return `<video autoplay muted loop playsinline width="${size.width}" height="${size.height}"
  style="max-width: 100%; height: auto"
  poster="${toRelativeUrl(posterPath)}" aria-label="${escapeAttribute(name)}">
  <source src="${toRelativeUrl(videoPath)}" type="video/mp4"
    media="(prefers-reduced-motion: no-preference)">
</video>
`;
}
