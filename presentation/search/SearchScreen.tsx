import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { QUERY_LENGTH, SEARCH_DEBOUNCE_MS, searchCalls } from '@/domain/calls/searchCalls';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Notice, OfflineNotice } from '../components/Notice';
import { Gutters, Screen, useScrollPadding } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Column, Row } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { SearchBeam } from '../drawings/SearchBeam';
import { goBack } from '../hooks/goBack';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useSettled } from '../hooks/useSettled';
import { SaveButton } from '../titles/SaveButton';
import { TitleRow, TitleRowsSkeleton } from '../titles/TitleRow';
import { useWatchContext } from '../watch/WatchContextProvider';

export function SearchScreen(): ReactNode {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const { context } = useWatchContext();
  const [typed, setTyped] = useState(q);
  const query = useSettled(typed.trim(), SEARCH_DEBOUNCE_MS);
  const enabled = query.length >= QUERY_LENGTH.min;
  const results = useCall(searchCalls.search, { context, query }, { enabled });
  useEffect(() => router.setParams({ q: query || undefined }), [query]);

  function emptyState(): ReactNode {
    if (!enabled) return <Notice drawing={<SearchBeam />} headline="Type to search" />;
    if (hasFailed(results))
      return <OfflineNotice headline="Search needs a connection" onRetry={results.refetch} />;
    return results.data ? (
      <Notice drawing={<SearchBeam />} headline="No results" />
    ) : (
      <TitleRowsSkeleton />
    );
  }

  return (
    <Screen title="Search">
      <Gutters style={{ paddingVertical: SPACE.sm }}>
        <Row gap="md">
          <Column fill>
            <SearchField
              autoFocus
              label="Search movies and shows"
              maxLength={QUERY_LENGTH.max}
              value={typed}
              onChangeText={setTyped}
            />
          </Column>
          <Button kind="link" label="Cancel" onPress={() => goBack()} />
        </Row>
      </Gutters>
      <FlatList
        data={results.data}
        keyExtractor={(card) => card.imdbId}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <TitleRow card={item}>
            <SaveButton card={item} />
          </TitleRow>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<>{emptyState()}</>}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}
