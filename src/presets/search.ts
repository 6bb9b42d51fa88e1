import { sumBy } from '../utils/aggregate';
import { getItem } from '../utils/getItem';
import { sampleItem } from '../utils/sampling';
import {
  parseColorPrefix,
  parseColorTerm,
  type ColorPredicate,
} from './colorTerms';
import type { Preset } from './preset';
import { getSearchEntry } from './searchIndex';
import { getStem, splitIntoWords, tokenizeQuery } from './searchQuery';
import { getCoverage, type SearchEntry } from './searchTerms';
import {
  findTermsByPrefix,
  isStopWordPrefix,
  resolveSynonym,
} from './searchVocabulary';

/** A colour scores the fraction of the design that it covers, from this minimum. */
const MIN_COLOR_COVERAGE = 0.18;
const SCORES = { wholeName: 20, namePrefix: 10, term: 1, termPrefix: 0.5 };

/** "glowi" starts "glowing", and so finds "glow". */
const TERM_ENDINGS = ['ing', 'istic'];

/** Returns 0 for an entry that does not match. */
type Scorer = (entry: SearchEntry) => number;

function createColorScorer(predicate: ColorPredicate): Scorer {
  return ({ colors }) => {
    const coverage = getCoverage(colors, predicate);
    return coverage >= MIN_COLOR_COVERAGE ? coverage : 0;
  };
}

function createWordScorer(word: string): Scorer {
  const wordStems = [word, resolveSynonym(word)].map(getStem);
  const scoreColor = createColorScorer(parseColorTerm(word) ?? (() => false));
  return entry => {
    const termIndex = entry.stems.findIndex(stem => wordStems.includes(stem));
    return termIndex === -1
      ? scoreColor(entry)
      : SCORES.term + 1 / (1 + termIndex);
  };
}

function createPrefixScorer(prefix: string): Scorer {
  const synonymTerms = findTermsByPrefix(prefix);
  const scoreColor = createColorScorer(parseColorPrefix(prefix));
  const matchesTerm = (term: string) =>
    synonymTerms.includes(term) ||
    TERM_ENDINGS.some(ending => (term + ending).startsWith(prefix));
  return entry =>
    entry.terms.some(matchesTerm) ? SCORES.termPrefix : scoreColor(entry);
}

/** A token counts as the start of a word only if no entry has it whole. */
function scoreToken(entries: SearchEntry[], token: string): number[] {
  for (const createScorer of [createWordScorer, createPrefixScorer]) {
    const scores = entries.map(createScorer(token));
    if (scores.some(score => score > 0)) {
      return scores;
    }
  }
  const score = isStopWordPrefix(token) ? SCORES.termPrefix : 0;
  return entries.map(() => score);
}

function scoreName({ nameSuffixes }: SearchEntry, joinedQuery: string): number {
  if (nameSuffixes[0] === joinedQuery) {
    return SCORES.wholeName;
  }
  const isPrefix = nameSuffixes.some(suffix => suffix.startsWith(joinedQuery));
  return isPrefix ? SCORES.namePrefix : 0;
}

/** Returns the presets that `query` names, then those that match all its words, best first. */
export function searchPresets(
  presets: readonly Preset[],
  query: string,
): readonly Preset[] {
  const joinedQuery = splitIntoWords(query).join('');
  if (joinedQuery === '') {
    return presets;
  }
  const entries = presets.map(getSearchEntry);
  const scoresByToken = tokenizeQuery(query).map(token =>
    scoreToken(entries, token),
  );

  return presets
    .flatMap((preset, index) => {
      const nameScore = scoreName(getItem(entries, index), joinedQuery);
      const tokenScores = scoresByToken.map(scores => getItem(scores, index));
      return nameScore > 0 || !tokenScores.includes(0)
        ? { preset, score: nameScore + sumBy(tokenScores, score => score) }
        : [];
    })
    .sort((first, second) => second.score - first.score)
    .map(({ preset }) => preset);
}

/** Picks a preset other than `current`, unless no other exists. */
export function pickRandomPreset(
  presets: readonly Preset[],
  current: Preset | null,
): Preset | null {
  const candidates = presets.filter(preset => preset !== current);
  return candidates.length > 0 ? sampleItem(candidates, Math.random) : current;
}
