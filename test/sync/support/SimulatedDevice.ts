import { AccountStorage } from '@/data/datasources/AccountStorage';
import type { Timers } from '@/data/datasources/Timers';
import { openViewerStore, type OpenViewerStore } from '@/data/sync/openViewerStore';
import type { DeviceStorage } from '@/domain/repositories/DeviceStorage';
import { MemoryStorage } from './MemoryStorage';
import { ModelServer } from './ModelServer';
import { simulatedRemote, type Link, type World } from './simulatedRemote';
import { VirtualTime } from './VirtualTime';

export const MINUTE_MS = 60_000;
export const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

let lastId = 0;

export function newWorld(): World {
  const time = new VirtualTime();
  return { time, server: new ModelServer(time) };
}

/** The app's own sync engine, on a storage, a clock and a network that a test controls. */
export class SimulatedDevice {
  store!: OpenViewerStore;
  clockError = 0;
  /** How many more keys reach storage before the app stops dead. */
  writesLeft = Infinity;
  readonly link: Link = { isUp: true, isLoginExpired: false, latencyMs: 20, pageSize: 1000 };

  readonly timers: Timers = {
    now: () => this.world.time.now + this.clockError,
    elapsed: () => this.world.time.now,
    after: (ms, action) => this.world.time.after(ms, action),
  };

  /** Two that are given one storage are tabs of one browser. */
  constructor(
    private readonly world: World,
    readonly storage = new MemoryStorage(),
  ) {}

  /** Kills the app if it is running. */
  async start(uid = 'viewer'): Promise<this> {
    this.store?.close();
    this.writesLeft = Infinity;
    const remote = simulatedRemote(this.world, this.link);
    this.store = await openViewerStore({
      storage: new AccountStorage(this.interruptibleStorage(), uid),
      reachServer: () => (this.link.isUp ? Promise.resolve(remote) : Promise.reject('offline')),
      timers: this.timers,
      newId: () => String((lastId += 1)),
    });
    return this;
  }

  disconnect(): void {
    this.link.isUp = false;
  }

  async reconnect(): Promise<void> {
    Object.assign(this.link, { isUp: true, isLoginExpired: false });
    this.link.onRestored?.();
    await this.store.wake();
  }

  private interruptibleStorage(): DeviceStorage {
    const untilDead =
      <Item>(write: (items: Item[]) => Promise<void>) =>
      async (items: Item[]): Promise<void> => {
        const written = items.slice(0, this.writesLeft);
        this.writesLeft -= written.length;
        await write(written);
        if (written.length < items.length) await new Promise(() => undefined);
      };
    const { multiSet, multiRemove } = this.storage;
    return { ...this.storage, multiSet: untilDead(multiSet), multiRemove: untilDead(multiRemove) };
  }
}
