import type { ViewerStore } from '@/domain/repositories/ViewerStore';
import type { FriendsRemote } from './FriendsRemote';

const QUIET_MS = 1000;
const RETRY_MS = 15_000;

/**
 * Publishes once edits have paused and the mirror is level with the server, so friends never see
 * a half-filled or stale library. An edit itself only resets a timer. Returns the way to stop.
 */
export function keepShelfPublished(
  { entries, sync, now }: Pick<ViewerStore, 'entries' | 'sync' | 'now'>,
  publish: FriendsRemote['publishShelf'],
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let publishing = Promise.resolve();
  let stopped = false;

  async function publishIfLevel(): Promise<void> {
    const { complete, current, waiting } = sync.getState();
    if (!stopped && complete && current && waiting === 0) await publish(entries.getState(), now());
  }

  function publishAfter(delayMs: number): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      publishing = publishing.then(publishIfLevel).catch(() => publishAfter(RETRY_MS));
    }, delayMs);
  }

  const stops = [entries, sync].map((source) => source.subscribe(() => publishAfter(QUIET_MS)));
  publishAfter(QUIET_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
