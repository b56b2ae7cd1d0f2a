import { memoize } from 'es-toolkit';
import type { TrendScore } from '@/domain/entities/chart';
import type { Genre } from '@/domain/entities/genre';
import { releaseYear } from '@/domain/entities/title';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

/** What can be said of a title before any viewer asks. */
export interface Standing {
  title: CatalogueTitle;
  /** One array for all titles with these genres, so that each mix is judged once. */
  genres: readonly Genre[];
  year: number | undefined;
  /** Renown and rating. */
  repute: number;
  /** Renown and rating, with this week's trend. */
  pull: number;
}

/** The best-known title counts as a tenth of the week's hit, and thin trends count for little. */
const RENOWN_IN_ADDS = { shareOfHit: 0.1, atLeast: 20 };
const UNRATED = 5;

function standingsFor(
  titles: readonly CatalogueTitle[],
  trends: readonly TrendScore[],
): Standing[] {
  const adds = new Map(trends.map((trend) => [trend.imdbId, trend.adds7d]));
  const mostAdds = trends.reduce((most, trend) => Math.max(most, trend.adds7d), 0);
  const topRenown = Math.max(RENOWN_IN_ADDS.atLeast, mostAdds * RENOWN_IN_ADDS.shareOfHit);
  const mostVotes = titles[0]?.votes ?? 0;
  const shared = memoize((genres: Genre[]) => genres, { getCacheKey: (genres) => genres.join() });

  return titles.map((title) => {
    // Votes span a million to one. The root leaves room for taste to outweigh fame.
    const renown = topRenown * Math.sqrt(((title.votes ?? 0) + 1) / (mostVotes + 1));
    const quality = 2 ** (title.rating ?? UNRATED);
    return {
      title,
      genres: shared(title.genres),
      year: releaseYear(title),
      repute: renown * quality,
      pull: (renown + (adds.get(title.imdbId) ?? 0)) * quality,
    };
  });
}

const remembered = derived((titles: readonly CatalogueTitle[]) =>
  derived((trends: readonly TrendScore[]) => standingsFor(titles, trends)),
);
const NO_TRENDS: TrendScore[] = [];

/** Best known first. Worked out once for each snapshot. */
export function standingsOf({ titles, trends }: CatalogueView): Standing[] {
  return remembered(titles)(trends.length > 0 ? trends : NO_TRENDS);
}
