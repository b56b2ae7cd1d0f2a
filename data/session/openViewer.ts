import type { Account } from '@/domain/entities/profile';
import type { Ports } from '@/domain/Ports';
import { PREFERENCES_ID } from '@/domain/repositories/ViewerStore';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { Viewer } from '@/domain/services/Sessions';
import { AccountStorage } from '../datasources/AccountStorage';
import type { FirebaseConnection } from '../datasources/firebase';
import { onWake } from '../datasources/onWake';
import { deviceTimers as timers } from '../datasources/Timers';
import { openSavedCatalogue } from '../repositories/openSavedCatalogue';
import { openViewerStore } from '../sync/openViewerStore';
import type { SyncRemote } from '../sync/SyncRemote';
import { placedPreferences } from './placedPreferences';

export interface SessionParts extends Pick<
  Ports,
  'backend' | 'storage' | 'connectivity' | 'device'
> {
  firebase: FirebaseConnection;
}

interface Lifetime {
  /** The device holds too little to start from, so opening waits for the server. */
  onNeedsServer: () => void;
  closed: Promise<void>;
}

/** Opens what an account keeps on this device, and keeps it in step until `closed` resolves. */
export async function openViewer(
  account: Watchable<Account>,
  { backend, connectivity, device, firebase, storage: deviceStorage }: SessionParts,
  { onNeedsServer, closed }: Lifetime,
): Promise<Viewer> {
  const uid = account.getState().authId;
  const storage = new AccountStorage(deviceStorage, uid);
  async function reachServer(): Promise<SyncRemote> {
    if (!connectivity.getState()) throw new Error('The device has no network.');
    return (await firebase.database()).remoteFor(uid);
  }

  const store = await openViewerStore({ storage, reachServer, timers, newId: device.newId });
  void closed.then(store.close);
  if (!store.preferences.get(PREFERENCES_ID)) onNeedsServer();
  const preferences = await placedPreferences(store.preferences, { device, reachServer, timers });
  void closed.then(preferences.close);
  const catalogue = await openSavedCatalogue({ store, preferences, backend, storage, timers });
  void closed.then(catalogue.close);

  const stopWaking = onWake(connectivity, () => {
    preferences.wake();
    void store.wake().then(catalogue.wake);
  });
  void closed.then(stopWaking);
  return { uid, account, store, catalogue, preferences };
}
