import { maxBy, uniq } from 'es-toolkit';
import { foldName } from '@/domain/policies/foldName';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';
import { closeJudge, lenientJudge, RUNNER_UP_POINTS, type Judge } from './closeness';
import { allowsSlip } from './slips';
import { spellingsOf, type Spelling } from './spelling';

interface Entry {
  title: CatalogueTitle;
  name: Spelling;
  renown: number;
}

interface Index {
  entries: Entry[];
  /** Each entry's letters, side by side in memory, which makes the scan quick. */
  letters: Int32Array;
}

/** One way to understand a query. */
interface Reading {
  typed: Spelling;
  year?: string;
}

interface Hit {
  title: CatalogueTitle;
  points: number;
  renown: number;
  guess?: boolean;
}

interface Pass {
  judgeFor: (typed: Spelling) => Judge;
  /** How many of the letters typed a name may lack. */
  strayLetters: number;
}

const CLOSE: Pass = { judgeFor: closeJudge, strayLetters: 1 };
const LENIENT: Pass = { judgeFor: lenientJudge, strayLetters: 2 };

/** Below about the first screenful, a guess at what was meant is only noise. */
const PLACES_OPEN_TO_GUESSES = 6;

const indexOf = derived((titles: readonly CatalogueTitle[]): Index => {
  const entries: Entry[] = [];
  for (const title of titles) {
    const renown = Math.log10(1 + (title.votes ?? 0));
    for (const text of title.originalName ? [title.name, title.originalName] : [title.name]) {
      for (const name of spellingsOf(text)) entries.push({ title, name, renown });
    }
  }
  return { entries, letters: Int32Array.from(entries, ({ name }) => name.letters) };
});

/** "dune 1984" may be a name, or a name and its year. */
function readingsOf(query: string): Reading[] {
  const [, name = '', year] = /^(.+) (\d{4})$/.exec(foldName(query)) ?? [];
  return [
    ...spellingsOf(query).map((typed) => ({ typed })),
    ...spellingsOf(name).map((typed) => ({ typed, year })),
  ];
}

function hasAtMost(count: number, bits: number): boolean {
  for (let cleared = 0; cleared < count; cleared++) bits &= bits - 1;
  return bits === 0;
}

function scan({ entries, letters }: Index, readings: Reading[], pass: Pass): Hit[] {
  const hits: Hit[] = [];
  for (const { typed, year } of readings) {
    const judge = pass.judgeFor(typed);
    const strays = allowsSlip(typed.solid) ? pass.strayLetters : 0;
    for (let at = 0; at < letters.length; at++) {
      const entry = hasAtMost(strays, typed.letters & ~(letters[at] ?? 0)) && entries[at];
      if (!entry || (year && !entry.title.year.startsWith(year))) continue;
      const closeness = judge(entry.name);
      if (!closeness) continue;
      const { points, guess } = closeness;
      hits.push({ title: entry.title, points, renown: entry.renown, guess });
    }
  }
  return hits;
}

function rank(hits: Hit[]): CatalogueTitle[] {
  const first = maxBy(hits, ({ points, renown }) => points + renown);
  if (!first) return [];
  const scoreOf = ({ points, renown }: Hit): number => Math.min(points, RUNNER_UP_POINTS) + renown;
  const runnersUp = hits
    .sort((a, b) => scoreOf(b) - scoreOf(a))
    .filter(({ guess }, place) => !guess || place < PLACES_OPEN_TO_GUESSES);
  return uniq([first, ...runnersUp].map(({ title }) => title));
}

/** Every title that the query may mean, likeliest first: by closeness of name, and by votes. */
export function searchTitles(titles: readonly CatalogueTitle[], query: string): CatalogueTitle[] {
  const index = indexOf(titles);
  const readings = readingsOf(query);
  const close = scan(index, readings, CLOSE);
  if (close.some(({ guess }) => !guess)) return rank(close);
  const inAnyYear = readings.map(({ typed }) => ({ typed }));
  return rank([...close, ...scan(index, inAnyYear, LENIENT)]);
}
