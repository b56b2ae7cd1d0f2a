import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleFacts } from '@/domain/entities/title';

export interface Progress {
  season: number;
  episode: number;
}

type Series = Pick<TitleFacts, 'totalSeasons' | 'episodeCounts'>;
export type Step = 1 | -1;

/** The bounds where the catalogue gives none. */
const MAX_SEASON = 999;
const MAX_EPISODE = 9999;

export function progressOf({ season = 1, episode = 1 }: LibraryEntry): Progress {
  return { season, episode };
}

export function seasonCount(series: Series): number | undefined {
  return Math.max(series.totalSeasons ?? 0, series.episodeCounts?.length ?? 0) || undefined;
}

function episodeCount(series: Series, season: number): number | undefined {
  return series.episodeCounts?.[season - 1] || undefined;
}

/** The share of the current season reached, up to 1. It is 1 if the episode count is unknown. */
export function getSeasonFraction(series: Series, { season, episode }: Progress): number {
  return Math.min(1, episode / (episodeCount(series, season) ?? episode));
}

/** The first episode of the next or the previous season, if there is one. */
export function stepSeason(series: Series, from: Progress, step: Step): Progress | undefined {
  const season = from.season + step;
  const exists = step > 0 ? season <= (seasonCount(series) ?? MAX_SEASON) : season >= 1;
  return exists ? { season, episode: 1 } : undefined;
}

/** The next or the previous episode, if there is one, across the ends of seasons that are known. */
export function stepEpisode(series: Series, from: Progress, step: Step): Progress | undefined {
  const { season } = from;
  const episode = from.episode + step;
  if (episode < 1) {
    const finale = episodeCount(series, season - 1);
    return finale ? { season: season - 1, episode: finale } : undefined;
  }
  if (step > 0 && episode > (episodeCount(series, season) ?? MAX_EPISODE)) {
    return stepSeason(series, from, 1);
  }
  return { season, episode };
}
