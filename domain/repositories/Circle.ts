import type { Contact } from '@/domain/entities/friendship';
import type { Recommendation, RecommendationState } from '@/domain/entities/recommendation';
import type { Shelf } from '@/domain/entities/shelf';
import type { Watchable } from './Watchable';

export interface LiveList<Item> {
  /** Undefined until the server has answered once. They stay when the connection goes. */
  items: readonly Item[] | undefined;
  unreachable: boolean;
}

/** A viewer's dealings with other people, on three listeners however many people there are. */
export interface Circle {
  /** Unread and added recommendations, newest first. */
  inbox: Watchable<LiveList<Recommendation>>;
  incomingRequests: Watchable<LiveList<Contact>>;
  /** Costs a read for each person, so it starts only when something first subscribes. */
  contacts: Watchable<LiveList<Contact>>;
  /** Shows in the inbox at once, and is taken back if the server cannot be told. */
  answer: (recommendation: Recommendation, state: RecommendationState) => Promise<void>;
  shelfOf: (friendId: string) => Promise<Shelf>;
  reconnect: () => void;
  /** Listens, and keeps the viewer's own shelf published. Returns the way to stop. */
  start: () => () => void;
}
