import { chunk } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';
import { cardCalls } from '@/domain/calls/cardCalls';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { Preferences } from '@/domain/entities/profile';
import { directorySchema } from '@/domain/entities/service';
import type { Backend } from '@/domain/repositories/Backend';
import type { SavedCatalogue } from '@/domain/repositories/SavedCatalogue';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { AccountStorage } from '../datasources/AccountStorage';
import { Chore } from '../datasources/Chore';
import { parseKept } from '../datasources/parseKept';
import type { Timers } from '../datasources/Timers';
import type { LocalTables } from '../sync/openViewerStore';
import { KeptCards } from './KeptCards';

interface CatalogueParts {
  store: LocalTables;
  preferences: Watchable<Pick<Preferences, 'country'>>;
  backend: Backend;
  storage: AccountStorage;
  timers: Timers;
}

export interface OpenSavedCatalogue extends SavedCatalogue {
  /** Asks whether the catalogue has changed. */
  wake: () => Promise<void>;
  close: () => void;
}

const DIRECTORY_NAME = 'directory';
/** Few enough that checking a reply does not hold up the screen. */
const IDS_A_CALL = 2000;
/** Edits made within this time share one look for missing cards. */
const GATHER_MS = 30;

export async function openSavedCatalogue(parts: CatalogueParts): Promise<OpenSavedCatalogue> {
  const { store, preferences, backend, storage, timers } = parts;
  const sources = [store.entries, store.listItems, store.hiddenTitles];
  function savedIds(): Set<string> {
    const ids = new Set<string>();
    for (const table of sources) for (const { imdbId } of table.getState()) ids.add(imdbId);
    return ids;
  }

  const kept = new KeptCards(storage, (id) => store.entries.get(id)?.status === 'watched');
  const [texts] = await Promise.all([storage.readFolder(DIRECTORY_NAME), kept.load(savedIds())]);
  const directory = createStore(() => parseKept(texts.get(DIRECTORY_NAME), directorySchema));
  let current: { country: string; version: string } | undefined;

  async function fetchVersion(country: string): Promise<string> {
    const latest = await backend.call(titleCalls.directory, { country });
    if (!isEqual(latest, directory.getState())) {
      directory.setState(latest, true);
      await storage.write([[DIRECTORY_NAME, JSON.stringify(latest)]]).catch(() => undefined);
    }
    return latest.version;
  }

  async function fetchCards(imdbIds: string[], country: string, version: string): Promise<void> {
    const cards = await backend.call(cardCalls.cards, { imdbIds, country });
    const byId = new Map(cards.map((card) => [card.imdbId, card]));
    kept.take(imdbIds.map((imdbId) => ({ imdbId, card: byId.get(imdbId) ?? null, version })));
  }

  /** A card that a screen supplied has no version, and is valid until the next version check. */
  function needsCard(imdbId: string, country: string, version: string): boolean {
    const known = kept.get(imdbId);
    return known?.version === null ? known.card?.country !== country : known?.version !== version;
  }

  const upsertedIds = new Set<string>();
  const staleIds = new Set<string>();
  const saver = new Chore(timers, () => kept.save());
  const refresher = new Chore(timers, async () => {
    const { country } = preferences.getState();
    if (current?.country !== country) {
      current = { country, version: await fetchVersion(country) };
      for (const id of savedIds()) if (kept.get(id)?.version !== current.version) staleIds.add(id);
    }
    const { version } = current;
    for (const id of upsertedIds) if (needsCard(id, country, version)) staleIds.add(id);
    upsertedIds.clear();
    try {
      for (const imdbIds of chunk([...staleIds], IDS_A_CALL)) {
        await fetchCards(imdbIds, country, version);
        for (const id of imdbIds) staleIds.delete(id);
      }
    } finally {
      await saver.run();
    }
  });

  function scheduleRefresh(records: { imdbId: string }[]): void {
    for (const { imdbId } of records) upsertedIds.add(imdbId);
    refresher.runWithin(GATHER_MS);
  }

  function refreshCards(): void {
    current = undefined;
    void refresher.run();
  }

  const stops = [
    ...sources.map((table) => table.subscribeToUpserts(scheduleRefresh)),
    preferences.subscribe(() => scheduleRefresh([])),
  ];
  void refresher.run();

  return {
    directory,
    cards: kept.cards,
    unknownIds: kept.unknownIds,
    refresh: refreshCards,
    remember(cards) {
      const missing = cards.filter(({ imdbId }) => !kept.get(imdbId)?.card);
      kept.take(missing.map((card) => ({ imdbId: card.imdbId, card, version: null })));
      void saver.run();
    },
    async wake() {
      // Another tab may have saved a title, and its card, while there was no connection.
      const missing = [...savedIds()].filter((imdbId) => !kept.get(imdbId));
      if (missing.length > 0) await kept.load(new Set(missing));
      await kept.noticeEvictions();
      refreshCards();
    },
    close() {
      for (const stop of stops) stop();
      refresher.stop();
      saver.stop();
    },
  };
}
