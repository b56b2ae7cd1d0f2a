import { noop } from 'es-toolkit';
import { loadBenchCatalogue } from '@/bench/catalogueData';
import { browseCalls } from '@/domain/calls/browseCalls';
import { localDay } from '@/domain/policies/calendar';
import { browseHandlers } from '@/functions/src/browse/browseHandlers';
import { cardHandlers } from '@/functions/src/catalogue/cardHandlers';
import { createHistoryHandlers } from '@/functions/src/history/historyHandlers';
import { pickHandlers } from '@/functions/src/pick/pickHandlers';
import { searchHandlers } from '@/functions/src/search/searchHandlers';
import { CONTACTS, FRIEND_LISTS, FRIEND_SHELF, RECOMMENDATIONS, TABLES } from './fixtures';

const catalogue = loadBenchCatalogue(undefined, 'US');
const loadCatalogue = async () => catalogue;
const WATCH_CONTEXT = { country: 'US', ownedServiceIds: [], today: localDay(Date.now()) };

const handlers = {
  ...cardHandlers(loadCatalogue),
  ...browseHandlers(loadCatalogue),
  ...searchHandlers(loadCatalogue),
  ...pickHandlers(loadCatalogue),
  ...createHistoryHandlers(loadCatalogue),
  chartFront: ({ chart, type }) =>
    handlers.browse(
      browseCalls.browse.request.parse({ chart, filter: { type }, context: WATCH_CONTEXT }),
    ),
  directory: () => ({
    version: '1',
    services: [{ id: 'netflix', name: 'Netflix', homeUrl: 'https://netflix.example' }],
    coverage: { US: { netflix: { checkedAt: Date.now(), offers: 100 } } },
  }),
  resolve: ({ imdbId }) => {
    const title = catalogue.byId.get(imdbId);
    return {
      title: { plot: '', fetchedAt: 0, ...title },
      offers: { US: catalogue.offersOf(title) },
    };
  },
  countOverlap: () => ({}),
  getLists: () => FRIEND_LISTS,
};

/** Answers calls in memory, with the functions' own handlers over the sample catalogue. */
export const fakeBackend = {
  call: async ({ action, request, reply }, input) =>
    reply.parse(await handlers[action](request.parse(input))),
};

/** Returns a subscribe function that emits `value` once. */
const createListener = (value) => (onValue) => {
  onValue(value);
  return noop;
};

const syncRemote = {
  time: async () => Date.now(),
  send: async () => 'stored',
  setTimeZone: async () => undefined,
  changesAfter: async (table) => ({
    revisions: Object.entries(TABLES[table]).map(([id, value]) => ({ id, value, updatedAt: 1 })),
  }),
  watch(onChange) {
    for (const table of Object.keys(TABLES)) onChange(table, 1);
    return noop;
  },
};

const friendsRemote = {
  followInbox: createListener(RECOMMENDATIONS),
  followIncomingRequests: createListener([]),
  followContacts: createListener(CONTACTS),
  shelfOf: async () => FRIEND_SHELF,
  publishShelf: async () => undefined,
};

/** `account` is what the profile listener emits: an account, 'none' or 'unreachable'. */
export function createFakeDatabase(account) {
  return {
    watchAccount: (_uid, onAccount) => createListener(account)(onAccount),
    watchReminders: (_uid, onReminders) => createListener([])(onReminders),
    remoteFor: () => syncRemote,
    friendsRemoteFor: () => friendsRemote,
  };
}
