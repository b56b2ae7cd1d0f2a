import { OVERLAP_PAGE_SIZE } from '@/domain/calls/friendCalls';
import type { Friend } from '@/domain/entities/friendship';

/**
 * The uids on the page of `friends` that contains `friend`. Rows of one page share one
 * `countOverlap` call, so a screen pays document reads only for the pages that it renders.
 */
export function getOverlapPage(friends: readonly Friend[], friend: Friend): string[] {
  const index = friends.findIndex(({ uid }) => uid === friend.uid);
  const start = index - (index % OVERLAP_PAGE_SIZE);
  return friends.slice(start, start + OVERLAP_PAGE_SIZE).map(({ uid }) => uid);
}
