import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { TitleCard } from '@/domain/entities/title';
import { draw, topTen, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { whyLine } from '@/domain/policies/pick/whyLine';
import { verdictFor } from '@/domain/policies/whereToWatch';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { callQuery } from '../hooks/useCall';
import { useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';
import { holdTitle, pickSessionOf } from './pickSession';
import type { Pool } from './pool';

export interface Suggestion {
  card: TitleCard;
  why: string;
}

/** One title drawn from a pool's top ten, with the reason for it. */
export function useSuggestion(
  { shortlist, likedGenres }: Pool,
  rated: readonly RatedTitle[],
): Suggestion | undefined {
  const { backend } = usePorts();
  const queries = useQueryClient();
  const { store, preferences } = useViewer();
  const { context, serviceOf } = useWatchContext();
  const { favouriteGenres } = useWatchable(preferences);
  const session = pickSessionOf(store);
  const { heldId, roll } = useWatchable(session);

  const best = topTen(shortlist() ?? [], likedGenres, context);
  const card = best.find(({ imdbId }) => imdbId === heldId) ?? draw(best, roll);
  const shownId = card?.imdbId;
  const isHeld = shownId === heldId;
  useEffect(() => {
    if (shownId && !isHeld) holdTitle(session, shownId);
  }, [shownId, isHeld, session]);

  const nextId = draw(topTen(shortlist(shownId) ?? [], likedGenres, context), roll)?.imdbId;
  useEffect(() => {
    if (!nextId || !isHeld) return;
    void queries.prefetchQuery(callQuery(backend, titleCalls.resolve, { imdbId: nextId }));
  }, [nextId, isHeld, queries, backend]);

  if (!card) return undefined;
  const { kind, offer } = verdictFor(card, context);
  const includedWith = kind === 'included' ? serviceOf(offer.serviceId).name : undefined;
  return { card, why: whyLine(card, { favouriteGenres, likedGenres, rated, includedWith }) };
}
