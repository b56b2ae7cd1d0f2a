import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CatalogueGrid } from '../browse/CatalogueGrid';
import { SortChip } from '../browse/SortChip';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { SPACE } from '../constants/metrics';
import { EmptySeat } from '../drawings/EmptySeat';
import { NoMatches } from '../filters/NoMatches';
import { Billboard, BillboardSkeleton } from './Billboard';
import { CHART_WORDS } from './chartWords';
import { PinnedBar, ScrollingBar } from './DiscoverBars';
import { DiscoverOffline } from './DiscoverOffline';
import { useDiscover, type DiscoverModel } from './useDiscover';

function Feature({ chart, featured, filtered, ranks, pages }: DiscoverModel): ReactNode {
  if (!featured) return !pages.cards && !pages.failed && <BillboardSkeleton />;
  const { label, caption } = CHART_WORDS[chart];
  return (
    <Billboard
      card={featured}
      rank={ranks.get(featured.imdbId)}
      caption={filtered ? `First match\nin ${label}` : caption}
    />
  );
}

function BeyondTheChart({ filter, featured }: DiscoverModel): ReactNode {
  const titles = filter.type === 'movie' ? 'movies' : 'shows';
  return (
    <View style={{ paddingBottom: SPACE.sm }}>
      <SectionHeading title={featured ? `More ${titles}` : 'Beyond the chart'}>
        <SortChip />
      </SectionHeading>
    </View>
  );
}

function NothingToShow({ filtered, filter, setFilter, pages }: DiscoverModel): ReactNode {
  if (filtered) {
    return <NoMatches filter={filter} onClear={() => setFilter({ type: filter.type })} />;
  }
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="Nothing is showing yet"
      detail="Titles will appear here as soon as the catalogue has them."
    >
      <Button small kind="secondary" label="Check again" onPress={pages.retry} />
    </Notice>
  );
}

export function DiscoverScreen(): ReactNode {
  const model = useDiscover();
  const { chart, filter, pages, ranks, cutOff } = model;
  return (
    <Screen title="Discover">
      <CatalogueGrid
        pages={pages}
        ranks={ranks}
        subject={JSON.stringify([chart, filter])}
        top={<ScrollingBar {...model} />}
        pinned={!cutOff && <PinnedBar {...model} />}
        header={<Feature {...model} />}
        divider={
          pages.isPastChart
            ? { after: pages.charted, content: <BeyondTheChart {...model} /> }
            : undefined
        }
        whenEmpty={<NothingToShow {...model} />}
        whenOffline={<DiscoverOffline onRetry={pages.retry} />}
      />
    </Screen>
  );
}
