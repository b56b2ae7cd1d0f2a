import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { COUNTRIES } from '@/domain/policies/countries';
import type { Server } from '@/functions/src/shared/server';
import { titleHandlers } from '@/functions/src/titles/titlesEndpoint';
import {
  csv,
  imdbId,
  importFile,
  isolatedCatalogue,
  isolatedServer,
  OFFER_COLUMNS,
} from '../support/isolatedCatalogue';
import { storedOffers, writeTimes } from '../support/storedCatalogue';

const on = (pair: string, titles: number[]) =>
  titles.map((n) => `${imdbId(n)},${pair},subscription,,,,`);
const importOffers = (server: Server, rows: string[], options = {}) =>
  importFile(server, 'availability', csv(OFFER_COLUMNS, ...rows), options);
const onDay = (server: Server, day: string) => ({ ...server, now: () => Date.parse(day) });
const NETFLIX = { serviceId: 'netflix', kind: 'subscription' };

describe('an availability file', () => {
  it('replaces the pairs that it names, and touches no others', async () => {
    const server = await isolatedCatalogue(5);
    const first = [...on('netflix,US', [0, 1, 2]), ...on('netflix,NA', [0]), ...on('hulu,US', [0])];
    await importOffers(onDay(server, '2027-01-01'), first);

    const report = await importOffers(onDay(server, '2027-01-05'), [
      ...on('netflix,US', [1, 3]),
      `${imdbId(2)},netflix,US,subscription,,,,2027-01-31`,
    ]);

    expect(report).toMatchObject({
      rows: 3,
      added: 1,
      changed: 1,
      removed: 1,
      documentsWritten: 3,
    });
    expect(await storedOffers(server)).toEqual({
      [imdbId(0)]: { NA: [NETFLIX], US: [{ serviceId: 'hulu', kind: 'subscription' }] },
      [imdbId(1)]: { US: [NETFLIX] },
      [imdbId(2)]: { US: [{ ...NETFLIX, leavesOn: '2027-01-31' }] },
      [imdbId(3)]: { US: [{ ...NETFLIX, arrivedOn: '2027-01-05' }] },
    });
    expect((await titleHandlers(server).directory({ country: 'US' })).coverage.US).toEqual({
      netflix: { checkedAt: Date.parse('2027-01-05'), offers: 3 },
      hulu: { checkedAt: Date.parse('2027-01-01'), offers: 1 },
    });
  });

  it('dates an arrival once, and only in a pair that was already covered', async () => {
    const server = await isolatedCatalogue(2);
    await importOffers(server, on('netflix,US', [0]));
    await importOffers(onDay(server, '2027-02-01'), [
      ...on('netflix,US', [0, 1]),
      ...on('netflix,GB', [1]),
    ]);
    await importOffers(onDay(server, '2027-03-01'), [
      ...on('netflix,US', [0]),
      `${imdbId(1)},netflix,US,subscription,https://netflix.example/1,,,`,
    ]);
    expect((await storedOffers(server))[imdbId(1)]).toEqual({
      US: [{ ...NETFLIX, url: 'https://netflix.example/1', arrivedOn: '2027-02-01' }],
      GB: [NETFLIX],
    });
  });

  it('writes no document when imported again in any order, but counts as a check', async () => {
    const server = await isolatedCatalogue(3);
    const rows = [...on('netflix,US', [0, 1]), `${imdbId(0)},hulu,US,rent,,3.99,USD,`];
    await importOffers(server, rows);
    const before = await titleHandlers(server).directory({ country: 'US' });

    const report = await importOffers(onDay(server, '2030-01-01'), rows.reverse());

    const after = await titleHandlers(server).directory({ country: 'US' });
    expect(report).toMatchObject({ added: 0, changed: 0, removed: 0, documentsWritten: 0 });
    expect(after.version).toBe(before.version);
    expect(after.coverage.US.hulu.checkedAt).toBe(Date.parse('2030-01-01'));
  });

  it('removes heavily, or skips bad rows, when told to; a skipped row costs no offer', async () => {
    const server = await isolatedCatalogue(4);
    await importOffers(server, on('netflix,US', [0, 1, 2, 3]));
    const rows = [...on('netflix,US', [0]), `${imdbId(1)},Netflix,us,subscription,javascript:x,,,`];

    await expect(importOffers(server, rows, { skipBadRows: true })).rejects.toThrow(
      '2 of 4 offers',
    );
    await expect(importOffers(server, rows, { allowRemovals: true })).rejects.toThrow(
      'Line 3: url',
    );
    const report = await importOffers(server, rows, { skipBadRows: true, allowRemovals: true });

    expect(report).toMatchObject({ removed: 2, badRows: { count: 1 } });
    expect(Object.keys(await storedOffers(server))).toEqual([imdbId(0), imdbId(1)]);
  });

  it('must come after services and titles', async () => {
    await expect(importOffers(isolatedServer(), on('netflix,US', [0]))).rejects.toThrow(
      'Import services and titles',
    );
  });
});

