import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Friend } from '@/domain/entities/friendship';
import { countOf } from '@/domain/policies/wording';
import { Tappable } from '../../components/Tappable';
import { SPACE } from '../../constants/metrics';
import { AwaitedCover } from '../AwaitedCover';
import { PersonLine } from '../PersonLine';
import type { CardLookup } from '../useCardLookup';
import { useTitlesInCommon } from './useTitlesInCommon';

const THUMBNAIL = 44;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 76,
    paddingVertical: SPACE.xs,
  },
});

export function nowWatching(friend: Friend): string[] {
  return friend.recent.watching.slice(0, 2).map(({ imdbId }) => imdbId);
}

interface Props extends Pick<CardLookup, 'cardOf'> {
  friend: Friend;
  /** The result of `getOverlapPage` for this friend. */
  pageIds: string[];
}

export function FriendRow({ friend, pageIds, cardOf }: Props): ReactNode {
  const inCommon = useTitlesInCommon(friend.uid, pageIds);
  const detail = inCommon ? `${countOf(inCommon, 'title')} in common` : `@${friend.username}`;
  const cards = nowWatching(friend)
    .map(cardOf)
    .filter((card) => card !== null);
  const names = cards.flatMap((card) => card?.name ?? []).join(' and ');
  return (
    <Tappable
      role="link"
      aria-label={`${friend.displayName}, ${detail}${names && `, watching ${names}`}`}
      onPress={() => router.push(`/friends/${friend.uid}`)}
      style={styles.row}
    >
      <PersonLine person={friend} detail={detail} avatarSize={44} />
      {cards.map((card, index) => (
        <AwaitedCover key={index} card={card} width={THUMBNAIL} />
      ))}
    </Tappable>
  );
}
