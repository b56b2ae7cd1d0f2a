import { createStore } from 'zustand/vanilla';
import { AccountStorage } from '@/data/datasources/AccountStorage';
import {
  openSavedCatalogue,
  type OpenSavedCatalogue,
} from '@/data/repositories/openSavedCatalogue';
import type { Backend } from '@/domain/repositories/Backend';
import { createCard } from './records';
import type { SimulatedDevice } from './SimulatedDevice';

interface CatalogueRequest {
  country: string;
  imdbIds?: string[];
}

/** Serves the directory and cards calls for the app's own saved catalogue. */
export class FakeCatalogue {
  version = 1;
  /** The `imdbIds` of each cards call. */
  readonly cardRequests: string[][] = [];
  readonly preferences = createStore(() => ({ country: 'US' }));

  openOn(device: SimulatedDevice): Promise<OpenSavedCatalogue> {
    const call = async (_: unknown, { country, imdbIds }: CatalogueRequest): Promise<object> => {
      if (!device.link.isUp) throw new Error('The device is offline.');
      if (!imdbIds) return { version: `${country}/${this.version}`, services: [], coverage: {} };
      this.cardRequests.push(imdbIds);
      return imdbIds.map((imdbId) => createCard(imdbId, country));
    };
    return openSavedCatalogue({
      store: device.store,
      preferences: this.preferences,
      backend: { call } as Backend,
      storage: new AccountStorage(device.storage, 'viewer'),
      timers: device.timers,
    });
  }
}
