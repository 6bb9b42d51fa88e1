import { isBlankName } from '../document/projectName';

const FALLBACK_STEM = 'Untitled';

/** File systems allow 255 bytes, and pickers append a counter to a duplicate. */
const MAX_STEM_BYTE_COUNT = 120;

// Path and URI syntax, characters that FAT and Windows reject, and control codes.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}]/gu;
const UNPAIRED_SURROGATE = /^[\ud800-\udfff]$/;
// These can make a name display with a false extension.
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LEADING_DOTS_AND_SPACES = /^[. ]+/;
const TRAILING_DOTS_AND_SPACES = /[. ]+$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

function getUtf8ByteCount(character: string): number {
  const escaped = encodeURIComponent(character);
  return escaped.startsWith('%') ? escaped.length / '%XX'.length : 1;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += getUtf8ByteCount(character);
    if (byteCount > maxByteCount) {
      break;
    }
    truncated += character;
  }
  return truncated;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/**
 * Returns a file name that every platform accepts. `extension` has no dot.
 * `suffix` follows `name`, and is neither sanitised nor truncated.
 */
export function createSafeFileName(
  name: string,
  extension: string,
  suffix = '',
): string {
  const sanitized = [...name]
    .filter(character => !UNPAIRED_SURROGATE.test(character))
    .join('')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(BIDI_CONTROLS, '')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(LEADING_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const stem = truncateToByteCount(sanitized, MAX_STEM_BYTE_COUNT).replace(
    TRAILING_DOTS_AND_SPACES,
    '',
  );
  return `${isBlankName(stem) ? FALLBACK_STEM : stem}${suffix}.${extension}`;
}
