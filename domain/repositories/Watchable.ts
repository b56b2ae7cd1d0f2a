/** A value that changes. getState returns the same object until it does. */
export interface Watchable<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}
