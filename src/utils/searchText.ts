const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Phone keyboards substitute typographic quotes and dashes as the user types.
const QUOTES_AND_FORMAT_CHARACTERS = /['"‘’“”\p{Cf}]/gu;
const DASHES = /[-\u2010-\u2015]+/g;

/** Removes differences of case, accents, character width and typography. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(QUOTES_AND_FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .toLowerCase();
}
