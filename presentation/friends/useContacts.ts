import type { Acquaintance, Contact, Friend } from '@/domain/entities/friendship';
import { useOnline } from '../hooks/useOnline';
import { useWatchable } from '../hooks/useWatchable';
import { useCircle } from './FriendsProvider';

interface Contacts {
  loaded: boolean;
  offline: boolean;
  all: readonly Contact[];
  /** By name. */
  friends: Friend[];
  /** Incoming before outgoing, and then newest first. */
  requests: Acquaintance[];
  blocked: Acquaintance[];
}

const { compare } = new Intl.Collator();

export function useContacts(): Contacts {
  const { items, unreachable } = useWatchable(useCircle().contacts);
  const online = useOnline();
  const all = items ?? [];
  const withState = (state: Acquaintance['state']): Acquaintance[] =>
    all
      .filter((contact): contact is Acquaintance => contact.state === state)
      .sort((a, b) => b.since - a.since);
  return {
    loaded: items !== undefined,
    offline: unreachable || !online,
    all,
    friends: all
      .filter((contact) => contact.state === 'friend')
      .sort((a, b) => compare(a.displayName, b.displayName)),
    requests: [...withState('incoming'), ...withState('outgoing')],
    blocked: withState('blocked'),
  };
}
