import { useState, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { ListItem } from '@/domain/entities/namedList';
import { useScrollPadding } from '../components/Screen';
import { usePorts } from '../di/AppPorts';
import { useBottomInset } from '../hooks/useLayout';
import { ListItemMenu } from './ListItemMenu';
import { RankedRow } from './RankedRow';
import { useListActions } from './useListActions';

interface RankedTitle {
  imdbId: string;
  rank: number;
}

/** The row draws its own lift. */
const NO_CELL_EFFECTS = { opacity: 1, transform: [] };

interface Props {
  items: readonly ListItem[];
  /** The items that pass the filter. Dragging needs all of them on show. */
  shown: RankedTitle[];
  header: ReactElement;
  empty: ReactElement;
}

export function RankedTitles({ items, shown, header, empty }: Props): ReactNode {
  const { tap } = usePorts().device;
  const { move } = useListActions();
  const [optionsFor, setOptionsFor] = useState<string>();
  // Sideways drags are left to the chips, and to the swipe that goes back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const draggable = shown.length === items.length && items.length > 1;

  const tapAtEachPosition = (): void => {
    'worklet';
    scheduleOnRN(tap);
  };

  return (
    <GestureHandlerRootView>
      <ReorderableList
        data={shown}
        // A browser reports no layout for a row that only moved, so a new rank makes a new row.
        keyExtractor={({ imdbId, rank }) => `${imdbId}/${rank}`}
        renderItem={({ item }) => (
          <RankedRow {...item} draggable={draggable} onOptions={setOptionsFor} />
        )}
        onReorder={({ from, to }) => move(items, from, to)}
        onIndexChange={tapAtEachPosition}
        panGesture={pan}
        shouldUpdateActiveItem
        cellAnimations={NO_CELL_EFFECTS}
        autoscrollThresholdOffset={{ end: useBottomInset() }}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={useScrollPadding()}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
      {optionsFor && (
        <ListItemMenu imdbId={optionsFor} items={items} onClose={() => setOptionsFor(undefined)} />
      )}
    </GestureHandlerRootView>
  );
}
