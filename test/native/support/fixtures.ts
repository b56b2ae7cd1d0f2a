import { listItemId } from '@/domain/entities/namedList';
import { localDay } from '@/domain/policies/calendar';
import { projectShelf } from '@/domain/policies/friends/projectShelf';
import { PREFERENCES_ID } from '@/domain/repositories/ViewerStore';

export const BREAKING_BAD = 'tt0903747';
const ARRIVAL = 'tt2543164';
const HEAT = 'tt0113277';
const VERTIGO = 'tt0052357';
const NOW = Date.now();

export const ACCOUNT = {
  authId: 'viewer',
  username: 'robin_h',
  displayName: 'Robin Hale',
  isPremium: false,
  createdAt: NOW,
};

const ENTRIES = [
  { imdbId: BREAKING_BAD, status: 'watching', season: 2, episode: 3, addedAt: NOW },
  { imdbId: ARRIVAL, status: 'watchlist', addedAt: NOW },
  { imdbId: HEAT, status: 'watched', userRating: 5, addedAt: NOW, finishedAt: NOW },
];
const LIST = { id: 'list', name: 'Rainy Sundays', createdAt: NOW };
const LIST_ITEM = { watchlistId: LIST.id, imdbId: ARRIVAL, position: 0, addedAt: NOW };

/** The server's records, by table name and then by record id. */
export const TABLES = {
  entries: Object.fromEntries(ENTRIES.map((entry) => [entry.imdbId, entry])),
  hiddenTitles: { [VERTIGO]: { imdbId: VERTIGO, hiddenAt: NOW } },
  lists: { [LIST.id]: LIST },
  listItems: { [listItemId(LIST_ITEM)]: LIST_ITEM },
  subscriptions: {
    plan: {
      id: 'plan',
      serviceId: 'netflix',
      price: 1799,
      currency: 'USD',
      cycle: 'monthly',
      startDate: localDay(NOW),
      nextRenewal: localDay(NOW),
      status: 'active',
      remind: true,
    },
  },
  preferences: {
    [PREFERENCES_ID]: {
      favouriteGenres: ['Comedy', 'Crime', 'Sci-Fi'],
      ownedServiceIds: ['netflix'],
      country: 'US',
      countryChosen: true,
      timeZone: 'UTC',
      notifyRenewals: true,
      notifyRecommendations: true,
    },
  },
};

const FRIEND_IDENTITY = { username: 'maya_o', displayName: 'Maya Okafor' };
export const FRIEND_SHELF = projectShelf(ENTRIES, undefined, NOW);
export const FRIEND_LISTS = [{ ...LIST, imdbIds: [HEAT] }];
export const CONTACTS = [
  {
    ...FRIEND_IDENTITY,
    uid: 'friend',
    state: 'friend',
    since: NOW,
    recent: { watching: FRIEND_SHELF.watching, saved: FRIEND_SHELF.lastSaved },
  },
  { uid: 'blocked', state: 'blocked', username: 'spam_bot', since: NOW },
];
export const RECOMMENDATIONS = [
  {
    id: 'recommendation',
    fromId: 'friend',
    toId: ACCOUNT.authId,
    from: FRIEND_IDENTITY,
    imdbId: HEAT,
    titleName: 'Heat',
    note: 'The diner scene.',
    state: 'unread',
    createdAt: NOW,
  },
];
