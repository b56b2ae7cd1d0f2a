import { countBy, maxBy, orderBy } from 'es-toolkit/array';
import { MAX_PRIVATE_NOTE_LENGTH, type WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { isIncluded, type WatchContext } from '@/domain/policies/whereToWatch';
import { listChangedEntries, type ImportPlan } from './planImport';

const FEATURED_TITLE_COUNT = 3;

/** Counts of the entries that an import adds or updates. */
export interface ImportSummary {
  titleCount: number;
  countsByStatus: Partial<Record<WatchStatus, number>>;
  commonestStatus: WatchStatus | undefined;
  ratedCount: number;
  roundedCount: number;
  undatedCount: number;
  noteCount: number;
  truncatedNoteCount: number;
  /** Watchlist titles that stream on a service that the viewer has. */
  includedCount: number;
  /** The viewer's best rated titles, the best known first. */
  featuredCards: TitleCard[];
}

/** Truncation drops half of a surrogate pair, so its result can be one short of the limit. */
function isTruncated(note = ''): boolean {
  return note.endsWith('…') && note.length >= MAX_PRIVATE_NOTE_LENGTH - 1;
}

export function summarizeImport(
  plan: ImportPlan,
  cards: ReadonlyMap<string, TitleCard>,
  context: WatchContext,
): ImportSummary {
  const entries = listChangedEntries(plan);
  const watched = entries.filter(({ status }) => status === 'watched');
  const watchlist = entries.filter(({ status }) => status === 'watchlist');
  const countsByStatus = countBy(entries, ({ status }) => status);
  const bestFirst = orderBy(
    entries,
    [(entry) => entry.userRating ?? 0, (entry) => cards.get(entry.imdbId)?.votes ?? 0],
    ['desc', 'desc'],
  );
  return {
    titleCount: entries.length,
    countsByStatus,
    commonestStatus: maxBy(entries, ({ status }) => countsByStatus[status])?.status,
    ratedCount: entries.filter(({ userRating }) => userRating).length,
    roundedCount: entries.filter(({ importedScore = 0 }) => importedScore % 2 !== 0).length,
    undatedCount: watched.filter(({ watchedOn }) => !watchedOn).length,
    noteCount: entries.filter(({ note }) => note).length,
    truncatedNoteCount: entries.filter(({ note }) => isTruncated(note)).length,
    includedCount: watchlist.filter(({ imdbId }) =>
      cards.get(imdbId)?.offers.some((offer) => isIncluded(offer, context)),
    ).length,
    featuredCards: bestFirst
      .slice(0, FEATURED_TITLE_COUNT)
      .flatMap(({ imdbId }) => cards.get(imdbId) ?? []),
  };
}
