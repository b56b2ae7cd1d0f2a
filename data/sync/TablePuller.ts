import type { Instant } from '@/domain/entities/primitives';
import { Chore } from '../datasources/Chore';
import type { Timers } from '../datasources/Timers';
import type { LocalTable } from './LocalTable';
import type { ServerClock } from './ServerClock';
import type { ChangePage, SyncRemote } from './SyncRemote';

interface Pulling {
  connect: () => Promise<SyncRemote>;
  clock: ServerClock;
  timers: Timers;
  onProgress: () => void;
}

/** A write can become visible up to this long after the moment that it is filed under. */
const SETTLING_MS = 5000;

/**
 * Fetches a table's changes when the server says that there are some. The cursor passes a moment
 * only once that has settled, so a fresh change is fetched at once and again a little later, and a
 * start at which nothing has changed fetches nothing.
 */
export class TablePuller {
  private readonly chore: Chore;
  private changedAt: Instant = 0;
  private settledUntil: Instant = 0;
  private cancelSettling: (() => void) | undefined;
  private pullsOwed = 0;
  private isListening = false;
  private isResting = false;

  constructor(
    private readonly table: LocalTable,
    private readonly pulling: Pulling,
  ) {
    this.chore = new Chore(pulling.timers, () => this.pull());
  }

  get isCurrent(): boolean {
    return this.isListening && this.pullsOwed === 0;
  }

  hear(changedAt: Instant | undefined): void {
    this.isListening = changedAt !== undefined;
    this.changedAt = Math.max(this.changedAt, changedAt ?? 0);
    if (this.isListening && this.changedAt > (this.table.mirror.cursor ?? -1)) this.catchUp();
    this.pulling.onProgress();
  }

  catchUp(): void {
    this.pullsOwed += 1;
    void this.chore.run();
  }

  stop(): void {
    this.chore.stop();
    this.cancelSettling?.();
  }

  private async pull(): Promise<void> {
    if (this.isResting || this.pullsOwed === 0) return;
    const { connect, clock, onProgress } = this.pulling;
    const remote = await connect();

    const { changedAt, pullsOwed, table } = this;
    const serverTime = Math.max(changedAt, clock.reading.checkedAt);
    const settled = Math.min(changedAt, Math.max(this.settledUntil, serverTime - SETTLING_MS));
    let page: ChangePage = await remote.changesAfter(table.name, table.mirror.cursor ?? 0);
    const isLarge = page.next !== undefined;
    table.receive(page.revisions);
    while (page.next) {
      page = await connect().then(page.next);
      table.receive(page.revisions);
    }
    table.mirror.cursor = Math.max(table.mirror.cursor ?? 0, settled);
    this.pullsOwed -= pullsOwed;
    onProgress();
    if (table.mirror.cursor < changedAt) this.pullWhenSettled(changedAt, isLarge);
  }

  /** While another device imports, each pull would fetch the unsettled part again: so it rests. */
  private pullWhenSettled(changedAt: Instant, rest: boolean): void {
    this.isResting = rest;
    this.cancelSettling?.();
    this.cancelSettling = this.pulling.timers.after(SETTLING_MS, () => {
      this.settledUntil = changedAt;
      this.isResting = false;
      this.catchUp();
    });
  }
}
