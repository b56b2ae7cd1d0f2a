import { Refusal } from '@/domain/calls/Refusal';
import { friendshipId, type Contact, type Friendship } from '@/domain/entities/friendship';
import type { Instant } from '@/domain/entities/primitives';
import { DAY_MS } from '../calendar';
import { countOf } from '../wording';

const RESEND_AFTER_DAYS = 7;

interface Move {
  me: string;
  them: string;
  now: Instant;
}

/** Undefined stands for strangers. A change that has nothing to do returns what it was given. */
export type FriendshipChange = (
  current: Friendship | undefined,
  move: Move,
) => Friendship | undefined;

/** The one answer for a name that is free, an account that is deleted, and someone who blocked you. */
export const unknownPerson = (): Refusal =>
  new Refusal('unknown-person', 'Nobody has that username.');

export function isHiddenFrom(uid: string, friendship: Friendship | undefined): boolean {
  return friendship?.state === 'blocked' && friendship.blockerId !== uid;
}

/** How a friendship looks to one of its two people, if it shows at all. */
export function stateFor(
  uid: string,
  friendship: Friendship | undefined,
): Contact['state'] | undefined {
  switch (friendship?.state) {
    case 'accepted':
      return 'friend';
    case 'pending':
      return friendship.requesterId === uid ? 'outgoing' : 'incoming';
    case 'blocked':
      return friendship.blockerId === uid ? 'blocked' : undefined;
    default:
      return undefined;
  }
}

function newRequest({ me, them, now }: Move): Friendship {
  return {
    id: friendshipId(me, them),
    requesterId: me,
    addresseeId: them,
    memberIds: [me, them],
    state: 'pending',
    createdAt: now,
  };
}

const DUPLICATES: Record<Contact['state'], [reason: string, message: string]> = {
  friend: ['already-friends', 'You are already friends.'],
  outgoing: ['already-requested', 'You have already sent them a request.'],
  incoming: ['crossed-request', 'They have already sent you a request. Accept it to be friends.'],
  blocked: ['blocked-by-you', 'You have blocked them. Unblock them first.'],
};

export const afterRequest: FriendshipChange = (current, move) => {
  const { me, them, now } = move;
  if (me === them) throw new Refusal('oneself', 'You can’t send a request to yourself.');
  if (isHiddenFrom(me, current)) throw unknownPerson();
  const state = stateFor(me, current);
  if (state) throw new Refusal(...DUPLICATES[state]);

  if (current?.declinedAt !== undefined && current.requesterId === me) {
    const daysLeft = Math.ceil(RESEND_AFTER_DAYS - (now - current.declinedAt) / DAY_MS);
    if (daysLeft > 0) {
      throw new Refusal(
        'recently-declined',
        `Your last request was declined. You can ask again in ${countOf(daysLeft, 'day')}.`,
      );
    }
  }
  return newRequest(move);
};

export const afterAccept: FriendshipChange = (current, { me }) => {
  const state = stateFor(me, current);
  if (state === 'friend') return current;
  if (current && state === 'incoming') return { ...current, state: 'accepted' };
  throw new Refusal('no-request', 'That request is no longer open.');
};

export const afterDecline: FriendshipChange = (current, { me, now }) =>
  current && stateFor(me, current) === 'incoming'
    ? { ...current, state: 'declined', declinedAt: now }
    : current;

export const afterWithdraw: FriendshipChange = (current, { me }) =>
  stateFor(me, current) === 'outgoing' ? undefined : current;

export const afterUnfriend: FriendshipChange = (current, { me }) =>
  stateFor(me, current) === 'friend' ? undefined : current;

export const afterBlock: FriendshipChange = (current, move) => {
  if (move.me === move.them) throw new Refusal('oneself', 'You can’t block yourself.');
  if (isHiddenFrom(move.me, current)) throw unknownPerson();
  if (current?.state === 'blocked') return current;
  return { ...(current ?? newRequest(move)), state: 'blocked', blockerId: move.me };
};

export const afterUnblock: FriendshipChange = (current, { me }) => {
  if (!current || stateFor(me, current) !== 'blocked') return current;
  if (current.declinedAt === undefined) return undefined;
  return { ...current, state: 'declined', blockerId: undefined };
};
