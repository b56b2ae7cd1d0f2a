import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { catalogueEndpoint } from '@/functions/src/catalogue/catalogueEndpoint';
import { countReads } from '@/dev/countReads';
import { imdbId, isolatedCatalogue } from '../support/isolatedCatalogue';

const context = { country: 'US', ownedServiceIds: [], today: '2026-01-01' };
let endpoint;

const callAction = (action, input) =>
  countReads(() =>
    endpoint.run({
      auth: { uid: 'viewer', token: {} },
      data: { action, input: { context, ...input } },
    }),
  );

beforeAll(async () => {
  const server = await isolatedCatalogue(20);
  await server.db.doc('users/viewer').set({ username: 'viewer' });
  endpoint = catalogueEndpoint(server);
  await callAction('browse', { filter: {} });
});

test('a warm filter that hides 10,000 watched titles costs 2 reads', async () => {
  const watchedIds = range(5, 10_005).map(imdbId);
  const { result, reads } = await callAction('browse', {
    filter: { hideWatched: true },
    watchedIds,
  });
  expect({ total: result.total, reads }).toEqual({ total: 5, reads: 2 });
});

test('a warm search costs 2 reads', async () => {
  const { result, reads } = await callAction('search', { query: 'film' });
  expect({ total: result.total, reads }).toEqual({ total: 20, reads: 2 });
});
