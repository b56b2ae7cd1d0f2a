import { foldName } from '@/domain/policies/foldName';

/** A name or a query, in the forms that search compares. */
export interface Spelling {
  /** "the dark knight" */
  spaced: string;
  /** "thedarkknight" */
  solid: string;
  /** "darkknight" */
  bare: string;
  /** A bit for each letter that it has, so that most names are ruled out without being read. */
  letters: number;
}

const LEADING_ARTICLE = /^(the|an?) /;

const NUMERALS = new Map(
  [
    'one two three four five six seven eight nine ten eleven twelve thirteen',
    '- ii iii iv v vi vii viii ix',
  ].flatMap((series) => series.split(' ').map((word, index) => [word, `${index + 1}`])),
);
const NUMERAL = new RegExp(`\\b(${[...NUMERALS.keys()].join('|')})\\b`, 'g');

function lettersOf(solid: string): number {
  let letters = 0;
  for (let at = 0; at < solid.length; at++) letters |= 1 << (solid.charCodeAt(at) % 30);
  return letters;
}

function spell(spaced: string): Spelling {
  const solid = spaced.replace(/ /g, '');
  const article = LEADING_ARTICLE.exec(spaced)?.[1] ?? '';
  return { spaced, solid, bare: solid.slice(article.length), letters: lettersOf(solid) };
}

/** As written, with its numbers in digits ("rocky 2"), and with its ampersands left out. */
export function spellingsOf(text: string): Spelling[] {
  const folded = foldName(text);
  const ways = new Set([folded, folded.replace(NUMERAL, (word) => NUMERALS.get(word) ?? word)]);
  if (text.includes('&')) ways.add(foldName(text.replaceAll('&', ' ')));
  return [...ways].filter(Boolean).map(spell);
}
