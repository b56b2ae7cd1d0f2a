import { maxBy, uniq } from 'es-toolkit';
import { foldName } from '@/domain/policies/foldName';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';
import { BigramIndex } from './BigramIndex';
import {
  createFallbackMatcher,
  createLiteralMatcher,
  createTypoMatcher,
  type NameMatcher,
} from './nameMatchers';
import { getNameVariants, type NormalizedName } from './nameVariants';

interface SearchIndex {
  /** One for each variant of each title's name and original name. */
  entries: { title: CatalogueTitle; name: NormalizedName; popularity: number }[];
  bigramIndex: BigramIndex;
}

interface ParsedQuery {
  name: NormalizedName;
  year?: string;
}

interface Match {
  title: CatalogueTitle;
  nameScore: number;
  popularity: number;
}

/** Caps the name score below first place, so that "ali" lists Alien before obscure films named Ali. */
const MAX_SECONDARY_NAME_SCORE = 3;
/** Beside literal matches, a typo match below the first screenful is only noise. */
const MAX_TYPO_RANK = 6;

const getSearchIndex = derived((titles: readonly CatalogueTitle[]): SearchIndex => {
  const entries: SearchIndex['entries'] = [];
  for (const title of titles) {
    const popularity = Math.log10(1 + (title.votes ?? 0));
    for (const text of title.originalName ? [title.name, title.originalName] : [title.name]) {
      for (const name of getNameVariants(text)) entries.push({ title, name, popularity });
    }
  }
  return { entries, bigramIndex: new BigramIndex(entries.map(({ name }) => name.compact)) };
});

/** Returns every interpretation: "dune 1984" may be a name, or a name and its year. */
function parseQuery(query: string): ParsedQuery[] {
  const [, nameBeforeYear = '', year] = /^(.+) (\d{4})$/.exec(foldName(query)) ?? [];
  return [
    ...getNameVariants(query).map((name) => ({ name })),
    ...getNameVariants(nameBeforeYear).map((name) => ({ name, year })),
  ];
}

function findMatches(index: SearchIndex, matcher: NameMatcher, year?: string): Match[] {
  const { bigrams, minSharedBigrams, maxNameLength, scoreName } = matcher;
  const candidates = index.bigramIndex.findCandidates(bigrams, minSharedBigrams, maxNameLength);
  const matches: Match[] = [];
  for (const entryIndex of candidates) {
    const entry = index.entries[entryIndex];
    if (!entry || (year && !entry.title.year.startsWith(year))) continue;
    const nameScore = scoreName(entry.name);
    if (nameScore === undefined) continue;
    matches.push({ title: entry.title, nameScore, popularity: entry.popularity });
  }
  return matches;
}

function getSecondaryScore({ nameScore, popularity }: Match): number {
  return Math.min(nameScore, MAX_SECONDARY_NAME_SCORE) + popularity;
}

function rankMatches(matches: Match[]): CatalogueTitle[] {
  const best = maxBy(matches, ({ nameScore, popularity }) => nameScore + popularity);
  if (!best) return [];
  matches.sort((a, b) => getSecondaryScore(b) - getSecondaryScore(a));
  return uniq([best, ...matches].map(({ title }) => title));
}

/** Every title that `query` may mean, ranked by similarity of name and by votes. */
export function searchTitles(titles: readonly CatalogueTitle[], query: string): CatalogueTitle[] {
  const index = getSearchIndex(titles);
  const parsedQueries = parseQuery(query);
  const literalMatches = parsedQueries.flatMap(({ name, year }) =>
    findMatches(index, createLiteralMatcher(name), year),
  );
  const typoMatches = parsedQueries.flatMap(({ name, year }) =>
    findMatches(index, createTypoMatcher(name), year),
  );
  if (literalMatches.length > 0) {
    const literalTitles = new Set(literalMatches.map(({ title }) => title));
    return rankMatches([...literalMatches, ...typoMatches]).filter(
      (title, rank) => rank < MAX_TYPO_RANK || literalTitles.has(title),
    );
  }
  // The year is ignored here, because it may be the part that is wrong.
  const fallbackMatches = parsedQueries.flatMap(({ name }) =>
    findMatches(index, createFallbackMatcher(name)),
  );
  return rankMatches([...typoMatches, ...fallbackMatches]);
}
