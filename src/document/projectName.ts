import { normalizeForSearch } from '../utils/searchText';

const FALLBACK_NAME = 'Untitled';
const COPY_SUFFIX = / copy( \d+)?$/;
// A direction override in a name would also reverse the text that follows it.
const SPACES_AND_CONTROLS = /[\s\p{Cc}\u202a-\u202e]+/gu;

/** Returns `name` on one line, or a fallback when it is blank. */
export function getDisplayName(name: string): string {
  return name.replace(SPACES_AND_CONTROLS, ' ').trim() || FALLBACK_NAME;
}

/** Returns the first of "Name copy", "Name copy 2"… that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: string[]): string {
  const firstName = `${getDisplayName(name).replace(COPY_SUFFIX, '')} copy`;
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
