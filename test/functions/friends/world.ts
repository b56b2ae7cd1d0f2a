import { seedFriendship, seedPerson } from '@/dev/seedFriends';
import { friendCalls } from '@/domain/calls/friendCalls';
import { friendHandlers } from '@/functions/src/friends/friendsEndpoint';
import { connectServer } from '@/functions/src/shared/server';

export const HEAT = 'tt0113277';

/** The friends handlers on a database of their own, with a clock that the test moves. */
export async function newWorld() {
  const clock = { now: Date.UTC(2027, 0, 10) };
  const server = {
    ...connectServer(`demo-${crypto.randomUUID().slice(0, 18)}`),
    now: () => clock.now,
  };
  const { db } = server;
  const handlers = friendHandlers(server);
  await db.doc(`titles/${HEAT}`).set({ name: 'Heat' });

  const call = (caller, action, input) =>
    handlers[action](friendCalls[action].request.parse(input), caller);
  const person = (facts = {}) => seedPerson(facts, server);
  const rows = async (path) =>
    (await db.collection(path).get()).docs.map((stored) => stored.data());
  return {
    server,
    clock,
    call,
    person,
    rows,
    contactsOf: ({ authId }) => rows(`users/${authId}/contacts`),
    recommend: (from, friends, more = {}) =>
      call(from, 'recommend', {
        sendId: crypto.randomUUID(),
        imdbId: HEAT,
        toIds: friends.map(({ authId }) => authId),
        ...more,
      }),
    async twoFriends() {
      const [one, other] = await Promise.all([person(), person()]);
      await seedFriendship(one.authId, other.authId, server);
      return [one, other];
    },
  };
}

export const named = ({ username }) => ({ username });
export const byUid = ({ authId }) => ({ uid: authId });

/** The refusal's reason, or 'done'. */
export const outcomeOf = (work) =>
  work.then(
    () => 'done',
    (error) => error.reason ?? error.code ?? error.message,
  );
