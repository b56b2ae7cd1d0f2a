import { listItemId } from '@/domain/entities/namedList';
import {
  PREFERENCES_ID,
  type TableName,
  type TableValues,
  type ViewerStore,
} from '@/domain/repositories/ViewerStore';
import type { AccountStorage } from '../datasources/AccountStorage';
import { Chore } from '../datasources/Chore';
import { keepListening } from '../datasources/keepListening';
import type { Timers } from '../datasources/Timers';
import { EditSender } from './EditSender';
import { LocalTable, QUEUE_FOLDER, SYNC_FOLDER, type TableParts } from './LocalTable';
import { ServerClock } from './ServerClock';
import type { SyncRemote } from './SyncRemote';
import { syncStatus } from './syncStatus';
import { TablePuller } from './TablePuller';
import { TableSaver } from './TableSaver';

interface StoreParts {
  storage: AccountStorage;
  /** Rejects when there is no connection. */
  reachServer: () => Promise<SyncRemote>;
  timers: Timers;
  newId: () => string;
}

export type LocalTables = { [Name in TableName]: LocalTable<TableValues[Name]> };

export interface OpenViewerStore extends Omit<ViewerStore, TableName>, LocalTables {
  /** Takes up what other tabs have queued, and retries at once whatever had failed. */
  wake: () => Promise<void>;
  /** After this, nothing more is written to the device or sent to the server. */
  close: () => void;
}

const CLOCK_NAME = `${SYNC_FOLDER}clock`;
/** A long exchange with the server saves its progress this often, and not after every batch. */
const PROGRESS_SAVE_MS = 3000;

/** In sending order: a list must arrive before its items, and an import should hold up nothing. */
function openTables(parts: TableParts): LocalTables {
  return {
    preferences: new LocalTable('preferences', () => PREFERENCES_ID, parts),
    subscriptions: new LocalTable('subscriptions', (plan) => plan.id, parts),
    lists: new LocalTable('lists', (list) => list.id, parts),
    listItems: new LocalTable('listItems', (item) => listItemId(item), parts),
    hiddenTitles: new LocalTable('hiddenTitles', (hidden) => hidden.imdbId, parts),
    entries: new LocalTable('entries', (entry) => entry.imdbId, parts),
  };
}

export async function openViewerStore(parts: StoreParts): Promise<OpenViewerStore> {
  const { storage, timers, newId } = parts;
  const kept = await storage.readFolder(SYNC_FOLDER);
  const clock = new ServerClock(timers, kept.get(CLOCK_NAME));
  const byName = openTables({ kept, clock, newId, onEdit, onChange });
  kept.clear();
  const tables = Object.values(byName) as unknown as LocalTable[];
  const status = syncStatus(tables, isCurrent);
  const { chore: saver, stored } = new TableSaver(tables, { ...parts, onOutcome: status.update });
  let isOpen = true;

  async function connect(): Promise<SyncRemote> {
    const remote = await parts.reachServer();
    if (!isOpen) throw new Error('The store was closed.');
    return remote;
  }

  async function checkClock(): Promise<void> {
    await clock.check((await connect()).time);
    for (const table of tables) table.correctStamps();
    await storage.write([[CLOCK_NAME, JSON.stringify(clock.reading)]]).catch(() => undefined);
    await saver.run();
  }

  const editSender = new EditSender(tables, { connect, checkClock });
  const sender = new Chore(timers, async () => {
    await saver.whenIdle();
    if (!clock.isChecked) await checkClock();
    await editSender.sendEdits().finally(() => saver.run());
  });

  /** Pulls wait for sends, so that an import is read back once and not after each batch. */
  const connectAfterSending = (): Promise<SyncRemote> => sender.whenIdle().then(connect);
  const pullers = new Map(
    tables.map((table) => [
      table.name,
      new TablePuller(table, {
        // A new device shows nothing until it has the preferences.
        connect: table.name === 'preferences' ? connect : connectAfterSending,
        clock,
        timers,
        onProgress: showAndSave,
      }),
    ]),
  );

  function isCurrent(): boolean {
    return [...pullers.values()].every((puller) => puller.isCurrent);
  }

  function showAndSave(): void {
    status.update();
    void saver.run();
  }

  function onEdit(): void {
    void saver.run();
    void sender.run();
  }

  function onChange(): void {
    status.update();
    saver.runWithin(PROGRESS_SAVE_MS);
  }

  const stopWatching = keepListening(
    async (onFailure) =>
      (await connect()).watch((name, changedAt) => pullers.get(name)?.hear(changedAt), onFailure),
    timers,
  );
  void sender.run();

  return {
    ...byName,
    sync: status.sync,
    refused: status.refused,
    now: clock.now,
    stored,
    discardRefused() {
      for (const table of tables) table.discardRefused();
      showAndSave();
    },
    async wake() {
      void sender.run();
      for (const puller of pullers.values()) puller.catchUp();
      status.update();
      const queued = await storage.readFolder(QUEUE_FOLDER);
      for (const table of tables) table.adopt(queued);
      void sender.run();
    },
    close() {
      isOpen = false;
      storage.close();
      stopWatching();
      for (const worker of [saver, sender, ...pullers.values()]) worker.stop();
    },
  };
}
