import { sortBy, uniqBy } from 'es-toolkit';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import { DAY_MS, utcDay } from '@/domain/policies/calendar';
import { SEED_TITLE_IDS } from '@/domain/policies/seedTitles';
import { streamsOn } from '@/domain/policies/whereToWatch';
import { drawOffers, type SampleOffer } from './offerRule';
import { SAMPLE_MARKETS, SAMPLE_TITLES, type SampleTitle } from './sampleTables';
import { seededDraw, type Draw } from './seededDraw';

export interface LibraryProfile {
  username: string;
  /** The fraction of the sample's titles that the viewer has watched or saved. */
  libraryShare: number;
  ownedServiceIds: string[];
  /** Owned services with none of the viewer's titles, which Subscriptions suggests pausing. */
  unusedServiceIds?: string[];
}

const COUNTRY = 'US';
const ENTRY_COUNTS = { inProgress: 4, arrived: 4, leaving: 3 };
const MAX_DAYS_LEFT = 25;
const RECENT_FROM_YEAR = 2024;
const WATCHLIST_SHARE = 0.25;
const RATED_SHARE = 0.88;

const createDraw = (username: string, title: SampleTitle): Draw =>
  seededDraw(`${username}/${title.imdbId}`);

/** Adds of the last 7 and 30 days lead Trending and Popular, so only those charts' titles get them. */
function getAgeRange({ imdbId, year }: SampleTitle): { minDays: number; maxDays: number } {
  if (SEED_TITLE_IDS.trending.includes(imdbId)) {
    return year >= RECENT_FROM_YEAR ? { minDays: 1, maxDays: 24 } : { minDays: 8, maxDays: 240 };
  }
  return { minDays: SEED_TITLE_IDS.popular.includes(imdbId) ? 8 : 31, maxDays: 900 };
}

/** When `username` saved `title`: deterministic relative to `now`, and after its release year. */
export function drawAddedAt(username: string, title: SampleTitle, now: Instant): Instant {
  const { minDays, maxDays } = getAgeRange(title);
  const daysSinceRelease = (now - Date.UTC(title.year + 1)) / DAY_MS;
  const spanDays = Math.max(0, Math.min(maxDays, daysSinceRelease) - minDays);
  return now - Math.round((minDays + createDraw(username, title)('age') * spanDays) * DAY_MS);
}

function drawProgress(title: SampleTitle, draw: Draw): Partial<LibraryEntry> {
  const season = 1 + Math.floor(draw('season') * title.totalSeasons);
  const episodeCount = Number(title.episodeCounts[season - 1] ?? 3);
  return { status: 'watching', season, episode: 1 + Math.floor(draw('episode') * episodeCount) };
}

function drawHistory(title: SampleTitle, draw: Draw, addedAt: Instant): Partial<LibraryEntry> {
  if (draw('status') < WATCHLIST_SHARE) return {};
  const stars = Math.round(title.rating - 5.6 + draw('stars') * 2.6);
  return {
    status: 'watched',
    finishedAt: addedAt,
    watchedOn: utcDay(addedAt),
    userRating: draw('rated') < RATED_SHARE ? Math.min(5, Math.max(1, stars)) : undefined,
  };
}

/**
 * A deterministic library: series in progress, saved titles that have just arrived on or are about
 * to leave the viewer's services, and a history of about `libraryShare` of the sample.
 */
export function createSampleLibrary(profile: LibraryProfile, now: Instant): LibraryEntry[] {
  const { username, libraryShare, ownedServiceIds, unusedServiceIds = [] } = profile;
  const markets = SAMPLE_MARKETS.filter((market) => market.country === COUNTRY);
  const candidates = sortBy(
    SAMPLE_TITLES.map((title) => {
      const draw = createDraw(username, title);
      const addedAt = drawAddedAt(username, title, now);
      const entry: LibraryEntry = { imdbId: title.imdbId, status: 'watchlist', addedAt };
      const includedOffers = markets
        .flatMap((market) => drawOffers(title, market))
        .filter((offer) => streamsOn(offer, ownedServiceIds, utcDay(now)));
      return { title, draw, entry, includedOffers, rank: draw('saved') };
    }),
    ['rank'],
  ).filter(({ includedOffers }) =>
    includedOffers.every(({ serviceId }) => !unusedServiceIds.includes(serviceId)),
  );
  const included = candidates.filter(({ includedOffers }) => includedOffers.length > 0);
  const selectEntries = (count: number, matches: (offer: SampleOffer) => boolean): LibraryEntry[] =>
    included
      .filter(
        ({ title, includedOffers }) => title.type === 'movie' && includedOffers.every(matches),
      )
      .slice(0, count)
      .map(({ entry }) => entry);

  const entries = [
    ...included
      .filter(({ title }) => title.type === 'series')
      .sort((a, b) => b.entry.addedAt - a.entry.addedAt)
      .slice(0, ENTRY_COUNTS.inProgress)
      .map(({ title, draw, entry }) => ({ ...entry, ...drawProgress(title, draw) })),
    ...selectEntries(ENTRY_COUNTS.arrived, ({ hasJustArrived = false }) => hasJustArrived),
    ...selectEntries(ENTRY_COUNTS.leaving, ({ daysLeft = Infinity }) => daysLeft <= MAX_DAYS_LEFT),
    ...candidates
      .filter(({ rank }) => rank < libraryShare)
      .map(({ title, draw, entry }) => ({ ...entry, ...drawHistory(title, draw, entry.addedAt) })),
  ];
  return uniqBy(entries, (entry) => entry.imdbId);
}
