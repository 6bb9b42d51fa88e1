const FALLBACK_NAME = 'Untitled';
const COPY_SUFFIX = / copy( \d+)?$/;

/** Returns `name` on one line, or a fallback when it is blank. */
export function getDisplayName(name: string): string {
  return name.replace(/\s+/g, ' ').trim() || FALLBACK_NAME;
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
