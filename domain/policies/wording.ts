import type { TitleFacts } from '@/domain/entities/title';

/** "1 title", "2,587 titles" */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Joins the facts that are known. */
export function dotted(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "2h 49m" */
export function formatRuntime(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes}m`;
  return minutes % 60 === 0 ? `${hours}h` : `${hours}h ${minutes % 60}m`;
}

/** A film's runtime or a series' number of seasons. */
export function titleLength(title: TitleFacts): string | undefined {
  if (title.type === 'series') {
    return title.totalSeasons ? countOf(title.totalSeasons, 'season') : undefined;
  }
  return title.runtimeMin ? formatRuntime(title.runtimeMin) : undefined;
}

/** "1979 · Movie · 1h 57m" */
export function titleSummary(title: TitleFacts): string {
  return dotted(title.year, title.type === 'movie' ? 'Movie' : 'Series', titleLength(title));
}
