import { foldName } from '@/domain/policies/foldName';

/** A name or a query, in the forms that search compares. */
export interface NormalizedName {
  /** "the dark knight" */
  text: string;
  /** "thedarkknight" */
  compact: string;
  /** "darkknight" */
  withoutArticle: string;
  /** False for the name as written. */
  isRewritten: boolean;
}

const LEADING_ARTICLE = /^(the|an?) /;

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve thirteen';
/** Starts at 2, because "I" is nearly always the pronoun. */
const ROMAN_NUMERALS = 'ii iii iv v vi vii viii ix';
const DIGITS_BY_NUMERAL = new Map([
  ...CARDINALS.split(' ').map((word, index) => [word, `${index + 1}`] as const),
  ...ROMAN_NUMERALS.split(' ').map((word, index) => [word, `${index + 2}`] as const),
]);
const NUMERAL = new RegExp(`\\b(${[...DIGITS_BY_NUMERAL.keys()].join('|')})\\b`, 'g');

function toNormalizedName(text: string, isRewritten: boolean): NormalizedName {
  const compact = text.replace(/ /g, '');
  const article = LEADING_ARTICLE.exec(text)?.[1] ?? '';
  return { text, compact, withoutArticle: compact.slice(article.length), isRewritten };
}

/** `name` as written, with its numerals as digits ("rocky 2"), and without its ampersands. */
export function getNameVariants(name: string): NormalizedName[] {
  const folded = foldName(name);
  const withDigits = folded.replace(NUMERAL, (word) => DIGITS_BY_NUMERAL.get(word) ?? word);
  const variants = new Set([folded, withDigits]);
  if (name.includes('&')) variants.add(foldName(name.replaceAll('&', ' ')));
  return [...variants].filter(Boolean).map((text) => toNormalizedName(text, text !== folded));
}
