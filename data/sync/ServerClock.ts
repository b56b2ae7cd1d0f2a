import { z } from 'zod/v3';
import type { Instant } from '@/domain/entities/primitives';
import { parseKept } from '../datasources/parseKept';
import type { Timers } from '../datasources/Timers';
import { STAMP_LEEWAY_MS } from './SyncRemote';

export interface Stamp {
  /** While `unchecked` is there, only the earliest that the edit can have been made. */
  updatedAt: Instant;
  /** What an unchecked clock said, and the offset that it was last known to need. */
  unchecked?: [deviceTime: Instant, offset: number];
}

const readingSchema = z.object({ offset: z.number().int(), checkedAt: z.number().int() });

/** A clock that strays this far from elapsed time has been set, or the device has slept. */
const DRIFT_MS = 2000;

/** The server's time as nearly as this device can tell, whatever its own clock says. */
export class ServerClock {
  reading: z.infer<typeof readingSchema>;
  private checkedOrigin: number | undefined;

  constructor(
    private readonly timers: Timers,
    keptReading: string | undefined,
  ) {
    this.reading = parseKept(keptReading, readingSchema) ?? { offset: 0, checkedAt: 0 };
  }

  readonly now = (): Instant => this.timers.now() + this.reading.offset;

  get isChecked(): boolean {
    return Math.abs(this.origin() - (this.checkedOrigin ?? Infinity)) < DRIFT_MS;
  }

  async check(askServer: () => Promise<Instant>): Promise<void> {
    const askedAt = this.timers.elapsed();
    const checkedAt = await askServer();
    const margin = (this.timers.elapsed() - askedAt) / 2;
    const offset = Math.round(checkedAt + margin - this.timers.now());
    // A clock that may be right is taken to be, since that is nearer than the measurement.
    this.reading = { offset: Math.abs(offset) <= margin ? 0 : offset, checkedAt };
    this.checkedOrigin = this.origin();
  }

  /** For an edit made now, to a record whose last stamp seen here is `previous`. */
  stampAfter(previous: Instant): Stamp {
    if (this.isChecked) return { updatedAt: Math.max(previous + 1, this.now()) };
    const { checkedAt, offset } = this.reading;
    return { updatedAt: Math.max(previous + 1, checkedAt), unchecked: [this.timers.now(), offset] };
  }

  /** After a check: when the edit was made. If no reading of the clock is possible, it counts as new. */
  correct({ updatedAt, unchecked }: Stamp): Instant {
    const now = this.now();
    if (updatedAt > now + STAMP_LEEWAY_MS) return now;
    if (!unchecked) return updatedAt;
    const [deviceTime, earlierOffset] = unchecked;
    const madeAt = [deviceTime + this.reading.offset, deviceTime + earlierOffset].find(
      (time) => time >= updatedAt - STAMP_LEEWAY_MS && time <= now + STAMP_LEEWAY_MS,
    );
    return Math.max(updatedAt, Math.min(madeAt ?? now, now));
  }

  private origin(): number {
    return this.timers.now() - this.timers.elapsed();
  }
}