describe('nothing changes', () => {
  const whole = csv(OFFER_COLUMNS, ...on('netflix,US', range(60)));
  const linked = csv(
    'imdbId,serviceId,country,kind,url',
    ...range(59, 1, -1).map(
      (n) => `${imdbId(n)},netflix,US,subscription,https://netflix.example/${n}`,
    ),
  );
  const longLinks = [...COUNTRIES.keys()].flatMap((country) =>
    ['rent', 'buy'].map(
      (kind) => `${imdbId(0)},hulu,${country},${kind},https://a.example/${'x'.repeat(1_900)},,,`,
    ),
  );
  let server: Server;
  let before: string[];

  beforeAll(async () => {
    server = await isolatedCatalogue(61);
    await importFile(server, 'availability', whole);
    before = await writeTimes(server);
  });

  it('in a dry run, which shows what would, up to exactly a third', async () => {
    const report = await importOffers(server, on('netflix,US', range(20, 61)), { dryRun: true });
    expect(report).toMatchObject({
      objections: [],
      pairs: [
        { serviceId: 'netflix', country: 'US', before: 60, added: 1, changed: 0, removed: 20 },
      ],
    });
    expect(await writeTimes(server)).toEqual(before);
  });

  it('when more than a third of a pair would go', async () => {
    const rows = on('netflix,US', range(21, 60));
    const { objections } = await importOffers(server, rows, { dryRun: true });
    expect(objections).toEqual([expect.stringContaining('netflix in US: 21 of 60 offers')]);
    await expect(importOffers(server, rows)).rejects.toThrow(objections[0]);
    expect(await writeTimes(server)).toEqual(before);
  });

  it('when a feed has lost its countries', async () => {
    const rows = [...on('netflix,', range(59)), ...on('netflix,US', [59])];
    await expect(importOffers(server, rows)).rejects.toThrow(
      /59 bad rows:\n {2}Line 2: country is empty/,
    );
    await expect(importOffers(server, rows, { skipBadRows: true })).rejects.toThrow('59 of 60');
    expect(await writeTimes(server)).toEqual(before);
  });

  it.each([
    ['empty', '', 'is empty'],
    ['only a header', csv(OFFER_COLUMNS), 'no rows'],
    ['all bad rows', csv(OFFER_COLUMNS, ...on('netflix,', [0])), 'It has no others'],
    ['cut inside a row', whole.slice(0, -50), 'cut off'],
    ['cut after a row’s required cells', whole.slice(0, -43), 'cut off'],
    ['gzipped and cut', gzipSync(whole).subarray(0, -12), 'cut off'],
    ['of another kind', csv('id,name,homeUrl'), 'no column named imdbId'],
    [
      'too much for one title’s document',
      csv(OFFER_COLUMNS, ...longLinks),
      'the limit for one title',
    ],
  ])('whatever the options, when the file is %s', async (_, file, cause) => {
    const options = { skipBadRows: true, allowRemovals: true };
    await expect(importFile(server, 'availability', file, options)).rejects.toThrow(cause);
    expect(await writeTimes(server)).toEqual(before);
  });

  it.each([
    ['between lines', csv(OFFER_COLUMNS, ...on('netflix,US', range(50)))],
    ['inside a link', linked.slice(0, -4)],
  ])('when a cut %s leaves only sound rows', async (_, file) => {
    await expect(importFile(server, 'availability', file)).rejects.toThrow('cut off');
    expect(await writeTimes(server)).toEqual(before);
  });
});
