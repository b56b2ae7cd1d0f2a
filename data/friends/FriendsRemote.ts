import type { Contact } from '@/domain/entities/friendship';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { Recommendation } from '@/domain/entities/recommendation';
import type { Circle } from '@/domain/repositories/Circle';

/** Reports the whole list at each change, or that it has fallen behind the server. */
export type FollowList<Item> = (
  onNews: (news: Item[] | 'behind') => void,
  onFailure: () => void,
) => () => void;

export interface FriendsRemote extends Pick<Circle, 'shelfOf'> {
  followInbox: FollowList<Recommendation>;
  followIncomingRequests: FollowList<Contact>;
  followContacts: FollowList<Contact>;
  /** Writes only when the entries give another shelf than the stored one. Rejects when offline. */
  publishShelf: (entries: readonly LibraryEntry[], now: Instant) => Promise<void>;
}
