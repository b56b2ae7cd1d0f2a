import { createWordPrefixPattern } from '@/domain/policies/queryMatch';
import { getBigrams } from './BigramIndex';
import { isFuzzyEqual, isFuzzyPrefix } from './editDistance';
import type { NormalizedName } from './nameVariants';

/** One way to match a query: which candidates to fetch from the index, and how to score each. */
export interface NameMatcher {
  bigrams: Set<number>;
  minSharedBigrams: number;
  maxNameLength?: number;
  /** Returns undefined when `name` does not match. */
  scoreName: (name: NormalizedName) => number | undefined;
}

/** Added to log10(votes), so one point is worth ten times the votes. */
const SCORES = {
  exact: 6,
  /** Equal except for spaces, a leading article, or how a number is written. */
  equivalent: 5,
  prefix: 3,
  prefixAfterArticle: 2.5,
  prefixIgnoringSpaces: 2,
  phrase: 0.5,
  fuzzyEqual: 0.5,
  allWords: -0.5,
  substring: -1,
  fuzzyPrefix: -1.5,
  fuzzyWords: -2.5,
};

/** In a shorter string, one edit usually makes a different word. */
const MIN_FUZZY_LENGTH = 4;
/** A transposition changes three bigrams, and any other edit fewer. */
const MAX_BIGRAMS_PER_EDIT = 3;

const getDigits = (text: string): string => text.replace(/\D/g, '');

function scorePhraseMatch(query: NormalizedName, name: NormalizedName): number {
  if (name.text === query.text && !name.isRewritten && !query.isRewritten) return SCORES.exact;
  if (name.compact === query.compact || name.withoutArticle === query.compact) {
    return SCORES.equivalent;
  }
  // "five" is not a prefix of 50/50.
  if (query.isRewritten) return SCORES.allWords;
  // A long name has more prefixes, so each of them is less likely to be the one typed.
  const coverage = Math.log10(query.compact.length / name.compact.length);
  if (name.text.startsWith(query.text)) return SCORES.prefix + coverage;
  if (name.compact.startsWith(query.compact)) return SCORES.prefixIgnoringSpaces + coverage;
  if (name.withoutArticle.startsWith(query.compact)) return SCORES.prefixAfterArticle + coverage;
  return SCORES.phrase;
}

/** Matches names that contain `query` as spelled: as a phrase, or as words in any order. */
export function createLiteralMatcher(query: NormalizedName): NameMatcher {
  const words = query.text.split(' ');
  const phrasePattern = createWordPrefixPattern(query.text);
  const wordPatterns = words.map(createWordPrefixPattern);
  const bigrams = getBigrams(words);
  return {
    bigrams,
    minSharedBigrams: bigrams.size,
    scoreName(name) {
      if (phrasePattern.test(name.text)) return scorePhraseMatch(query, name);
      return wordPatterns.every((pattern) => pattern.test(name.text)) ? SCORES.allWords : undefined;
    },
  };
}

/** A different number names a different title, so it never counts as a typo. */
function isTypoOf(query: string, name: string): boolean {
  return isFuzzyEqual(query, name) && (!/\d/.test(query) || getDigits(query) === getDigits(name));
}

/** Matches whole names that are one edit away from the query. */
export function createTypoMatcher({ compact }: NormalizedName): NameMatcher {
  const bigrams = getBigrams([compact]);
  return {
    bigrams,
    minSharedBigrams: bigrams.size - MAX_BIGRAMS_PER_EDIT,
    maxNameLength: compact.length < MIN_FUZZY_LENGTH ? 0 : 'the'.length + compact.length + 1,
    scoreName: (name) =>
      isTypoOf(compact, name.compact) || isTypoOf(compact, name.withoutArticle)
        ? SCORES.fuzzyEqual
        : undefined,
  };
}

function isFuzzyWordMatch(queryWord: string, nameWord: string): boolean {
  if (nameWord.startsWith(queryWord)) return true;
  if (/\d/.test(queryWord)) return false;
  const isMatch = queryWord.length < MIN_FUZZY_LENGTH ? isFuzzyEqual : isFuzzyPrefix;
  return isMatch(queryWord, nameWord);
}

/**
 * For a query with no literal match: allows a superfluous article, a match inside a compound word,
 * and an edit in each word.
 */
export function createFallbackMatcher(query: NormalizedName): NameMatcher {
  const { compact, withoutArticle } = query;
  const queryWords = query.text.split(' ').slice(compact === withoutArticle ? 0 : 1);
  const bigrams = getBigrams(queryWords);
  const maxMissingBigrams = Math.max(MAX_BIGRAMS_PER_EDIT, bigrams.size / 2);
  return {
    bigrams,
    minSharedBigrams: Math.max(1, bigrams.size - maxMissingBigrams),
    scoreName(name) {
      if (name.withoutArticle === withoutArticle) return SCORES.equivalent;
      if (compact.length < MIN_FUZZY_LENGTH) return undefined;
      if (name.text.includes(query.text)) return SCORES.substring;
      if (isFuzzyPrefix(compact, name.compact) || isFuzzyPrefix(compact, name.withoutArticle)) {
        return SCORES.fuzzyPrefix;
      }
      const nameWords = name.text.split(' ');
      const hasEveryWord = queryWords.every((queryWord) =>
        nameWords.some((nameWord) => isFuzzyWordMatch(queryWord, nameWord)),
      );
      return hasEveryWord ? SCORES.fuzzyWords : undefined;
    },
  };
}
