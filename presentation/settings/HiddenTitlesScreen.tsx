import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { HiddenTitle } from '@/domain/entities/libraryEntry';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Notice } from '../components/Notice';
import { RecyclingList } from '../components/RecyclingList';
import { Screen, useScrollPadding } from '../components/Screen';
import { showUndo } from '../components/toast/toast';
import { useViewer } from '../di/ViewerContext';
import { EmptySeat } from '../drawings/EmptySeat';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { TitleRow, TitleRowsSkeleton } from '../titles/TitleRow';

function HiddenRow({ hidden }: { hidden: HiddenTitle }): ReactNode {
  const { store, catalogue } = useViewer();
  const card = useSelected(catalogue.cards, (cards) => cards.get(hidden.imdbId));
  if (!card) return <TitleRowsSkeleton rows={1} />;

  const unhide = (): void => {
    store.hiddenTitles.remove(hidden.imdbId);
    showUndo(`${card.name} can be picked again`, () => store.hiddenTitles.put(hidden));
  };
  return (
    <TitleRow card={card}>
      <Button
        small
        kind="secondary"
        label="Unhide"
        aria-label={`Unhide ${card.name}`}
        onPress={unhide}
      />
    </TitleRow>
  );
}

export function HiddenTitlesScreen(): ReactNode {
  const hiddenTitles = useWatchable(useViewer().store.hiddenTitles);
  return (
    <Screen title="Hidden titles">
      <BackHeader title="Hidden titles" fallback="/settings" />
      <RecyclingList
        data={[...hiddenTitles].sort((a, b) => b.hiddenAt - a.hiddenAt)}
        keyExtractor={(hidden) => hidden.imdbId}
        renderItem={({ item }) => <HiddenRow hidden={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={useScrollPadding()}
        ListEmptyComponent={
          <Notice
            drawing={<EmptySeat />}
            headline="Nothing is hidden"
            detail="Titles that you mark “Not for me” in Pick wait here."
          >
            <Button label="Go to Pick" onPress={() => router.dismissTo('/pick')} />
          </Notice>
        }
      />
    </Screen>
  );
}
