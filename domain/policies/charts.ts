import type { Chart, TrendScore } from '@/domain/entities/chart';
import type { TitleFacts } from '@/domain/entities/title';
import { SEED_TITLE_IDS } from './seedTitles';

export const TOP_RATED = { minRating: 7, minEntries: 20 };

/** Zero keeps a title off the chart. */
function standing(chart: Chart, score: TrendScore, title: TitleFacts): number {
  if (chart === 'trending') return score.adds7d;
  if (chart === 'popular') return score.adds30d;
  const rating = title.rating ?? 0;
  return rating >= TOP_RATED.minRating && score.entries >= TOP_RATED.minEntries ? rating : 0;
}

function seedTitles<T extends TitleFacts>(chart: Chart, byId: ReadonlyMap<string, T>): T[] {
  const titles = SEED_TITLE_IDS[chart].flatMap((imdbId) => byId.get(imdbId) ?? []);
  if (chart !== 'topRated') return titles;
  return titles
    .filter((title) => (title.rating ?? 0) >= TOP_RATED.minRating)
    .sort((a, b) => (b.rating ?? 0) - (a.rating ?? 0));
}

/** The titles that earned a place, in order, topped up from the seed list. */
export function rankChart<T extends TitleFacts>(
  chart: Chart,
  scores: Iterable<TrendScore>,
  byId: ReadonlyMap<string, T>,
): T[] {
  const earned = [...scores]
    .flatMap((score) => {
      const title = byId.get(score.imdbId);
      return title ? [{ title, points: standing(chart, score, title) }] : [];
    })
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points || (b.title.votes ?? 0) - (a.title.votes ?? 0))
    .map(({ title }) => title);
  return [...new Set([...earned, ...seedTitles(chart, byId)])];
}
