import { debounce } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { cardCalls } from '@/domain/calls/cardCalls';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { ServiceDirectory } from '@/domain/entities/service';
import type { TitleCard } from '@/domain/entities/title';
import type { Ports } from '@/domain/Ports';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import type { SavedCatalogue } from '@/domain/repositories/SavedCatalogue';
import { PREFERENCES_ID, type ViewerStore } from '@/domain/repositories/ViewerStore';

export interface OpenSavedCatalogue extends SavedCatalogue {
  close: () => void;
}

interface Kept {
  directory?: ServiceDirectory;
  cardsVersion?: string;
  cards?: TitleCard[];
}

export async function openSavedCatalogue(
  uid: string,
  store: ViewerStore,
  { backend, storage, connectivity }: Pick<Ports, 'backend' | 'storage' | 'connectivity'>,
): Promise<OpenSavedCatalogue> {
  const key = accountKey(uid, 'catalogue');
  const kept: Kept = JSON.parse((await storage.getItem(key)) ?? '{}');
  const directory = createStore(() => kept.directory);
  const cards = createStore(() => new Map(kept.cards?.map((card) => [card.imdbId, card])));
  let { cardsVersion } = kept;
  let checkedCountry: string | undefined;

  function remember(fresh: readonly TitleCard[]): void {
    const next = new Map(cards.getState());
    for (const card of fresh) next.set(card.imdbId, card);
    cards.setState(next, true);
    void storage.setItem(
      key,
      JSON.stringify({ directory: directory.getState(), cardsVersion, cards: [...next.values()] }),
    );
  }

  async function refresh(): Promise<void> {
    const country = store.preferences.get(PREFERENCES_ID)?.country;
    if (!country) return;
    if (country !== checkedCountry)
      directory.setState(await backend.call(titleCalls.directory, { country }), true);
    checkedCountry = country;
    const version = directory.getState()?.version;
    const imdbIds = store.entries
      .getState()
      .map((entry) => entry.imdbId)
      .filter((imdbId) => version !== cardsVersion || !cards.getState().has(imdbId));
    const fresh =
      imdbIds.length > 0 ? await backend.call(cardCalls.cards, { imdbIds, country }) : [];
    cardsVersion = version;
    remember(fresh);
  }

  const refreshSoon = debounce(() => void refresh().catch(() => undefined), 200, {
    edges: ['leading', 'trailing'],
  });
  const stops = [store.entries, store.preferences, connectivity].map((source) =>
    source.subscribe(refreshSoon),
  );
  refreshSoon();

  return {
    directory,
    cards,
    remember,
    close() {
      refreshSoon.cancel();
      for (const stop of stops) stop();
    },
  };
}
