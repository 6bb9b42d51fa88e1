import { normalizeForSearch } from '../utils/searchText';

const FALLBACK_NAME = 'Untitled';
const COPY_SUFFIX = / copy( \d+)?$/;
// A direction override in a name would also reverse the text that follows it.
const SPACES_AND_CONTROLS = /[\s\p{Cc}\u202a-\u202e]+/gu;
// Braille's blank pattern draws nothing either, though Unicode classes it as a symbol.
const VISIBLE_CHARACTER =
  /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
const MAX_ABBREVIATED_LENGTH = 24;

/** True when `name` has no character that is drawn on its own. */
export function isBlankName(name: string): boolean {
  return !VISIBLE_CHARACTER.test(name);
}

/** Returns `name` on one line, or a fallback when it is blank. */
export function getDisplayName(name: string): string {
  return isBlankName(name)
    ? FALLBACK_NAME
    : name.replace(SPACES_AND_CONTROLS, ' ').trim();
}

/** Splits "Dusk copy 2" into "Dusk" and " copy 2". An original's `suffix` is empty. */
export function splitCopySuffix(name: string) {
  const baseName = name.replace(COPY_SUFFIX, '');
  return { baseName, suffix: name.slice(baseName.length) };
}

/** Shortens a display name for use in a sentence, keeping its "copy" suffix. */
export function abbreviateName(name: string): string {
  const { baseName, suffix } = splitCopySuffix(name);
  const characters = [...baseName];
  return characters.length > MAX_ABBREVIATED_LENGTH
    ? `${characters
        .slice(0, MAX_ABBREVIATED_LENGTH - 1)
        .join('')
        .trimEnd()}…${suffix}`
    : name;
}

/** Returns the first of "Name copy", "Name copy 2"… that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: string[]): string {
  const firstName = `${splitCopySuffix(getDisplayName(name)).baseName} copy`;
  let copyName = firstName;
  for (let number = 2; existingNames.includes(copyName); number++) {
    copyName = `${firstName} ${number}`;
  }
  return copyName;
}

/** Keeps the items whose name has every word of `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(
  items: Item[],
  query: string,
): Item[] {
  const words = normalizeForSearch(query).match(/\S+/g);
  if (!words) {
    return items;
  }
  return items.filter(item => {
    const name = normalizeForSearch(getDisplayName(item.name));
    return words.every(word => name.includes(word));
  });
}
