import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { watchStatusSchema } from '@/domain/entities/libraryEntry';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Notice } from '../components/Notice';
import { Gutters, Screen, useScrollPadding } from '../components/Screen';
import { TextTabs } from '../components/TextTabs';
import { useViewer } from '../di/ViewerContext';
import { EmptySeat } from '../drawings/EmptySeat';
import { useWatchable } from '../hooks/useWatchable';
import { TabHeader } from '../shell/TabHeader';
import { SaveButton } from '../titles/SaveButton';
import { TitleRow, TitleRowsSkeleton } from '../titles/TitleRow';
import { STATUS_LOOKS } from './statusLooks';

const TABS = (['watching', 'watchlist', 'watched'] as const).map((value) => ({
  value,
  label: STATUS_LOOKS[value].label,
}));

export function LibraryScreen(): ReactNode {
  const { store, catalogue } = useViewer();
  const tab = watchStatusSchema.catch('watchlist').parse(useLocalSearchParams().tab);
  const cards = useWatchable(catalogue.cards);
  const { complete } = useWatchable(store.sync);
  const entries = useWatchable(store.entries)
    .filter((entry) => entry.status === tab)
    .sort((a, b) => b.addedAt - a.addedAt);

  return (
    <Screen title="Library">
      <Gutters>
        <TabHeader title="Library" />
        <TextTabs
          label="Shelves"
          tabs={TABS}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      </Gutters>
      <Divider />
      <FlashList
        data={entries.flatMap((entry) => cards.get(entry.imdbId) ?? [])}
        keyExtractor={(card) => card.imdbId}
        renderItem={({ item }) => (
          <TitleRow card={item}>
            <SaveButton card={item} />
          </TitleRow>
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={useScrollPadding()}
        ListEmptyComponent={
          complete && entries.length === 0 ? (
            <Notice
              drawing={<EmptySeat />}
              headline="Nothing here yet – find something on Discover."
            >
              <Button label="Go to Discover" onPress={() => router.navigate('/')} />
            </Notice>
          ) : (
            <TitleRowsSkeleton />
          )
        }
      />
    </Screen>
  );
}
