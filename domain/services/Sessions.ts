import type { Account, Preferences } from '@/domain/entities/profile';
import type { SavedCatalogue } from '@/domain/repositories/SavedCatalogue';
import type { ViewerStore } from '@/domain/repositories/ViewerStore';
import type { Watchable } from '@/domain/repositories/Watchable';

export interface Viewer {
  uid: string;
  account: Watchable<Account>;
  preferences: Watchable<Preferences>;
  store: ViewerStore;
  catalogue: SavedCatalogue;
}

export type Session =
  | { phase: 'starting' }
  | { phase: 'signedOut'; notice?: 'beingDeleted' }
  /** Signed in on a device that has never seen the profile, and cannot fetch it now. */
  | { phase: 'unreachable' }
  | { phase: 'onboarding'; displayName: string }
  | { phase: 'ready'; viewer: Viewer };

export interface Sessions {
  current: Watchable<Session>;
  /** A session that opened from the device's cache does not sync until this is called. */
  startSync: () => void;
  signIn: (googleIdToken: string) => Promise<void>;
  /** Also clears what the account kept on this device, unsent edits included. */
  signOut: (notice?: 'beingDeleted') => Promise<void>;
}
