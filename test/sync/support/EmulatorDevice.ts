import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import * as liveSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { AccountStorage } from '@/data/datasources/AccountStorage';
import { deviceTimers } from '@/data/datasources/Timers';
import { firestoreRemote } from '@/data/firestore/firestoreRemote';
import { openViewerStore, type OpenViewerStore } from '@/data/sync/openViewerStore';
import type { SyncRemote } from '@/data/sync/SyncRemote';
import { portOffset } from '@/dev/emulatorEnv';
import { emulatorPorts, LOOPBACK } from '@/dev/emulators';
import type { SyncState } from '@/domain/repositories/ViewerStore';
import { MemoryStorage } from './MemoryStorage';

// The SDK would log the whole payload of each denied write.
liteSdk.setLogLevel('error');

/** The app's sync engine and Firestore adapter, connected to the emulator under the rules. */
export class EmulatorDevice {
  store!: OpenViewerStore;
  clockErrorMs = 0;
  isOnline = true;
  readonly remote: SyncRemote;
  private readonly app: FirebaseApp;

  constructor(
    projectId: string,
    readonly uid: string,
    readonly storage = new MemoryStorage(),
  ) {
    this.app = initializeApp({ projectId }, crypto.randomUUID());
    const settings = { ignoreUndefinedProperties: true };
    const live = liveSdk.initializeFirestore(this.app, settings);
    const lite = liteSdk.initializeFirestore(this.app, settings);
    const port = emulatorPorts(portOffset()).firestore;
    const credentials = { mockUserToken: { sub: uid } };
    liveSdk.connectFirestoreEmulator(live, LOOPBACK, port, credentials);
    liteSdk.connectFirestoreEmulator(lite, LOOPBACK, port, credentials);
    this.remote = firestoreRemote(live, uid, lite);
  }

  /** Kills the app if it is running, and opens the store from `storage`. */
  async startApp(): Promise<void> {
    this.store?.close();
    this.store = await openViewerStore({
      storage: new AccountStorage(this.storage, this.uid),
      reachServer: async () => {
        if (!this.isOnline) throw new Error('The device is offline.');
        return this.remote;
      },
      timers: { ...deviceTimers, now: () => Date.now() + this.clockErrorMs },
      newId: () => crypto.randomUUID(),
    });
  }

  waitForState(predicate: (state: SyncState) => boolean): Promise<void> {
    const { sync } = this.store;
    return new Promise((resolve) => {
      const unsubscribe = sync.subscribe(checkState);
      function checkState(): void {
        if (!predicate(sync.getState())) return;
        unsubscribe();
        resolve();
      }
      checkState();
    });
  }

  /** Goes online, and resolves when the queue is empty and every table has been pulled. */
  async syncTables(): Promise<void> {
    this.isOnline = true;
    await this.store.wake();
    await this.waitForState(
      ({ waiting, complete, current }) => waiting === 0 && complete && current,
    );
  }

  async dispose(): Promise<void> {
    this.store?.close();
    await deleteApp(this.app);
  }
}
