import { partition } from 'es-toolkit/array';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Instant } from '@/domain/entities/primitives';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { TitleCard } from '@/domain/entities/title';
import { listActivity, type FriendActivity } from '@/domain/policies/friends/activity';
import { useWatchable } from '../../hooks/useWatchable';
import { useCircle } from '../FriendsProvider';
import { useCardLookup, type CardLookup } from '../useCardLookup';
import { useContacts } from '../useContacts';
import { useNow } from '../useNow';

export type InboxRow = { key: string } & (
  | { kind: 'heading' | 'caughtUp' }
  | { kind: 'recommendation'; recommendation: Recommendation }
  | { kind: 'activity'; activity: FriendActivity; card: TitleCard; isFirst: boolean }
);

export interface Inbox extends Pick<CardLookup, 'cardOf' | 'retry'> {
  rows: InboxRow[];
  loaded: boolean;
  offline: boolean;
  now: Instant;
}

/** What was unread during this visit, so that a card stays under the finger that added it. */
function useFreshIds(received: readonly Recommendation[]): ReadonlySet<string> {
  const focused = useIsFocused();
  const [held, setHeld] = useState<ReadonlySet<string>>(new Set());
  const unread = received.filter(({ state }) => state === 'unread').map(({ id }) => id);
  const fresh = new Set(focused ? [...held, ...unread] : unread);
  if (fresh.size !== held.size) setHeld(fresh);
  return fresh;
}

function section(heading: string, rows: InboxRow[]): InboxRow[] {
  return rows.length > 0 ? [{ kind: 'heading', key: heading }, ...rows] : [];
}

function cardRow(recommendation: Recommendation): InboxRow {
  return { kind: 'recommendation', key: recommendation.id, recommendation };
}

export function useInbox(): Inbox {
  const { items, unreachable } = useWatchable(useCircle().inbox);
  const contacts = useContacts();
  const now = useNow();
  const received = items ?? [];
  const freshIds = useFreshIds(received);
  const activities = listActivity(contacts.friends, now);
  const { cardOf, complete, failed, retry } = useCardLookup(
    [...received, ...activities].map(({ imdbId }) => imdbId),
  );

  const [fresh, earlier] = partition(received, ({ id }) => freshIds.has(id));
  const activityRows = activities
    .flatMap((activity) => {
      const card = cardOf(activity.imdbId);
      const key = `${activity.friend.uid}/${activity.verb}/${activity.imdbId}`;
      return card ? { key, activity, card } : [];
    })
    .map((row, index): InboxRow => ({ ...row, kind: 'activity', isFirst: index === 0 }));
  const below = [
    ...section('Activity', activityRows),
    ...section('Added earlier', earlier.map(cardRow)),
  ];
  const isCaughtUp = items !== undefined && fresh.length === 0 && below.length > 0;

  return {
    rows: isCaughtUp
      ? [{ kind: 'caughtUp', key: 'caughtUp' }, ...below]
      : [...fresh.map(cardRow), ...below],
    loaded: items !== undefined && contacts.loaded && complete,
    offline: unreachable || contacts.offline || failed,
    now,
    cardOf,
    retry,
  };
}
