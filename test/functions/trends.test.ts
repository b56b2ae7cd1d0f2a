import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { FieldValue, Query, Timestamp } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';
import { chartSchema, type Chart } from '@/domain/entities/chart';
import { DAY_MS } from '@/domain/policies/calendar';
import type { Server } from '@/functions/src/shared/server';
import { writeAll } from '@/functions/src/shared/writeAll';
import { titleHandlers } from '@/functions/src/titles/titlesEndpoint';
import { uncountLibrary } from '@/functions/src/trends/ledger';
import { updateTrends } from '@/functions/src/trends/updateTrends';
import { countReads } from '@/dev/countReads';
import {
  csv,
  imdbId,
  importFile,
  isolatedCatalogue,
  isolatedServer,
} from '../support/isolatedCatalogue';

const NOW = Date.now();
const viewers = (count: number) => range(count).map((n) => `viewer${n}`);
const run = (server: Server, daysOn = 0) =>
  updateTrends({ ...server, now: () => NOW + daysOn * DAY_MS });

async function save({ db }: Server, uids: string[], titles: number[], fields = {}) {
  await writeAll(db, uids, (batch, uid) => batch.set(db.doc(`users/${uid}`), { username: uid }));
  const paths = uids.flatMap((uid) =>
    titles.map((n) => `users/${uid}/libraryEntries/${imdbId(n)}`),
  );
  const entry = { addedAt: NOW, syncedAt: FieldValue.serverTimestamp(), ...fields };
  await writeAll(db, paths, (batch, path) => batch.set(db.doc(path), entry));
}

async function scoreOf({ db }: Server, title: number) {
  return (await db.doc(`trendScores/${imdbId(title)}`).get()).data();
}

async function charted(server: Server, chart: Chart, type = 'movie') {
  const front = await titleHandlers(server).chartFront({ chart, type, country: 'US' });
  return front.cards.slice(0, front.charted).map((card) => card.name);
}

it('counts a viewer once a title, however often they edit, remove and add it', async () => {
  const server = await isolatedCatalogue(1);
  await save(server, viewers(2), [0]);
  await run(server);
  await save(server, viewers(1), [0], { status: 'watched' });
  await run(server);
  expect(await scoreOf(server, 0)).toMatchObject({ adds7d: 2, adds30d: 2, entries: 2 });

  await save(server, viewers(1), [0], { deleted: true, addedAt: undefined });
  await run(server);
  expect(await scoreOf(server, 0)).toMatchObject({ adds7d: 2, entries: 1 });

  await save(server, viewers(1), [0]);
  await run(server);
  expect(await scoreOf(server, 0)).toMatchObject({ adds7d: 2, adds30d: 2, entries: 2 });
});

it('counts an imported entry as held, and never as an add', async () => {
  const server = await isolatedCatalogue(1);
  await save(server, viewers(3), [0], { imported: true });
  await run(server);
  expect(await scoreOf(server, 0)).toMatchObject({ adds7d: 0, adds30d: 0, entries: 3 });
  expect(await charted(server, 'trending')).toEqual([]);
});

it('rolls the windows on, though nobody does anything', async () => {
  const server = await isolatedCatalogue(2);
  await save(server, viewers(1), [0]);
  await save(server, viewers(2), [1], { addedAt: NOW - 6 * DAY_MS });
  const chartsAfter = async (days: number) => {
    await run(server, days);
    return [await charted(server, 'trending'), await charted(server, 'popular')];
  };
  const both = ['Film 1', 'Film 0'];

  expect(await chartsAfter(0)).toEqual([both, both]);
  expect(await chartsAfter(1)).toEqual([['Film 0'], both]);
  expect(await chartsAfter(23)).toEqual([[], both]);
  expect(await chartsAfter(24)).toEqual([[], ['Film 0']]);
  expect(await chartsAfter(30)).toEqual([[], []]);
  expect(await scoreOf(server, 1)).toEqual({
    imdbId: imdbId(1),
    adds7d: 0,
    adds30d: 0,
    entries: 2,
    addsByDay: {},
  });
});

it('admits to Top Rated from a rating of 7 and 20 libraries, of living accounts', async () => {
  const server = isolatedServer();
  const films = ['Good,7', 'Great,9', 'Middling,6.9', 'Obscure,9.9'];
  await importFile(
    server,
    'titles',
    csv('imdbId,type,name,rating', ...films.map((film, n) => `${imdbId(n)},movie,${film}`)),
  );
  await save(server, viewers(20), [0, 1, 2], { addedAt: 0 });
  await save(server, [...viewers(19), 'leaver'], [3], { addedAt: 0 });
  await server.db.doc('users/leaver').update({ deletionRequestedAt: NOW });
  await run(server);
  expect(await charted(server, 'topRated')).toEqual(['Great', 'Good']);

  await uncountLibrary(server.db, 'viewer0');
  await uncountLibrary(server.db, 'viewer0');
  await server.db.recursiveDelete(server.db.doc('users/viewer0'));
  await run(server);
  expect(await scoreOf(server, 0)).toMatchObject({ entries: 19 });
  expect(await charted(server, 'topRated')).toEqual([]);
});

it('rescores a title whose tally a purge changes during a run', async () => {
  const server = isolatedServer();
  await importFile(server, 'titles', csv('imdbId,type,name,rating', `${imdbId(0)},movie,Good,8`));
  await save(server, viewers(20), [0], { addedAt: 0 });
  const { get } = Query.prototype;
  const spy = vi.spyOn(Query.prototype, 'get').mockImplementation(async function (this: Query) {
    const result = await get.call(this);
    if (result.docs[0]?.ref.parent.id !== 'trendScores') return result;
    spy.mockRestore();
    await server.db.doc('users/viewer0').update({ deletionRequestedAt: NOW });
    await uncountLibrary(server.db, 'viewer0');
    return result;
  });

  await run(server);
  expect(await charted(server, 'topRated')).toEqual(['Good']);
  await run(server);
  expect(await charted(server, 'topRated')).toEqual([]);
});

it('fills three different charts when there are no viewers', async () => {
  const server = isolatedServer();
  await importFile(server, 'titles', await readFile('dev/sample/titles.csv'));
  await run(server);
  for (const type of ['movie', 'series']) {
    const charts = await Promise.all(
      chartSchema.options.map((chart) => charted(server, chart, type)),
    );
    expect(Math.min(...charts.map((names) => names.length))).toBeGreaterThanOrEqual(10);
    expect(new Set(charts.map(([first]) => first)).size).toBe(3);
  }
});

it('works off a backlog over several runs, and then reads only recent activity', async () => {
  const server = await isolatedCatalogue(1);
  for (const [at, uid] of viewers(3).entries()) {
    const syncedAt = Timestamp.fromMillis(NOW - DAY_MS + at);
    await save(server, [uid], range(1, 201), { addedAt: 0, syncedAt });
  }
  let slowClock = NOW;
  await updateTrends({ ...server, now: () => (slowClock += 400_000) });
  expect(await scoreOf(server, 200)).toMatchObject({ entries: 1 });
  await run(server);
  expect(await scoreOf(server, 200)).toMatchObject({ entries: 3 });

  expect((await countReads(() => run(server, 1))).reads).toBe(3);
  await save(server, viewers(1), [0]);
  expect((await countReads(() => run(server, 1))).reads).toBeLessThan(20);
  expect(await charted(server, 'trending')).toEqual(['Film 0']);
});
