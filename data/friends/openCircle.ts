import type { Backend } from '@/domain/repositories/Backend';
import type { Circle } from '@/domain/repositories/Circle';
import type { Viewer } from '@/domain/services/Sessions';
import { answerableInbox } from './answerableInbox';
import { followedList } from './followedList';
import type { FriendsRemote } from './FriendsRemote';
import { keepShelfPublished } from './keepShelfPublished';

export function openCircle(
  { uid, store }: Pick<Viewer, 'uid' | 'store'>,
  backend: Backend,
  database: () => Promise<{ friendsRemoteFor: (uid: string) => FriendsRemote }>,
): Circle {
  let remote: FriendsRemote | undefined;
  async function connect(): Promise<FriendsRemote> {
    const { friendsRemoteFor } = await database();
    return (remote ??= friendsRemoteFor(uid));
  }

  const received = followedList(async () => (await connect()).followInbox);
  const incomingRequests = followedList(async () => (await connect()).followIncomingRequests);
  const contacts = followedList(async () => (await connect()).followContacts);
  const wanted = new Set([received, incomingRequests]);
  let isRunning = false;

  return {
    ...answerableInbox(received, backend),
    incomingRequests,
    contacts: {
      getState: contacts.getState,
      subscribe(listener) {
        wanted.add(contacts);
        if (isRunning) contacts.start();
        return contacts.subscribe(listener);
      },
    },
    shelfOf: async (friendId) => (await connect()).shelfOf(friendId),
    reconnect() {
      for (const list of wanted) {
        list.stop();
        if (isRunning) list.start();
      }
    },
    start() {
      isRunning = true;
      for (const list of wanted) list.start();
      const stopPublishing = keepShelfPublished(store, async (entries, now) =>
        (await connect()).publishShelf(entries, now),
      );
      return () => {
        isRunning = false;
        for (const list of wanted) list.stop();
        stopPublishing();
      };
    },
  };
}
