import { createStore } from 'zustand/vanilla';
import { listItemId } from '@/domain/entities/namedList';
import { accountKey, type DeviceStorage } from '@/domain/repositories/DeviceStorage';
import {
  PREFERENCES_ID,
  type SyncState,
  type TableName,
  type ViewerStore,
} from '@/domain/repositories/ViewerStore';
import { keepListening } from '../datasources/keepListening';
import { LocalTable } from './LocalTable';
import type { Revision, SyncRemote } from './SyncRemote';

export interface OpenViewerStore extends ViewerStore {
  close: () => void;
}

const RETRY_MS = 3000;

export async function openViewerStore(
  uid: string,
  storage: DeviceStorage,
  connect: () => Promise<SyncRemote>,
): Promise<OpenViewerStore> {
  const tables = {
    entries: new LocalTable('entries', (entry) => entry.imdbId, queue),
    hiddenTitles: new LocalTable('hiddenTitles', (hidden) => hidden.imdbId, queue),
    lists: new LocalTable('lists', (list) => list.id, queue),
    listItems: new LocalTable('listItems', listItemId, queue),
    subscriptions: new LocalTable('subscriptions', (plan) => plan.id, queue),
    preferences: new LocalTable('preferences', () => PREFERENCES_ID, queue),
  };
  const tableOf = ({ table }: Revision): LocalTable<TableName> =>
    tables[table] as unknown as LocalTable<TableName>;
  const keyOf = (area: 'confirmed' | 'unsent', { table, id }: Revision): string =>
    accountKey(uid, `${area}/${table}/${id}`);
  const unsent = (): Revision[] =>
    Object.values(tables).flatMap((table): Revision[] => [...table.unsent.values()]);
  const cursorKey = accountKey(uid, 'cursor');

  const keys = await storage.getAllKeys();
  for (const area of ['confirmed', 'unsent'] as const) {
    for (const [, json] of await storage.multiGet(
      keys.filter((key) => key.startsWith(accountKey(uid, area))),
    )) {
      const revision: Revision = JSON.parse(json ?? '');
      tableOf(revision)[area].set(revision.id, revision);
    }
  }
  const storedCursor = await storage.getItem(cursorKey);
  const sync = createStore<SyncState>(() => ({
    waiting: unsent().length,
    complete: storedCursor !== null,
  }));
  let cursor = Number(storedCursor);
  let storing = Promise.resolve();
  let sending = false;
  let closed = false;

  function queue(edits: Revision[]): void {
    sync.setState({ waiting: unsent().length });
    storing = storage.multiSet(edits.map((edit) => [keyOf('unsent', edit), JSON.stringify(edit)]));
    void storing.then(sendAll);
  }

  async function confirm(revisions: Revision[]): Promise<void> {
    if (revisions.length === 0) return;
    for (const revision of revisions) tableOf(revision).confirmed.set(revision.id, revision);
    for (const table of new Set(revisions.map(tableOf))) table.announce();
    await storage.multiSet(
      revisions.map((revision) => [keyOf('confirmed', revision), JSON.stringify(revision)]),
    );
  }

  async function sendAll(): Promise<void> {
    if (sending) return;
    sending = true;
    try {
      for (let [edit] = unsent(); edit && !closed; [edit] = unsent()) {
        if ((await (await connect()).send(edit)) === 'stored') await confirm([edit]);
        const table = tableOf(edit);
        if (table.unsent.get(edit.id) !== edit) continue;
        table.unsent.delete(edit.id);
        table.announce();
        await storage.multiRemove([keyOf('unsent', edit)]);
        sync.setState({ waiting: unsent().length });
      }
    } catch {
      setTimeout(() => void sendAll(), RETRY_MS);
    }
    sending = false;
  }

  async function takePull(revisions: Revision[], pulledUntil?: number): Promise<void> {
    await confirm(revisions);
    if (pulledUntil === undefined) return;
    cursor = Math.max(cursor, pulledUntil);
    await storage.setItem(cursorKey, String(cursor));
    sync.setState({ complete: true });
  }

  const stopFollowing = keepListening(async (onFailure) =>
    (await connect()).follow(cursor, (...pull) => void takePull(...pull), onFailure),
  );
  void sendAll();

  return {
    ...tables,
    sync,
    now: Date.now,
    stored: () => storing,
    close() {
      closed = true;
      stopFollowing();
    },
  };
}
