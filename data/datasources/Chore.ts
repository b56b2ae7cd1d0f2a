import type { Timers } from './Timers';

const RETRY_MS = { first: 1000, longest: 30_000 };

/** Background work that never overlaps itself, and is tried again until it succeeds. */
export class Chore {
  private running: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;
  private retryMs = RETRY_MS.first;
  private isWanted = false;
  private isStopped = false;

  constructor(
    private readonly timers: Timers,
    private readonly work: () => Promise<void>,
  ) {}

  /** Resolves when an attempt that began after this call has ended, well or badly. */
  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.workWhileWanted());
  }

  runWithin(ms: number): void {
    if (!this.isStopped) this.cancelTimer ??= this.timers.after(ms, () => void this.run());
  }

  async whenIdle(): Promise<void> {
    await this.running;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async workWhileWanted(): Promise<void> {
    // Requests made in one go share one attempt.
    await Promise.resolve();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      this.cancelTimer?.();
      this.cancelTimer = undefined;
      try {
        await this.work();
        this.retryMs = RETRY_MS.first;
      } catch {
        this.runWithin(this.retryMs);
        this.retryMs = Math.min(this.retryMs * 2, RETRY_MS.longest);
      }
    }
    this.running = undefined;
  }
}
