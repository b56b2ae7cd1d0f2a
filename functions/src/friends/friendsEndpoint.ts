import { friendCalls, MAX_FRIENDS } from '@/domain/calls/friendCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { UserProfile } from '@/domain/entities/profile';
import type { Allowance } from '@/domain/policies/friends/allowances';
import {
  afterAccept,
  afterBlock,
  afterDecline,
  afterRequest,
  afterUnblock,
  afterUnfriend,
  afterWithdraw,
  unknownPerson,
} from '@/domain/policies/friends/friendshipChanges';
import { viewersOnly } from '../shared/access';
import { serve, type Endpoint, type Handlers } from '../shared/serve';
import type { Server } from '../shared/server';
import { archiveRecommendations } from './archiveRecommendations';
import { changeFriendship } from './changeFriendship';
import { findPerson } from './findPerson';
import { getFriendLists } from './getFriendLists';
import { answerRecommendation, sendRecommendation } from './recommendations';
import { contactRef, friendsOf } from './records';
import { fileReport } from './reports';
import { countOverlap } from './shelves';

async function checkRoomToAccept({ db }: Server, me: string, them: string): Promise<void> {
  const [request, ...counts] = await Promise.all([
    contactRef(db, me, them).get(),
    ...[me, them].map((uid) => friendsOf(db, uid).count().get()),
  ]);
  const isFull = counts.some((friends) => friends.data().count >= MAX_FRIENDS);
  if (isFull && request.get('state') === 'incoming') {
    throw new Refusal(
      'too-many-friends',
      `One of you has reached the limit of ${MAX_FRIENDS} friends.`,
    );
  }
}

export function friendHandlers(server: Server): Handlers<typeof friendCalls, UserProfile> {
  async function personNamed(
    username: string,
    me: string,
    allowance: Allowance,
  ): Promise<UserProfile> {
    const person = await findPerson(server, me, username, allowance);
    if (!person) throw unknownPerson();
    return person;
  }

  return {
    async find({ username }, { authId: me }) {
      const person = await findPerson(server, me, username, 'searches');
      return person ? { username: person.username } : null;
    },
    async request({ username }, { authId: me }) {
      const { authId: them } = await personNamed(username, me, 'requests');
      return changeFriendship(server, me, them, afterRequest);
    },
    async accept({ uid }, { authId: me }) {
      await checkRoomToAccept(server, me, uid);
      return changeFriendship(server, me, uid, afterAccept);
    },
    decline: ({ uid }, { authId: me }) => changeFriendship(server, me, uid, afterDecline),
    withdraw: ({ uid }, { authId: me }) => changeFriendship(server, me, uid, afterWithdraw),
    unfriend: ({ uid }, { authId: me }) => changeFriendship(server, me, uid, afterUnfriend),

    async block({ username }, { authId: me }) {
      const { authId: them } = await personNamed(username, me, 'blocks');
      await changeFriendship(server, me, them, afterBlock);
      // Their Inbox is cleared too, so that to them a block looks just like a deleted account.
      await archiveRecommendations(server, me, them);
      return null;
    },
    unblock: ({ uid }, { authId: me }) => changeFriendship(server, me, uid, afterUnblock),
    report: async ({ username, reason }, caller) =>
      fileReport(server, caller, await personNamed(username, caller.authId, 'reports'), reason),

    recommend: (request, caller) => sendRecommendation(server, caller, request),
    answer: (request, { authId: me }) => answerRecommendation(server, me, request),
    countOverlap: (request, { authId: me }) => countOverlap(server, me, request),
    getLists: ({ uid }, { authId: me }) => getFriendLists(server, me, uid),
  };
}

export function friendsEndpoint(server: Server): Endpoint {
  return serve(server, {
    calls: friendCalls,
    access: viewersOnly,
    handlers: friendHandlers(server),
    options: { memory: '512MiB' },
  });
}
