import type { Account, Preferences } from '@/domain/entities/profile';
import type { Ports } from '@/domain/Ports';
import { PREFERENCES_ID, type ViewerStore } from '@/domain/repositories/ViewerStore';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { Viewer } from '@/domain/services/Sessions';
import type { FirebaseConnection } from '../datasources/firebase';
import { openSavedCatalogue } from '../repositories/openSavedCatalogue';
import { openViewerStore } from '../sync/openViewerStore';

export interface SessionParts extends Pick<Ports, 'backend' | 'storage' | 'connectivity'> {
  firebase: FirebaseConnection;
}

function whenPreferencesArrive({ preferences }: ViewerStore): Promise<Watchable<Preferences>> {
  return new Promise((resolve) => {
    const stop = preferences.subscribe(look);
    function look(): void {
      const first = preferences.get(PREFERENCES_ID);
      if (!first) return;
      stop();
      resolve({
        getState: () => preferences.get(PREFERENCES_ID) ?? first,
        subscribe: preferences.subscribe,
      });
    }
    look();
  });
}

/** Opens what an account keeps on this device, and keeps it in step until `closed` resolves. */
export async function openViewer(
  account: Watchable<Account>,
  parts: SessionParts,
  closed: Promise<void>,
): Promise<Viewer> {
  const uid = account.getState().authId;
  const store = await openViewerStore(uid, parts.storage, async () =>
    (await parts.firebase.database()).remoteFor(uid),
  );
  void closed.then(store.close);
  const catalogue = await openSavedCatalogue(uid, store, parts);
  void closed.then(catalogue.close);
  return { uid, account, store, catalogue, preferences: await whenPreferencesArrive(store) };
}
