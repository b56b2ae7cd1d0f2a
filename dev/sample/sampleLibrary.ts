import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { DAY_MS, utcDay } from '@/domain/policies/calendar';
import { SAMPLE_TITLES, type SampleTitle } from './sampleTables';
import { seededDraw, type Draw } from './seededDraw';

const HISTORY_DAYS = 900;

function entryFor(title: SampleTitle, draw: Draw, now: number): LibraryEntry {
  const addedAt = now - Math.round(draw('age') * HISTORY_DAYS * DAY_MS);
  const saved = { imdbId: title.imdbId, addedAt };
  const fate = draw('status');
  if (fate < 0.25) return { ...saved, status: 'watchlist' };
  if (fate < 0.4 && title.type === 'series') {
    const season = Math.max(1, Math.ceil(draw('season') * title.totalSeasons));
    return { ...saved, status: 'watching', season, episode: 1 + Math.floor(draw('episode') * 3) };
  }
  const stars = Math.round(title.rating - 5.6 + draw('stars') * 2.6);
  return {
    ...saved,
    status: 'watched',
    finishedAt: addedAt,
    watchedOn: utcDay(addedAt),
    userRating: draw('rated') < 0.88 ? Math.min(5, Math.max(1, stars)) : undefined,
  };
}

/** About `share` of the sample titles, the same for the same name at every start. */
export function sampleLibrary(name: string, share: number, now: number): LibraryEntry[] {
  return SAMPLE_TITLES.flatMap((title) => {
    const draw = seededDraw(`${name}/${title.imdbId}`);
    return draw('saved') < share ? [entryFor(title, draw, now)] : [];
  });
}
