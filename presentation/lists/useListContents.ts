import type { ListItem } from '@/domain/entities/namedList';
import type { TitleCard } from '@/domain/entities/title';
import { inListOrder } from '@/domain/policies/library/listOrder';
import { summariseList } from '@/domain/policies/library/listSummary';
import { useViewer } from '../di/ViewerContext';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { useWatchContext } from '../watch/WatchContextProvider';
import { itemsOfList } from './listContents';

export interface ListContents {
  items: ListItem[];
  /** Item for item. */
  cards: (TitleCard | undefined)[];
  facts: string;
  included: number;
}

export function useListContents(listId: string): ListContents {
  const { store, catalogue } = useViewer();
  const { context } = useWatchContext();
  const saved = useWatchableInFocus(catalogue.cards);
  const everyItem = useWatchableInFocus(store.listItems);
  const items = inListOrder(itemsOfList(everyItem, listId));
  const cards = items.map((item) => saved.get(item.imdbId));
  return { items, cards, ...summariseList(cards, context) };
}
