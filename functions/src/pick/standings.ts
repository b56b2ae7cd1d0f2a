import { memoize } from 'es-toolkit';
import type { TrendScore } from '@/domain/entities/chart';
import type { Genre } from '@/domain/entities/genre';
import { releaseYear } from '@/domain/entities/title';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

/** What can be said of a title before any viewer asks. */
interface Standing {
  title: CatalogueTitle;
  /** Its genres' place in `mixes`. */
  mix: number;
  year: number | undefined;
  /** This week's adds, doubled for each point of rating. */
  buzz: number;
  /** Its votes, on the same scale. */
  renown: number;
}

interface Standings {
  /** Best known first. */
  standings: Standing[];
  /** Every combination of genres that occurs, so that a call judges each once. */
  mixes: Genre[][];
}

/**
 * How many adds the best-known title counts as. The share keeps the balance for any size of
 * audience, and the floor keeps a handful of adds from passing for a trend.
 */
const TOP_RENOWN = { shareOfMostAdded: 0.05, atLeast: 20 };
const UNRATED = 5;

function standingsFor(titles: readonly CatalogueTitle[], trends: readonly TrendScore[]): Standings {
  const adds = new Map(trends.map((trend) => [trend.imdbId, trend.adds7d]));
  const mostAdds = trends.reduce((most, trend) => Math.max(most, trend.adds7d), 0);
  const topRenown = Math.max(TOP_RENOWN.atLeast, TOP_RENOWN.shareOfMostAdded * mostAdds);
  const mostVotes = titles[0]?.votes ?? 0;
  const mixes: Genre[][] = [];
  const mixOf = memoize((genres: Genre[]) => mixes.push(genres) - 1, { getCacheKey: String });

  const standings = titles.map((title) => {
    const quality = 2 ** (title.rating ?? UNRATED);
    const fame = ((title.votes ?? 0) + 1) / (mostVotes + 1);
    return {
      title,
      mix: mixOf(title.genres),
      year: releaseYear(title),
      buzz: quality * (adds.get(title.imdbId) ?? 0),
      renown: quality * fame * topRenown,
    };
  });
  return { standings, mixes };
}

const remembered = derived((titles: readonly CatalogueTitle[]) =>
  derived((trends: readonly TrendScore[]) => standingsFor(titles, trends)),
);
const NO_TRENDS: TrendScore[] = [];

/** Worked out once for each snapshot. */
export function standingsOf({ titles, trends }: CatalogueView): Standings {
  return remembered(titles)(trends.length > 0 ? trends : NO_TRENDS);
}
