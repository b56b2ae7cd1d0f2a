import { omit } from 'es-toolkit/object';
import type { SocialData } from '@/domain/calls/exportCalls';
import { releaseYear } from '@/domain/entities/title';
import { localDay } from '@/domain/policies/calendar';
import { inListOrder } from '@/domain/policies/library/listOrder';
import type { TextFile } from '@/domain/services/FileTransfer';
import type { Viewer } from '@/domain/services/Sessions';
import { EXPORT_FORMAT, EXPORT_VERSION, type TitleLabel } from '../exportFormat';

/** The store must be complete, or the file lacks the records that have not been pulled. */
export function createJsonExport(viewer: Viewer, socialData: SocialData): TextFile {
  const { store, catalogue, account, preferences } = viewer;
  const cards = catalogue.cards.getState();
  const listItems = inListOrder(store.listItems.getState());

  function addTitleLabel<Value extends { imdbId: string }>(record: Value): Value & TitleLabel {
    const card = cards.get(record.imdbId);
    return { name: card?.name, year: card && releaseYear(card), ...record };
  }

  const content = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: store.now(),
    profile: { ...account.getState(), ...preferences.getState() },
    library: store.entries.getState().map((entry) => addTitleLabel(omit(entry, ['imported']))),
    lists: store.lists.getState().map((list) => ({
      ...list,
      items: listItems
        .filter((item) => item.watchlistId === list.id)
        .map(({ imdbId, addedAt }) => addTitleLabel({ imdbId, addedAt })),
    })),
    subscriptions: store.subscriptions.getState(),
    hiddenTitles: store.hiddenTitles.getState().map(addTitleLabel),
    ...socialData,
  };
  return {
    name: `houselights-${localDay(store.now())}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(content, undefined, 2),
  };
}
