import { maxBy } from 'es-toolkit/array';
import type { Friend } from '@/domain/entities/friendship';
import type { Instant } from '@/domain/entities/primitives';
import type { ShelfItem } from '@/domain/entities/shelf';
import { DAY_MS, formatDayAndYear, localDay } from '../calendar';

const SHOWN = { days: 30, events: 60 };

export interface FriendActivity extends ShelfItem {
  friend: Friend;
  verb: 'started' | 'is watching' | 'saved';
}

function watchingVerb({ season, episode }: ShelfItem): FriendActivity['verb'] {
  return season === 1 && episode === 1 ? 'started' : 'is watching';
}

/** The latest of `items` in the last 30 days. Clients set `at`, so far-future values are ignored. */
function findLatest(items: readonly ShelfItem[], now: Instant): ShelfItem | undefined {
  const recent = items.filter(({ at }) => at > now - SHOWN.days * DAY_MS && at < now + DAY_MS);
  return maxBy(recent, ({ at }) => at);
}

/** Each friend's latest viewing and latest save, newest first, so that no friend can fill the feed. */
export function listActivity(friends: readonly Friend[], now: Instant): FriendActivity[] {
  const activities: FriendActivity[] = [];
  for (const friend of friends) {
    const watching = findLatest(friend.recent.watching, now);
    const saved = findLatest(friend.recent.saved, now);
    if (watching) activities.push({ ...watching, friend, verb: watchingVerb(watching) });
    if (saved) activities.push({ ...saved, friend, verb: 'saved' });
  }
  return activities.sort((a, b) => b.at - a.at).slice(0, SHOWN.events);
}

/** "Season 2, episode 4" */
export function formatPlace({ season, episode }: ShelfItem): string | undefined {
  return season && episode ? `Season ${season}, episode ${episode}` : undefined;
}

/** "just now", "2h ago", "3d ago", and after a month the date. */
export function formatAge(at: Instant, now: Instant): string {
  const minutes = Math.floor((now - at) / 60_000);
  const days = Math.floor((now - at) / DAY_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes}m ago`;
  if (days < 1) return `${Math.floor(minutes / 60)}h ago`;
  return days <= SHOWN.days ? `${days}d ago` : formatDayAndYear(localDay(at));
}
