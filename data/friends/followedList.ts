import { createStore } from 'zustand/vanilla';
import type { LiveList } from '@/domain/repositories/Circle';
import type { Watchable } from '@/domain/repositories/Watchable';
import { keepListening } from '../datasources/keepListening';
import type { FollowList } from './FriendsRemote';

/** A healthy listener also falls behind for a moment, as it starts and as documents leave it. */
const PATIENCE_MS = 4000;

interface FollowedList<Item> extends Watchable<LiveList<Item>> {
  /** Does nothing when it has started already. */
  start: () => void;
  stop: () => void;
}

export function followedList<Item>(connect: () => Promise<FollowList<Item>>): FollowedList<Item> {
  const list = createStore<LiveList<Item>>(() => ({ items: undefined, unreachable: false }));
  const giveUp = (): void => list.setState({ unreachable: true });
  let patience: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;

  function hear(news: Item[] | 'behind'): void {
    clearTimeout(patience);
    if (news === 'behind') patience = setTimeout(giveUp, PATIENCE_MS);
    else list.setState({ items: news, unreachable: false });
  }

  async function listen(startLater: () => void): Promise<() => void> {
    const follow = await connect().catch((error: unknown) => {
      giveUp();
      throw error;
    });
    return follow(hear, () => {
      giveUp();
      startLater();
    });
  }

  return {
    getState: list.getState,
    subscribe: list.subscribe,
    start() {
      stopListening ??= keepListening(listen);
    },
    stop() {
      clearTimeout(patience);
      stopListening?.();
      stopListening = undefined;
    },
  };
}
