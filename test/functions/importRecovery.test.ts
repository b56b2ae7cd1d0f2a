import { range } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { ImportKind } from '@/domain/calls/importCalls';
import { LEASE_MS, withImportLock } from '@/functions/src/import/importLock';
import type { Server } from '@/functions/src/shared/server';
import {
  csv,
  imdbId,
  importFile,
  isolatedCatalogue,
  isolatedServer,
} from '../support/isolatedCatalogue';
import { storedOffers, storedTitles } from '../support/storedCatalogue';

const offers = (pair: string, titles: number[]) =>
  csv('imdbId,serviceId,country,kind', ...titles.map((n) => `${imdbId(n)},${pair},subscription`));

function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

/** Stops an import when it has written documents and has not yet published them. */
async function interrupt(server: Server, kind: ImportKind, file: string) {
  const onProgress = ({ stage }: { stage: string }) => {
    if (stage === 'Writing documents') throw new Error('killed');
  };
  await expect(importFile(server, kind, file, { onProgress })).rejects.toThrow('killed');
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('an interrupted import', () => {
  it('is mended by the same file', async () => {
    const server = await isolatedCatalogue(3);
    await importFile(server, 'availability', offers('netflix,US', [0]));
    await interrupt(server, 'availability', offers('netflix,US', [0, 1, 2]));
    await expect(storedOffers(server)).rejects.toThrow();

    const report = await importFile(server, 'availability', offers('netflix,US', [0, 1, 2]));

    expect(report).toMatchObject({ added: 2, unfinished: [] });
    expect(Object.keys(await storedOffers(server))).toEqual([0, 1, 2].map(imdbId));
  });

  it('leaves no offer behind after a different file, even when interrupted twice', async () => {
    const server = await isolatedCatalogue(5);
    await importFile(server, 'availability', offers('netflix,US', [0, 1, 2]));
    const before = await storedOffers(server);
    await interrupt(server, 'availability', offers('netflix,US', [1, 2, 3]));
    await interrupt(server, 'availability', offers('netflix,FR', [1]));

    await importFile(server, 'availability', offers('hulu,JP', [4]));

    expect(await storedOffers(server)).toEqual({
      ...before,
      [imdbId(4)]: { JP: [{ serviceId: 'hulu', kind: 'subscription' }] },
    });
  });

  it('of titles is pointed out until any titles file mends it', async () => {
    const server = await isolatedCatalogue(2);
    const titles = (...names: string[]) =>
      csv('imdbId,type,name', ...names.map((name, n) => `${imdbId(n)},movie,${name}`));
    await interrupt(server, 'titles', titles('Wrong', 'Renamed', 'New'));

    const other = await importFile(server, 'availability', offers('hulu,US', [0]));
    const mending = await importFile(server, 'titles', titles('Film 0'));

    expect([other.unfinished, mending.unfinished]).toEqual([['titles'], []]);
    expect((await storedTitles(server)).map(({ name }) => name)).toEqual([
      'Film 0',
      'Renamed',
      'New',
    ]);
  });
});

describe('the lock', () => {
  it('goes to one of several that ask at once, and is free when that one ends', async () => {
    const server = isolatedServer();
    const othersRefused = gate();
    const outcomes: string[] = [];
    const note = (outcome: string) => outcomes.push(outcome) === 3 && othersRefused.open();
    await Promise.all(
      range(3).map(() =>
        withImportLock(server, 'titles', () => {
          note('held');
          return othersRefused.opened;
        }).catch((error) => note(error.reason)),
      ),
    );
    expect(outcomes.sort()).toEqual(['held', 'import-running', 'import-running']);
    expect(await withImportLock(server, 'titles', async () => 'held')).toBe('held');
  });

  it.each(['availability/', 'snapshotShards/'])(
    'lapses when its holder stalls on %s, which can then change nothing',
    async (collection) => {
      const server = await isolatedCatalogue(2);
      const [stalled, resumed] = [gate(), gate()];
      const sets = vi.spyOn(WriteBatch.prototype, 'set');
      const { commit } = WriteBatch.prototype;
      const wrote = (prefix: string, batch?: WriteBatch) =>
        sets.mock.calls.some(
          ([ref], at) =>
            ref.path.startsWith(prefix) && (!batch || sets.mock.contexts[at] === batch),
        );
      const commits = vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (
        this: WriteBatch,
      ) {
        if (wrote('availability/') && wrote(collection, this)) {
          commits.mockRestore();
          stalled.open();
          await resumed.opened;
        }
        return commit.call(this);
      });
      const startedAt = Date.now();
      const after = (ms: number) => ({ ...server, now: () => startedAt + ms });

      const first = importFile(after(0), 'availability', offers('netflix,US', [0]));
      await stalled.opened;
      const second = offers('hulu,US', [1]);
      await expect(importFile(after(LEASE_MS - 1), 'availability', second)).rejects.toThrow(
        'Another import (availability) is running',
      );
      await importFile(after(LEASE_MS), 'availability', second);
      resumed.open();

      await expect(first).rejects.toThrow('another took over');
      expect(Object.keys(await storedOffers(server))).toEqual([imdbId(1)]);
    },
  );
});
