import { router, useLocalSearchParams } from 'expo-router';
import starOutline from 'ionicons/dist/svg/star-outline.svg';
import type { ReactNode } from 'react';
import { computeTaste, wasWatchedIn, getWatchedYears } from '@/domain/policies/taste';
import { countOf } from '@/domain/policies/wording';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Notice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { SideScroller } from '../components/SideScroller';
import { Bone, Skeleton } from '../components/Skeleton';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { EmptySeat } from '../drawings/EmptySeat';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { useSavedTitles } from '../library/useSavedTitles';
import { HoursCard } from './HoursCard';
import { TasteCharts } from './TasteCharts';

function YearChips({ years, chosen }: { years: string[]; chosen?: string }): ReactNode {
  return (
    <SideScroller>
      <Row role="radiogroup" aria-label="Period" gap="sm">
        {[undefined, ...years].map((year) => (
          <Chip
            key={year ?? 'all'}
            role="radio"
            aria-checked={year === chosen}
            label={year ?? 'All time'}
            look={year === chosen ? 'selected' : 'plain'}
            onPress={() => router.setParams({ year })}
          />
        ))}
      </Row>
    </SideScroller>
  );
}

function RateButton({ kind }: { kind: 'primary' | 'secondary' }): ReactNode {
  return (
    <Button
      kind={kind}
      icon={starOutline}
      label="Rate what you’ve seen"
      onPress={() => router.push('/rate')}
      style={{ alignSelf: 'center' }}
    />
  );
}

function NoTaste({ loading }: { loading: boolean }): ReactNode {
  if (loading) {
    return (
      <Skeleton style={{ gap: SPACE.lg }}>
        <Bone height={132} radius={RADIUS.card} />
        <Bone width={130} height={20} />
        <Bone height={110} />
        <Bone width={110} height={20} />
        <Bone height={150} />
      </Skeleton>
    );
  }
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="Nothing watched yet"
      detail="Rate ten titles that you know, and your taste shows here. It takes a minute."
    >
      <RateButton kind="primary" />
    </Notice>
  );
}

export function TasteScreen(): ReactNode {
  const { store, catalogue } = useViewer();
  const unknownIds = useWatchable(catalogue.unknownIds);
  const library = useSavedTitles();
  const complete = useSelected(store.sync, (sync) => sync.complete);
  const requestedYear = useLocalSearchParams().year;
  const years = getWatchedYears(library);
  const year = years.find((known) => known === requestedYear);
  const taste = computeTaste(library, year);
  const watched = useWatchableInFocus(store.entries).filter((entry) => wasWatchedIn(entry, year));
  const cardless = watched.length - taste.titles;
  return (
    <Screen title="Your taste">
      <BackHeader title="Your taste" fallback="/library" />
      <ScrollBody>
        {years.length > 0 && <YearChips years={years} chosen={year} />}
        {taste.titles === 0 ? (
          <NoTaste loading={!complete || watched.some(({ imdbId }) => !unknownIds.has(imdbId))} />
        ) : (
          <>
            <HoursCard taste={taste} />
            <TasteCharts taste={taste} year={year} />
            <RateButton kind="secondary" />
          </>
        )}
        {cardless > 0 && (
          <Text variant="caption" tone="faint" centred>
            Not counted: {countOf(cardless, 'title')} whose details are not on this device.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
