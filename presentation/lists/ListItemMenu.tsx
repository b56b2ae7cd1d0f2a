import down from 'ionicons/dist/svg/arrow-down.svg';
import up from 'ionicons/dist/svg/arrow-up.svg';
import bottom from 'ionicons/dist/svg/arrow-down-circle-outline.svg';
import top from 'ionicons/dist/svg/arrow-up-circle-outline.svg';
import trash from 'ionicons/dist/svg/trash-outline.svg';
import type { ReactNode } from 'react';
import type { ListItem } from '@/domain/entities/namedList';
import { MenuRow } from '../components/MenuRow';
import { Sheet } from '../components/sheet/Sheet';
import { showToast } from '../components/toast/toast';
import { Cover } from '../covers/Cover';
import { useSavedCard } from '../library/useSavedCard';
import { useListActions } from './useListActions';

interface Props {
  imdbId: string;
  items: readonly ListItem[];
  onClose: () => void;
}

/** Moves and removes without a drag. */
export function ListItemMenu({ imdbId, items, onClose }: Props): ReactNode {
  const { card } = useSavedCard(imdbId);
  const { move, takeOut } = useListActions();
  const from = items.findIndex((item) => item.imdbId === imdbId);
  const item = items[from];
  if (!item) return null;

  const moves = [
    { label: 'Move to top', icon: top, to: 0 },
    { label: 'Move up', icon: up, to: from - 1 },
    { label: 'Move down', icon: down, to: from + 1 },
    { label: 'Move to bottom', icon: bottom, to: items.length - 1 },
  ].filter(({ to }) => to !== from && items[to]);

  return (
    <Sheet
      title={card.name}
      subtitle={`Number ${from + 1} of ${items.length}`}
      leading={<Cover title={card} width={44} />}
      onClose={onClose}
    >
      {moves.map(({ label, icon, to }) => (
        <MenuRow
          key={label}
          icon={icon}
          label={label}
          onPress={() => {
            onClose();
            move(items, from, to);
            showToast(`${card.name} is now number ${to + 1}`);
          }}
        />
      ))}
      <MenuRow
        icon={trash}
        label="Remove from list"
        tone="danger"
        onPress={() => {
          onClose();
          takeOut(item, card.name);
        }}
      />
    </Sheet>
  );
}
