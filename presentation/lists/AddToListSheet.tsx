import { countBy } from 'es-toolkit/array';
import addIcon from 'ionicons/dist/svg/add.svg';
import { useState, type ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { countOf, dotted } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { MenuRow } from '../components/MenuRow';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';
import { Cover } from '../covers/Cover';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { newestFirst } from './listContents';
import { ListNameSheet } from './ListNameSheet';
import { useListActions } from './useListActions';

interface Props {
  card: TitleCard;
  onClose: () => void;
}

export function AddToListSheet({ card, onClose }: Props): ReactNode {
  const { store } = useViewer();
  const lists = newestFirst(useWatchable(store.lists));
  const items = useWatchable(store.listItems);
  const { create, add, takeOut } = useListActions(onClose);
  const [naming, setNaming] = useState(false);
  const sizes = countBy(items, (item) => item.watchlistId);
  const placings = items.filter((item) => item.imdbId === card.imdbId);

  if (naming) {
    return <ListNameSheet onSave={(name) => create(name, card)} onClose={() => setNaming(false)} />;
  }
  return (
    <Sheet
      title="Add to list"
      subtitle={dotted(card.name, card.year)}
      leading={<Cover title={card} width={44} />}
      onClose={onClose}
      footer={
        <Button
          label="New list"
          kind={lists.length > 0 ? 'secondary' : 'primary'}
          icon={addIcon}
          onPress={() => setNaming(true)}
        />
      }
    >
      {lists.length === 0 && (
        <Text tone="muted">You have no lists yet. Start one with this title.</Text>
      )}
      {lists.map((list) => {
        const item = placings.find(({ watchlistId }) => watchlistId === list.id);
        return (
          <MenuRow
            key={list.id}
            role="checkbox"
            aria-checked={Boolean(item)}
            label={list.name}
            detail={countOf(sizes[list.id] ?? 0, 'title')}
            trailing={<Tick on={Boolean(item)} />}
            onPress={() => (item ? takeOut(item, card.name) : add(list, card))}
          />
        );
      })}
    </Sheet>
  );
}
