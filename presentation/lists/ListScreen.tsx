import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { NamedList } from '@/domain/entities/namedList';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Gutters, Screen, ScrollBody } from '../components/Screen';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { useViewer } from '../di/ViewerContext';
import { EmptySeat } from '../drawings/EmptySeat';
import { TornTicket } from '../drawings/TornTicket';
import { FilterControls } from '../filters/FilterControls';
import { NoMatches } from '../filters/NoMatches';
import { useUrlFilter } from '../filters/useUrlFilter';
import { goBack } from '../hooks/goBack';
import { useColumn } from '../hooks/useLayout';
import { useRecord } from '../hooks/useWatchable';
import { OnceSynced } from '../library/OnceSynced';
import { useSavedCardMatcher } from '../library/useSavedCardMatcher';
import { WaitingChanges } from '../sync/WaitingChanges';
import { CoverFan } from './CoverFan';
import { ListFacts } from './ListFacts';
import { ListOptions } from './ListOptions';
import { RankedTitles } from './RankedTitles';
import { useListContents, type ListContents } from './useListContents';

const LISTS_INDEX = '/library?tab=lists';

function ListHero({ name, contents }: { name: string; contents: ListContents }): ReactNode {
  const { width } = useColumn();
  const textWidth = width / useWindowDimensions().fontScale;
  const longestWord = Math.max(...name.split(' ').map((word) => word.length));
  const isLarge = textWidth >= 500 || (textWidth >= 340 && name.length <= 20 && longestWord <= 8);
  return (
    <Row gap="sm">
      <Column fill gap="sm">
        <Text variant={isLarge ? 'display' : 'title'} level={1}>
          {name}
        </Text>
        <ListFacts contents={contents} />
      </Column>
      {contents.items.length > 0 && (
        <CoverFan cards={contents.cards} coverWidth={isLarge ? 86 : Math.round(width / 5.4)} />
      )}
    </Row>
  );
}

function EmptyList(): ReactNode {
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="Nothing in this list yet"
      detail="Open a title and choose Add to list."
    >
      <Button label="Find a title" onPress={() => router.navigate('/search')} />
    </Notice>
  );
}

function ListBody({ list }: { list: NamedList }): ReactNode {
  const contents = useListContents(list.id);
  const [filter, setFilter] = useUrlFilter();
  const passes = useSavedCardMatcher(filter);
  const { items, cards } = contents;
  const shown = items
    .map(({ imdbId }, index) => ({ imdbId, rank: index + 1 }))
    .filter((_, index) => passes(cards[index]));
  const among = { cards: cards.filter((card) => card !== undefined) };

  return (
    <>
      <BackHeader fallback={LISTS_INDEX}>
        <ListOptions list={list} size={items.length} onDeleted={() => goBack(LISTS_INDEX)} />
      </BackHeader>
      <Gutters>
        <WaitingChanges />
      </Gutters>
      <RankedTitles
        items={items}
        shown={shown}
        header={
          <Column gap="sm">
            <ListHero name={list.name} contents={contents} />
            {items.length > 0 && (
              <FilterControls filter={filter} onChange={setFilter} among={among} />
            )}
          </Column>
        }
        empty={
          items.length > 0 ? (
            <NoMatches filter={filter} onClear={() => setFilter({})} />
          ) : (
            <EmptyList />
          )
        }
      />
    </>
  );
}

export function ListScreen(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const list = useRecord(useViewer().store.lists, listId);
  return (
    <Screen title={list?.name ?? 'List'}>
      {list ? (
        <ListBody list={list} />
      ) : (
        <>
          <BackHeader title="List" fallback={LISTS_INDEX} />
          <ScrollBody>
            <OnceSynced>
              <Notice
                drawing={<TornTicket />}
                headline="This list isn’t here"
                detail="It may have been deleted, or belong to someone else."
              >
                <Button label="See your lists" onPress={() => router.dismissTo(LISTS_INDEX)} />
              </Notice>
            </OnceSynced>
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}
