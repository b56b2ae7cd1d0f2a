import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Instant } from '@/domain/entities/primitives';
import type { TitleCard } from '@/domain/entities/title';
import { formatAge, formatPlace, type FriendActivity } from '@/domain/policies/friends/activity';
import { dotted } from '@/domain/policies/wording';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Stacks';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { Cover } from '../../covers/Cover';
import { useOpenTitle } from '../../titles/useOpenTitle';
import { firstName } from '../firstName';

interface Props {
  activity: FriendActivity;
  card: TitleCard;
  now: Instant;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});

export function ActivityRow({ activity, card, now }: Props): ReactNode {
  const { friend, verb, at } = activity;
  const openTitle = useOpenTitle();
  return (
    <Tappable role="link" onPress={() => openTitle(card)} style={styles.row}>
      <Avatar name={friend.displayName} photoUrl={friend.avatarUrl} size={40} />
      <Column fill>
        <Text tone="muted" numberOfLines={3}>
          <Text variant="bodyBold">{firstName(friend)}</Text> {verb}{' '}
          <Text variant="bodyBold">{card.name}</Text>
        </Text>
        <Text variant="caption" tone="faint">
          {dotted(formatPlace(activity), formatAge(at, now))}
        </Text>
      </Column>
      <Cover title={card} width={44} />
    </Tappable>
  );
}
