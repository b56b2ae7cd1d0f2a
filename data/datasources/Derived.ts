import type { Watchable } from '@/domain/repositories/Watchable';

/** A value worked out only when it is read, so that a change costs nothing while nobody looks. */
export class Derived<State extends object> implements Watchable<State> {
  private readonly listeners = new Set<() => void>();
  private state: State | undefined;

  constructor(private readonly derive: () => State) {}

  readonly getState = (): State => (this.state ??= this.derive());

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  invalidate(): void {
    this.state = undefined;
    for (const listener of this.listeners) listener();
  }
}
