import { useState } from 'react';
import { useEntry } from '../library/useEntryActions';

/**
 * Whether the title was unrated when it became Watched, or when the screen opened. Only a change
 * of status changes the answer, so the stars never move from under the finger that taps them.
 */
export function useStarsOffered(imdbId: string): boolean {
  const { status, userRating } = useEntry(imdbId) ?? {};
  const now = { status, offered: status === 'watched' && userRating === undefined };
  const [decided, setDecided] = useState(now);
  if (decided.status !== status) setDecided(now);
  return decided.offered;
}
