import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { watchStatusSchema, type WatchStatus } from '@/domain/entities/libraryEntry';
import type { StreamingService } from '@/domain/entities/service';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { countOf } from '@/domain/policies/wording';
import { useBrowsePages } from '../browse/useBrowsePages';
import { Button } from '../components/Button';
import { Notice, OfflineNotice } from '../components/Notice';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { TextTabs, type TextTab } from '../components/TextTabs';
import { SPACE } from '../constants/metrics';
import { EmptySeat } from '../drawings/EmptySeat';
import { TypeSegments } from '../filters/TypeSegments';
import { useCardMatcher } from '../filters/useCardMatcher';
import { STATUS_LOOKS } from '../library/statusLooks';
import { useSavedTitles } from '../library/useSavedTitles';
import { PosterGrid, PosterGridSkeleton } from '../titles/PosterGrid';
import { useFreshness } from '../watch/useFreshness';
import { ServiceIntro } from './ServiceIntro';

type Tab = 'best' | WatchStatus;

/** Listed by renown from this rating up: by rating alone, titles with a dozen votes would lead. */
const GOOD_RATING = 7;

const TABS: TextTab<Tab>[] = [
  { value: 'best', label: 'Best' },
  ...watchStatusSchema.options.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
];

const HOLDS: Record<Tab, string> = {
  best: `rated ${GOOD_RATING}+, not yet seen`,
  watchlist: 'on your watchlist',
  watching: 'in progress',
  watched: 'you have seen',
};

/** What is good on a service, and what of the viewer's is on it. */
export function ServiceTitles({ service }: { service: StreamingService }): ReactNode {
  const tab: Tab = watchStatusSchema.safeParse(useLocalSearchParams().tab).data ?? 'best';
  const [chosen, setChosen] = useState<TitleFilter>({});
  const filter = { ...chosen, serviceIds: [service.id] };
  const covered = useFreshness()(service.id).state !== 'missing';

  const best = useBrowsePages({ filter: { ...filter, minRating: GOOD_RATING, hideWatched: true } });
  const matches = useCardMatcher(filter);
  const own = useSavedTitles()
    .filter(({ entry, card }) => entry.status === tab && matches(card))
    .sort((a, b) => b.entry.addedAt - a.entry.addedAt)
    .map(({ card }) => card);
  const { cards = [], total } = tab === 'best' ? best : { cards: own, total: own.length };

  function footer(): ReactNode {
    if (total === 0) {
      return (
        <Notice
          drawing={<EmptySeat width={160} />}
          headline={
            covered ? `Nothing here on ${service.name}` : 'No streaming info for your region.'
          }
        >
          {covered && tab !== 'best' ? (
            <Button label="See its best" onPress={() => router.setParams({ tab: 'best' })} />
          ) : (
            <Button label="See other services" onPress={() => router.dismissTo('/services')} />
          )}
        </Notice>
      );
    }
    if (tab !== 'best') return null;
    if (!best.failed)
      return (total === undefined || best.hasMore) && <PosterGridSkeleton rows={2} />;
    return (
      <OfflineNotice
        headline="You’re offline"
        detail="Your own titles are still in the other tabs."
        onRetry={best.retry}
      />
    );
  }

  return (
    <PosterGrid
      cards={cards}
      onEndReached={tab === 'best' && best.hasMore ? best.loadMore : undefined}
      header={
        <Column gap="sm" style={{ paddingBottom: SPACE.md }}>
          <ServiceIntro service={service} />
          <TextTabs
            label="Titles"
            tabs={TABS}
            value={tab}
            onChange={(next) => router.setParams({ tab: next })}
          />
          <Row spread wrap>
            <TypeSegments filter={chosen} onChange={setChosen} />
            <Text variant="caption" tone="muted">
              {total === undefined ? '' : `${countOf(total, 'title')} ${HOLDS[tab]}`}
            </Text>
          </Row>
        </Column>
      }
      footer={footer()}
    />
  );
}
