import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { FriendList } from '@/domain/entities/friendList';
import type { Friend } from '@/domain/entities/friendship';
import { countOf } from '@/domain/policies/wording';
import { MenuRow } from '../../components/MenuRow';
import { Row } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { hasFailed } from '../../hooks/hasFailed';
import { TitleRowsSkeleton } from '../../titles/TitleRow';
import { AwaitedCover } from '../AwaitedCover';
import { firstName } from '../firstName';
import { useCardLookup } from '../useCardLookup';
import { useFriendLists } from './useFriendLibrary';

const firstTitles = (list: FriendList): string[] => list.imdbIds.slice(0, 3);

export function FriendLists({ friend }: { friend: Friend }): ReactNode {
  const lists = useFriendLists(friend);
  const { cardOf } = useCardLookup(lists.data?.flatMap(firstTitles) ?? []);
  if (!lists.data) {
    return hasFailed(lists) ? (
      <Text tone="muted">Their lists need a connection.</Text>
    ) : (
      <TitleRowsSkeleton rows={1} />
    );
  }
  if (lists.data.length === 0) {
    return <Text tone="muted">{firstName(friend)} hasn’t made any lists.</Text>;
  }
  return lists.data.map((list) => (
    <MenuRow
      key={list.id}
      role="link"
      label={list.name}
      detail={countOf(list.imdbIds.length, 'title')}
      trailing={
        <Row gap="xs">
          {firstTitles(list).map((imdbId) => (
            <AwaitedCover key={imdbId} card={cardOf(imdbId)} width={36} />
          ))}
        </Row>
      }
      onPress={() =>
        router.push({
          pathname: '/friends/[uid]/lists/[listId]',
          params: { uid: friend.uid, listId: list.id },
        })
      }
    />
  ));
}
