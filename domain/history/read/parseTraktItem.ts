import { z } from 'zod/v3';
import { MAX_TITLE_NAME_LENGTH } from '@/domain/calls/historyCalls';
import { imdbIdSchema, type Instant } from '@/domain/entities/primitives';
import { DAY_MS, localDay, utcDay } from '@/domain/policies/calendar';
import type { EntryFields, HistoryRow, SkippedRow } from '../historyFile';
import { findFurthestEpisode } from '../mergeEntry';
import { toNote, toRatingFields } from './entryFields';

/** Trakt writes null for a missing value. */
function convertNullToUndefined<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined, z.ZodTypeDef, unknown> {
  return z.preprocess((value) => value ?? undefined, schema.optional());
}

const timestampSchema = convertNullToUndefined(z.string().transform(Date.parse).pipe(z.number()));

const mediaSchema = z.object({
  title: convertNullToUndefined(z.string().max(MAX_TITLE_NAME_LENGTH)),
  year: convertNullToUndefined(z.coerce.number().int()),
  ids: convertNullToUndefined(z.object({ imdb: imdbIdSchema.optional().catch(undefined) })),
  aired_episodes: convertNullToUndefined(z.coerce.number()),
});

const numberedSchema = z.object({ number: z.number().int() });

const itemSchema = z.object({
  movie: convertNullToUndefined(mediaSchema),
  show: convertNullToUndefined(mediaSchema),
  season: convertNullToUndefined(numberedSchema),
  episode: convertNullToUndefined(numberedSchema.extend({ season: z.number().int() })),
  seasons: convertNullToUndefined(
    z.array(numberedSchema.extend({ episodes: z.array(numberedSchema) })),
  ),
  plays: convertNullToUndefined(z.coerce.number()),
  rating: convertNullToUndefined(z.coerce.number().min(0).max(10)),
  rank: convertNullToUndefined(z.coerce.number()),
  notes: convertNullToUndefined(z.string()),
  watched_at: timestampSchema,
  last_watched_at: timestampSchema,
  rated_at: timestampSchema,
  listed_at: timestampSchema,
});
type TraktItem = z.infer<typeof itemSchema>;

function getViewingFields(watchedAt: Instant | undefined): EntryFields {
  // Trakt stores an unknown date as the Unix epoch.
  if (watchedAt === undefined || Math.abs(watchedAt) < DAY_MS) return {};
  // Midnight UTC is a date entered without a time, which the device's time zone must not move.
  const watchedOn = watchedAt % DAY_MS === 0 ? utcDay(watchedAt) : localDay(watchedAt);
  return { watchedOn, finishedAt: watchedAt };
}

/** Season 0 holds specials, which `aired_episodes` does not count. */
function listWatchedEpisodes({ episode, seasons = [] }: TraktItem): EntryFields[] {
  const watchedSeasons = episode ? [{ number: episode.season, episodes: [episode] }] : seasons;
  return watchedSeasons
    .flatMap(({ number: season, episodes }) =>
      episodes.map(({ number }) => ({ season, episode: number })),
    )
    .filter((position) => position.season > 0 && position.episode > 0);
}

function isUnfinishedShow(item: TraktItem): boolean {
  if (item.episode) return true;
  const watchedCount = item.seasons ? listWatchedEpisodes(item).length : (item.plays ?? Infinity);
  return watchedCount < (item.show?.aired_episodes ?? 0);
}

function getStatusFields(item: TraktItem): EntryFields {
  const watchedAt = item.watched_at ?? item.last_watched_at;
  if (watchedAt === undefined && !item.plays) return {};
  const viewing = getViewingFields(watchedAt);
  if (!isUnfinishedShow(item)) return { status: 'watched', ...viewing };
  const { season = 1, episode = 1 } = findFurthestEpisode(listWatchedEpisodes(item));
  return { status: 'watching', addedAt: viewing.finishedAt, season, episode };
}

export function parseTraktItem(json: unknown): HistoryRow | Omit<SkippedRow, 'location'> {
  const { data: item, error } = itemSchema.safeParse(json);
  if (!item) return { reason: `Its ${error.issues[0]?.path.join(' ') || 'data'} can’t be read.` };
  const media = item.movie ?? item.show;
  if (!media?.title && !media?.ids?.imdb) return { reason: 'It names no film or series.' };
  if (item.rating && (item.episode || item.season)) {
    return { titleName: media.title, reason: 'It rates one episode or season, not the series.' };
  }
  return {
    title: {
      imdbId: media.ids?.imdb,
      name: media.title,
      year: media.year,
      type: item.movie ? 'movie' : 'series',
    },
    fields: {
      addedAt: item.listed_at || item.rated_at || undefined,
      note: toNote(item.notes),
      ...toRatingFields(item.rating),
      ...getStatusFields(item),
    },
    position: item.rank,
    hasCurrentRating: true,
  };
}
