import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MAX_PERSON_LENGTH } from '@/domain/calls/browseCalls';
import { countOfType, narrowsBeyondType } from '@/domain/policies/filterParts';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Notice, OfflineNotice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { SearchBeam } from '../drawings/SearchBeam';
import { FilterControls } from '../filters/FilterControls';
import { NoMatches } from '../filters/NoMatches';
import { useUrlFilter } from '../filters/useUrlFilter';
import { GRID_WIDTH } from '../titles/PosterGrid';
import { CatalogueGrid } from './CatalogueGrid';
import { SortChip, useUrlSort } from './SortChip';
import { useBrowsePages } from './useBrowsePages';

/** The catalogue with no chart ahead of it: a person's titles, a genre's, or any filter's. */
export function BrowseScreen(): ReactNode {
  const person = useLocalSearchParams().person?.toString().slice(0, MAX_PERSON_LENGTH);
  const [filter, setFilter] = useUrlFilter();
  const query = { person, filter, sort: useUrlSort() };
  const pages = useBrowsePages(query);
  const title = person || filter.genres?.join(' or ') || 'All titles';

  return (
    <Screen title={title}>
      <BackHeader title={title} maxWidth={GRID_WIDTH} />
      <CatalogueGrid
        pages={pages}
        subject={JSON.stringify(query)}
        pinned={<FilterControls filter={filter} onChange={setFilter} among={{ person }} />}
        header={
          pages.total !== 0 && (
            <Row spread style={{ paddingBottom: SPACE.sm }}>
              <Text role="status" tone="muted">
                {pages.total !== undefined && countOfType(pages.total, filter.type)}
              </Text>
              <SortChip />
            </Row>
          )
        }
        whenEmpty={
          filter.type || narrowsBeyondType(filter) ? (
            <NoMatches filter={filter} onClear={() => setFilter({})} />
          ) : (
            <Notice drawing={<SearchBeam />} headline="No titles found">
              <Button label="Search by title" onPress={() => router.navigate('/search')} />
            </Notice>
          )
        }
        whenOffline={
          <OfflineNotice
            headline="You’re offline"
            detail="Browsing needs a connection."
            onRetry={pages.retry}
          />
        }
      />
    </Screen>
  );
}
