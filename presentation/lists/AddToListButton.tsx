import listIcon from 'ionicons/dist/svg/list.svg';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { useViewer } from '../di/ViewerContext';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { createLazyComponent } from '../shell/createLazyComponent';
import { countListsHolding } from './listContents';

const AddToListSheet = createLazyComponent('AddToListSheet');

interface Props {
  card: TitleCard;
  style?: StyleProp<ViewStyle>;
}

export function AddToListButton({ card, style }: Props): ReactNode {
  const { lists, listItems } = useViewer().store;
  const ownLists = useWatchable(lists);
  const count = useSelected(listItems, () => countListsHolding(ownLists, listItems, card.imdbId));
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        small
        icon={listIcon}
        label={count > 0 ? `In ${countOf(count, 'list')}` : 'Add to list'}
        onPress={() => setChoosing(true)}
        style={style}
      />
      {choosing && <AddToListSheet card={card} onClose={() => setChoosing(false)} />}
    </>
  );
}
