import { range } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { catalogueEndpoint } from '@/functions/src/catalogue/catalogueEndpoint';
import type { Endpoint } from '@/functions/src/shared/serve';
import type { Server } from '@/functions/src/shared/server';
import { titlesEndpoint } from '@/functions/src/titles/titlesEndpoint';
import { countReads } from '@/dev/countReads';
import { csv, imdbId, importFile, isolatedCatalogue } from '../support/isolatedCatalogue';

const imdbIds = range(3_000).map(imdbId);
let server: Server;

beforeAll(async () => {
  server = await isolatedCatalogue(imdbIds.length);
  const offers = imdbIds.flatMap((id) => [`${id},netflix,US,subscription`, `${id},hulu,JP,rent`]);
  await importFile(server, 'availability', csv('imdbId,serviceId,country,kind', ...offers));
  await server.db.doc('users/viewer').set({ username: 'viewer' });
});

/** Counts the whole call, with the check of the caller's profile. */
const call = (endpoint: Endpoint, action: string, input: object) =>
  countReads(() => endpoint.run({ auth: { uid: 'viewer', token: {} }, data: { action, input } }));

it('serves Title Detail, with every country’s offers, in 3 reads', async () => {
  const { result, reads } = await call(titlesEndpoint(server), 'resolve', { imdbId: imdbId(7) });
  expect(result).toMatchObject({
    title: { name: 'Film 7' },
    offers: { US: [{ serviceId: 'netflix' }], JP: [{ serviceId: 'hulu' }] },
  });
  expect(reads).toBe(3);
});

it('refreshes a library of 3,000 in 4 reads, and in 2 on a warm instance', async () => {
  const endpoint = catalogueEndpoint(server);
  const cold = await call(endpoint, 'cards', { imdbIds, country: 'US' });
  const warm = await call(endpoint, 'cards', { imdbIds, country: 'US' });
  expect(warm.result.filter((card) => card.offers[0].serviceId === 'netflix')).toHaveLength(3_000);
  expect([cold.reads, warm.reads]).toEqual([4, 2]);
});

it('opens a chart in 4 reads, without loading the catalogue', async () => {
  const front = { chart: 'trending', type: 'movie', country: 'JP' };
  const { result, reads } = await call(titlesEndpoint(server), 'chartFront', front);
  expect(result.total).toBe(3_000);
  expect(result.cards[0].offers).toEqual([{ serviceId: 'hulu', kind: 'rent' }]);
  expect(reads).toBe(4);
});
