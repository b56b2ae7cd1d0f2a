import {
  LIST_ITEM_CEILING,
  listItemId,
  type ListItem,
  type NamedList,
} from '@/domain/entities/namedList';
import type { TitleCard } from '@/domain/entities/title';
import { withStatus } from '@/domain/policies/entryChanges';
import { movedItems, positionAtEnd } from '@/domain/policies/library/listOrder';
import { exceededLimit, type ListGrowth } from '@/domain/policies/listLimits';
import { countOf } from '@/domain/policies/wording';
import { showToast, showUndo } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { runWhenEntryLoaded } from '../library/runWhenEntryLoaded';
import { openPaywall } from '../premium/openPaywall';
import { useIsPremium } from '../premium/useIsPremium';
import { itemsOfList } from './listContents';

interface ListActions {
  create: (name: string, firstTitle?: TitleCard) => void;
  rename: (list: NamedList, name: string) => void;
  discard: (list: NamedList) => void;
  add: (list: NamedList, card: TitleCard) => void;
  takeOut: (item: ListItem, titleName: string) => void;
  move: (ordered: readonly ListItem[], from: number, to: number) => void;
}

/** A sheet would cover the paywall, so one that edits lists passes its way of closing. */
export function useListActions(beforePaywall?: () => void): ListActions {
  const { device } = usePorts();
  const { store, catalogue } = useViewer();
  const { lists, listItems, entries } = store;
  const isPremium = useIsPremium();
  const itemsOf = (listId: string): ListItem[] => itemsOfList(listItems.getState(), listId);

  /** Past a free limit nothing changes until the viewer has Premium. */
  function withinLimits(growth: ListGrowth, change: () => void): void {
    const limit = exceededLimit(growth, isPremium);
    if (!limit) return change();
    if (limit === 'ceiling') {
      return showToast(`A list holds at most ${countOf(LIST_ITEM_CEILING, 'title')}.`);
    }
    beforePaywall?.();
    openPaywall(limit, change);
  }

  function append({ id: watchlistId }: NamedList, card: TitleCard): void {
    const { imdbId } = card;
    const addedAt = store.now();
    catalogue.remember([card]);
    listItems.put({ watchlistId, imdbId, addedAt, position: positionAtEnd(itemsOf(watchlistId)) });
    runWhenEntryLoaded(store, imdbId, () => {
      if (!entries.get(imdbId)) entries.put(withStatus(undefined, card, 'watchlist', addedAt));
    });
    device.tap();
  }

  return {
    create: (name, firstTitle) =>
      withinLimits({ lists: lists.getState().length + 1, items: 0 }, () => {
        const list = { id: device.newId(), name, createdAt: store.now() };
        lists.put(list);
        if (firstTitle) append(list, firstTitle);
      }),
    rename: (list, name) => lists.put({ ...list, name }),
    discard(list) {
      const items = itemsOf(list.id);
      lists.remove(list.id);
      listItems.removeMany(items.map(listItemId));
      showUndo(`Deleted ${list.name}`, () =>
        withinLimits({ lists: lists.getState().length + 1, items: items.length }, () => {
          lists.put(list);
          listItems.putMany(items);
        }),
      );
    },
    add: (list, card) =>
      withinLimits({ items: itemsOf(list.id).length + 1 }, () => append(list, card)),
    takeOut(item, titleName) {
      listItems.remove(listItemId(item));
      device.tap();
      showUndo(`Removed ${titleName} from ${lists.get(item.watchlistId)?.name}`, () => {
        const others = itemsOf(item.watchlistId).filter(({ imdbId }) => imdbId !== item.imdbId);
        withinLimits({ items: others.length + 1 }, () => listItems.put(item));
      });
    },
    move: (ordered, from, to) => listItems.putMany(movedItems(ordered, from, to)),
  };
}
