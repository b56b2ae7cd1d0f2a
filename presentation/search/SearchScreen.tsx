import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { QUERY_LENGTH } from '@/domain/calls/searchCalls';
import { countOf } from '@/domain/policies/wording';
import { OfflineStrip } from '../browse/OfflineStrip';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Notice, OfflineNotice } from '../components/Notice';
import { Gutters, Screen, useScrollPadding } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SideScroller } from '../components/SideScroller';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { UnseenHeading } from '../components/UnseenHeading';
import { SPACE } from '../constants/metrics';
import { SearchBeam } from '../drawings/SearchBeam';
import { NoMatches } from '../filters/NoMatches';
import { TypeSegments } from '../filters/TypeSegments';
import { goBack } from '../hooks/goBack';
import { useLayout } from '../hooks/useLayout';
import { TitleRowsSkeleton } from '../titles/TitleRow';
import { MyServicesChip } from '../watch/MyServicesChip';
import { FoundRow } from './FoundRow';
import { SearchPrompt } from './SearchPrompt';
import { useSearch, type SearchModel } from './useSearch';

const styles = StyleSheet.create({
  bars: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs, gap: SPACE.sm },
  besideRail: { paddingTop: SPACE.xl },
  count: { marginLeft: 'auto', alignSelf: 'center' },
  note: { paddingTop: SPACE.lg },
});

function SearchBars(model: SearchModel): ReactNode {
  const { typed, setTyped, filter, setFilter, idle, found, waiting, failed, keepQuery } = model;
  return (
    <Gutters style={[styles.bars, useLayout().hasRail && styles.besideRail]}>
      <UnseenHeading title="Search" />
      <Row gap="md">
        <Column fill>
          <SearchField
            autoFocus
            label="Search movies and shows"
            maxLength={QUERY_LENGTH.max}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={keepQuery}
          />
        </Column>
        <Button kind="link" label="Cancel" onPress={() => goBack()} />
      </Row>
      <SideScroller>
        <TypeSegments filter={filter} onChange={setFilter} />
        <MyServicesChip
          on={filter.myServices ?? false}
          onChange={(myServices) => setFilter({ ...filter, myServices })}
        />
        <Text role="status" variant="caption" tone="faint" style={styles.count}>
          {found && (waiting ? '…' : `${found.total.toLocaleString('en')} found`)}
        </Text>
      </SideScroller>
      {(idle || found) && <OfflineStrip failed={failed} words="Search needs a connection" />}
    </Gutters>
  );
}

function WithoutResults(model: SearchModel): ReactNode {
  const { idle, found, failed, query, filter, setFilter, setTyped, retry } = model;
  if (idle) return <SearchPrompt onSearch={setTyped} />;
  if (!found) {
    if (!failed) return <TitleRowsSkeleton />;
    return (
      <OfflineNotice
        headline="Search needs a connection"
        detail="Results will appear when you’re back online."
        onRetry={retry}
      />
    );
  }
  if (found.filteredOut > 0) {
    return (
      <NoMatches
        filter={filter}
        detail={`Without them, “${query}” finds ${countOf(found.filteredOut, 'title')}.`}
        onClear={() => setFilter({})}
      />
    );
  }
  return (
    <Notice
      drawing={<SearchBeam />}
      headline="No results"
      detail={`Nothing is called “${query}”. Check the spelling, or try fewer words.`}
    />
  );
}

function TruncationNote({ found }: Pick<SearchModel, 'found'>): ReactNode {
  if (!found || found.total === found.cards.length) return null;
  return (
    <Text variant="caption" tone="muted" centred style={styles.note}>
      These are the closest {found.cards.length}. Add a word or a year to narrow it down.
    </Text>
  );
}

export function SearchScreen(): ReactNode {
  const model = useSearch();
  const { found, query, keepQuery } = model;
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [found]);

  return (
    <Screen title="Search">
      <SearchBars {...model} />
      <FlatList
        ref={list}
        data={found?.cards}
        keyExtractor={(card) => card.imdbId}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item }) => <FoundRow found={item} query={query} onUse={keepQuery} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<WithoutResults {...model} />}
        ListFooterComponent={<TruncationNote found={found} />}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}
