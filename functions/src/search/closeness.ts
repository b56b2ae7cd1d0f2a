import { maxBy } from 'es-toolkit';
import { runPattern } from '@/domain/policies/typedRuns';
import { allowsSlip, nearlyEquals, nearlyStarts, survivorPattern } from './slips';
import type { Spelling } from './spelling';

export interface Closeness {
  /** Each point is worth ten times the votes. */
  points: number;
  /** Assumes that the viewer mistyped. */
  guess?: boolean;
}

/** How close a name is to one query, or undefined when it is no match. */
export type Judge = (name: Spelling) => Closeness | undefined;

const WHOLE = { points: 6 };
/** But for its spacing or its article. */
const ALMOST_WHOLE = { points: 5 };
const START = { points: 3 };
const START_AFTER_ARTICLE = { points: 2.5 };
const INSIDE = { points: 1 };
const WHOLE_BUT_A_SLIP = { points: 1, guess: true };
const SCATTERED = { points: 0 };
const START_BUT_A_SLIP = { points: -1 };
const SCATTERED_WITH_SLIPS = { points: -2 };

/** The most that counts below first place, so that Alien does not wait behind every film called Ali. */
export const RUNNER_UP_POINTS = 3.5;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

export function closeJudge({ spaced, solid }: Spelling): Judge {
  const run = runPattern(spaced);
  const words = spaced.includes(' ') ? spaced.split(' ').map(runPattern) : undefined;
  // Another number is another film, and no slip.
  const isMistyped = (meant: string): boolean =>
    allowsSlip(solid) && nearlyEquals(solid, meant) && digitsOf(solid) === digitsOf(meant);

  return (name) => {
    if (run.test(name.spaced)) {
      if (name.spaced === spaced) return WHOLE;
      if (name.solid === solid || name.bare === solid) return ALMOST_WHOLE;
      if (name.solid.startsWith(solid)) return START;
      return name.bare.startsWith(solid) ? START_AFTER_ARTICLE : INSIDE;
    }
    if (isMistyped(name.solid) || isMistyped(name.bare)) return WHOLE_BUT_A_SLIP;
    return words?.every((word) => word.test(name.spaced)) ? SCATTERED : undefined;
  };
}

function resembles(typed: string, word: string): boolean {
  if (word.startsWith(typed)) return true;
  if (digitsOf(typed)) return false;
  return allowsSlip(typed) ? nearlyStarts(typed, word) : nearlyEquals(typed, word);
}

/** For when nothing is spelled as typed: forgives a slip in every word, and a needless article. */
export function lenientJudge({ spaced, solid, bare }: Spelling): Judge {
  const typedWords = spaced.split(' ').slice(solid === bare ? 0 : 1);
  const survivor = survivorPattern(maxBy(typedWords, (word) => word.length) ?? '');
  return (name) => {
    if (!survivor.test(name.solid)) return undefined;
    if (name.bare === bare) return ALMOST_WHOLE;
    if (!allowsSlip(solid)) return undefined;
    if (nearlyStarts(solid, name.solid) || nearlyStarts(solid, name.bare)) return START_BUT_A_SLIP;
    const words = name.spaced.split(' ');
    const found = typedWords.every((typed) => words.some((word) => resembles(typed, word)));
    return found ? SCATTERED_WITH_SLIPS : undefined;
  };
}
