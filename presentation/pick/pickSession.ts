import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ViewerStore } from '@/domain/repositories/ViewerStore';

export interface PickSession {
  rejectedIds: readonly string[];
  /** The title on show. It stays for as long as it is among the top ten. */
  heldId?: string;
  /** Decides the next draw. It is rolled ahead, so that the next title's plot can be fetched early. */
  roll: number;
}

const sessions = new WeakMap<ViewerStore, StoreApi<PickSession>>();

/** Lasts until the app closes or the viewer signs out, whichever screens come and go. */
export function pickSessionOf(store: ViewerStore): StoreApi<PickSession> {
  const session =
    sessions.get(store) ??
    createStore<PickSession>(() => ({ rejectedIds: [], roll: Math.random() }));
  sessions.set(store, session);
  return session;
}

/** Keeps `imdbId` on screen, and generates the random number for the next draw. */
export function holdTitle(session: StoreApi<PickSession>, imdbId: string): void {
  session.setState({ heldId: imdbId, roll: Math.random() });
}
