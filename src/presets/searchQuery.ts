import { normalizeForSearch } from '../utils/searchText';
import { parseColorTerm } from './colorTerms';
import { findTermsByPrefix, isStopWord } from './searchVocabulary';

const WORD_SEPARATORS = /[\s,.;!?&+/-]+/;
const SUFFIX = /^(.{2,}?[^s]|.+ss)(istic|ist|ism|ing|ies|ed|es|s|y|e)$/;

export function splitIntoWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}

/** Gives forms of one word the same stem: "wave", "waves" and "wavy". */
export function getStem(word: string): string {
  // The northern lights are not a light design.
  return word === 'lights' ? word : word.replace(SUFFIX, '$1');
}

function isPhrase(joinedWords: string): boolean {
  return (
    parseColorTerm(joinedWords) !== undefined ||
    findTermsByPrefix(joinedWords).length > 0
  );
}

/** Returns the words that narrow a search. A phrase such as "light blue" becomes one. */
export function tokenizeQuery(query: string): string[] {
  const words = splitIntoWords(query).filter(word => !isStopWord(word));
  const tokens: string[] = [];
  for (const word of words) {
    const previous = tokens.at(-1);
    if (previous !== undefined && isPhrase(previous + word)) {
      tokens[tokens.length - 1] = previous + word;
    } else {
      tokens.push(word);
    }
  }
  return tokens;
}
