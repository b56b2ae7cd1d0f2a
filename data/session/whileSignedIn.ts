import type { Watchable } from '@/domain/repositories/Watchable';
import type { Session, Viewer } from '@/domain/services/Sessions';

/** Starts work for each viewer who signs in, and stops it when they leave. */
export function whileSignedIn(
  session: Watchable<Session>,
  start: (viewer: Viewer) => () => void,
): void {
  let stop: (() => void) | undefined;
  session.subscribe(() => {
    stop?.();
    const current = session.getState();
    stop = current.phase === 'ready' ? start(current.viewer) : undefined;
  });
}
