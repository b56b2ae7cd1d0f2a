import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { friendCalls, type Overlap } from '@/domain/calls/friendCalls';
import type { Friend } from '@/domain/entities/friendship';
import { Tappable } from '../../components/Tappable';
import { Tick } from '../../components/Tick';
import { SPACE } from '../../constants/metrics';
import { useCall } from '../../hooks/useCall';
import { PersonLine } from '../PersonLine';

interface Props {
  friend: Friend;
  /** The result of `getOverlapPage` for this friend. */
  pageIds: string[];
  imdbId: string;
  checked: boolean;
  onToggle: () => void;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
});

function formatDetail(friend: Friend, overlap: Overlap | undefined): string {
  if (overlap?.watching) return 'Already watching it';
  return overlap?.watchlist ? 'Already on their watchlist' : `@${friend.username}`;
}

export function FriendCheckbox({ friend, pageIds, imdbId, checked, onToggle }: Props): ReactNode {
  const { data } = useCall(friendCalls.countOverlap, { friendIds: pageIds, imdbIds: [imdbId] });
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.row}>
      <PersonLine person={friend} detail={formatDetail(friend, data?.[friend.uid])} />
      <Tick on={checked} />
    </Tappable>
  );
}
