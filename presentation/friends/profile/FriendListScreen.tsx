import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { countOf, dotted } from '@/domain/policies/wording';
import { BackHeader } from '../../components/BackHeader';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen, useScrollPadding } from '../../components/Screen';
import { Column } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { TornTicket } from '../../drawings/TornTicket';
import { hasFailed } from '../../hooks/hasFailed';
import { TitleRowsSkeleton } from '../../titles/TitleRow';
import { FriendsOffline, OfflineBanner } from '../FriendsOffline';
import { useCardLookup } from '../useCardLookup';
import { AwaitedTitleRow } from './AwaitedTitleRow';
import { FriendGate, type FriendProps } from './FriendGate';
import { useFriendLists } from './useFriendLibrary';

const PAGE = 60;

function NoTitles({
  lists,
  exists,
}: {
  lists: ReturnType<typeof useFriendLists>;
  exists: boolean;
}): ReactNode {
  if (lists.data) {
    return (
      <Notice
        drawing={<TornTicket />}
        headline={exists ? 'Nothing on this list yet' : 'This list is gone'}
      />
    );
  }
  return hasFailed(lists) ? <FriendsOffline onRetry={lists.refetch} /> : <TitleRowsSkeleton />;
}

function ListOfFriend({ friend }: FriendProps): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const lists = useFriendLists(friend);
  const list = lists.data?.find(({ id }) => id === listId);
  const [rowCount, setRowCount] = useState(PAGE);
  const shown = list?.imdbIds.slice(0, rowCount) ?? [];
  const { cardOf, failed } = useCardLookup(shown);
  const name = list?.name ?? 'List';

  return (
    <Screen title={name}>
      <BackHeader fallback={`/friends/${friend.uid}`} />
      <RecyclingList
        data={shown}
        keyExtractor={(imdbId) => imdbId}
        renderItem={({ item }) => <AwaitedTitleRow card={cardOf(item)} />}
        ItemSeparatorComponent={Divider}
        onEndReached={() => setRowCount(shown.length + PAGE)}
        onEndReachedThreshold={2}
        contentContainerStyle={useScrollPadding()}
        ListHeaderComponent={
          <Column gap="xs" style={{ paddingBottom: SPACE.sm }}>
            <Text variant="display" level={1}>
              {name}
            </Text>
            <Text tone="muted">
              {dotted(`By ${friend.displayName}`, list && countOf(list.imdbIds.length, 'title'))}
            </Text>
            {failed && <OfflineBanner />}
          </Column>
        }
        ListEmptyComponent={<NoTitles lists={lists} exists={list !== undefined} />}
      />
    </Screen>
  );
}

export function FriendListScreen(): ReactNode {
  return <FriendGate title="List" screen={ListOfFriend} />;
}
