import { isEqual } from 'es-toolkit';
import { listItemId } from '@/domain/entities/namedList';
import type { Table } from '@/domain/repositories/ViewerStore';
import { EditLog, type LoggedEdit } from './EditLog';
import type { EditEvent, History, Mishap } from './histories';
import { TABLE_NAMES } from './ModelServer';
import { MINUTE_MS, newWorld, SimulatedDevice } from './SimulatedDevice';

export interface Verdict {
  edits: number;
  /** Records whose last edit is not on the server, with the viewer never told. */
  lost: string[];
  /** Tables that an app shows otherwise than the server holds them. */
  diverged: string[];
}

/** Each edit's value holds a serial number, so that no two can be mistaken for each other. */
function recordsOf({ table, list, titles }: EditEvent, serial: number): [string, object][] {
  const watchlistId = `list-${list}`;
  if (table === 'lists') return [[watchlistId, { id: watchlistId, name: 'A', createdAt: serial }]];
  return titles.map((title) => {
    const imdbId = `tt000000${title}`;
    const item = { watchlistId, imdbId, position: serial, addedAt: 1 };
    return table === 'listItems'
      ? [listItemId(item), item]
      : [imdbId, { imdbId, status: 'watchlist', addedAt: serial }];
  });
}

class Playthrough {
  private readonly world = newWorld();
  private readonly log = new EditLog(this.world.server);
  private readonly apps: SimulatedDevice[] = [];

  async play({ devices, steps }: History): Promise<Verdict> {
    for (const [index, device] of [...devices, ...devices.slice(-1)].entries()) {
      const otherTab = index < devices.length ? undefined : this.apps.at(-1);
      const app = new SimulatedDevice(this.world, otherTab?.storage);
      app.clockError = device.clockError;
      Object.assign(app.link, { latencyMs: device.latencyMs, pageSize: 4 });
      this.apps.push(app);
      await this.start(app);
    }
    await this.world.time.pass(MINUTE_MS);
    for (const { event, thenMs } of steps) {
      const app = this.apps[event.app] as SimulatedDevice;
      await (event.kind === 'edit' ? this.edit(app, event) : this.suffer(app, event));
      await this.world.time.pass(thenMs);
    }
    for (const app of this.apps) await app.reconnect();
    await this.world.time.pass(10 * MINUTE_MS);
    const diverged = this.diverged();
    // What each device stored must be right too, and not only what it had in memory.
    for (const app of this.apps) await this.start(app);
    await this.world.time.pass(10 * MINUTE_MS);
    return {
      edits: this.log.edits.length,
      lost: this.log.findLostIds(),
      diverged: [...diverged, ...this.diverged()],
    };
  }

  private async start(app: SimulatedDevice): Promise<void> {
    const { refused } = (await app.start()).store;
    refused.subscribe(() => {
      for (const edit of this.log.edits) {
        const reportedValues = refused.getState()[edit.table];
        edit.isReported ||= reportedValues.some((value) => isEqual(value, edit.value));
      }
    });
  }

  private async edit(app: SimulatedDevice, event: EditEvent): Promise<void> {
    const { store, storage } = app;
    const { isRemoval, killedAfter } = event;
    const table = store[event.table] as unknown as Table<object>;
    if (event.table === 'listItems' && !store.lists.get(`list-${event.list}`)) {
      await this.edit(app, { ...event, table: 'lists', isRemoval: false, killedAfter: undefined });
    }
    const records = recordsOf(event, this.log.edits.length).filter(
      ([id]) => !isRemoval || table.get(id),
    );
    const isInterrupted = killedAfter !== undefined;
    const acceptedCount = this.world.server.accepted.length;
    for (const [id, record] of records) {
      const value = isRemoval ? undefined : record;
      this.log.edits.push({ table: event.table, id, value, storage, acceptedCount, isInterrupted });
    }
    app.writesLeft = killedAfter ?? Infinity;
    if (isRemoval) table.removeMany(records.map(([id]) => id));
    else table.putMany(records.map(([, record]) => record));
    if (!isInterrupted) return store.stored();
    await this.world.time.pass(0);
    await this.start(app);
  }

  private async suffer(app: SimulatedDevice, mishap: Mishap): Promise<void> {
    switch (mishap.kind) {
      case 'disconnect':
        return app.disconnect();
      case 'reconnect':
        return app.reconnect();
      case 'restart':
        return this.start(app);
      case 'expireLogin':
        app.link.isLoginExpired = true;
        return;
      case 'damageCache': {
        const keys = app.storage.keysWith('/mirror/');
        const key = keys[this.log.edits.length % keys.length];
        if (key) app.storage.texts.set(key, '{"stamps":');
        return this.start(app);
      }
      case 'setClock':
        return this.setClock(app, mishap.clockError);
    }
  }

  private setClock({ storage }: SimulatedDevice, clockError: number): void {
    for (const tab of this.apps) if (tab.storage === storage) tab.clockError = clockError;
    const tabs = this.apps.filter((tab) => tab.storage === storage);
    if (tabs.every(({ store }) => store.sync.getState().waiting === 0)) return;
    const isFromDevice = (edit: LoggedEdit): boolean => edit.storage === storage;
    for (const edit of this.log.edits.filter(isFromDevice)) edit.isUndated = true;
  }

  private diverged(): string[] {
    return this.apps.flatMap(({ store }, index) => {
      const { waiting, complete, current } = store.sync.getState();
      if (waiting > 0 || !complete || !current) return `app ${index} never settles`;
      return TABLE_NAMES.filter((name) => {
        const held = [...this.world.server.values(name)];
        const table = store[name];
        return (
          table.getState().length !== held.length ||
          held.some(([id, value]) => !isEqual(table.get(id), value))
        );
      }).map((name) => `app ${index}: ${name}`);
    });
  }
}

/** Plays a history on the app's own sync engine, lets everything reconnect, and judges the end. */
export function playHistory(history: History): Promise<Verdict> {
  return new Playthrough().play(history);
}
