import type { Instant } from '@/domain/entities/primitives';

/** The device's time, handed in so that a simulation can supply its own. */
export interface Timers {
  /** What the device's clock says, which may be wrong and may be changed. */
  now: () => Instant;
  /** Milliseconds that no change of the clock affects. */
  elapsed: () => number;
  /** Returns the way to cancel. */
  after: (ms: number, action: () => void) => () => void;
}

export const deviceTimers: Timers = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
