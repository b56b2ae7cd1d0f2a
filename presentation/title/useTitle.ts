import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Refusal } from '@/domain/calls/Refusal';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { OffersByCountry } from '@/domain/entities/offer';
import { imdbIdSchema, type CalendarDay } from '@/domain/entities/primitives';
import { toCard, type Title, type TitleCard } from '@/domain/entities/title';
import { verdictFor, verdictLine } from '@/domain/policies/whereToWatch';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useSelected } from '../hooks/useWatchable';
import { tappedCardKey } from '../titles/useOpenTitle';
import { useWatchContext } from '../watch/WatchContextProvider';
import { keepViewed, readViewed } from './viewedTitles';

export interface TitleModel {
  /** From the server once it has answered, and until then from what this device has. */
  card: TitleCard | undefined;
  /** With the plot and cast, which a card lacks. */
  title: Title | undefined;
  worldwide: OffersByCountry | undefined;
  /** Set when the card dates from an earlier visit, which later imports have not refreshed. */
  viewedOn: CalendarDay | undefined;
  lookup: 'pending' | 'found' | 'failed' | 'unknown';
  retrying: boolean;
  retry: () => void;
}

export function useTitle(imdbId: string): TitleModel {
  const queries = useQueryClient();
  const { storage } = usePorts();
  const { uid, catalogue } = useViewer();
  const { context } = useWatchContext();
  const { country, today } = context;

  const wellFormed = imdbIdSchema.safeParse(imdbId).success;
  const query = useCall(titleCalls.resolve, { imdbId }, { enabled: wellFormed });
  const { data: answer, isFetchedAfterMount } = query;
  const serverCard = answer && toCard(answer.title, country, answer.offers[country]);
  const failed = hasFailed(query);

  const [tapped] = useState(() => queries.getQueryData<TitleCard>(tappedCardKey(imdbId)));
  const saved = useSelected(catalogue.cards, (cards) => cards.get(imdbId));
  const viewedTitles = useQuery({
    queryKey: ['viewedTitles', uid, imdbId],
    queryFn: () => readViewed(storage, uid),
    enabled: !answer && (failed || !tapped),
    gcTime: 0,
  }).data;
  const viewed = viewedTitles?.find((title) => title.imdbId === imdbId);

  useEffect(() => {
    if (!answer) return;
    const card = toCard(answer.title, country, answer.offers[country]);
    void keepViewed(storage, uid, { ...answer.title, ...card, viewedOn: today });
  }, [answer, country, today, storage, uid]);

  // An import can run while the app is open, and Library must not contradict this screen.
  const getLine = (card: TitleCard): string => verdictLine(verdictFor(card, context), String);
  const isSavedCardStale =
    isFetchedAfterMount && saved && serverCard && getLine(saved) !== getLine(serverCard);
  useEffect(() => {
    if (isSavedCardStale) catalogue.refresh();
  }, [isSavedCardStale, catalogue]);

  function lookup(): TitleModel['lookup'] {
    const refusal = query.error instanceof Refusal ? query.error.reason : undefined;
    if (!wellFormed || refusal === 'unknown-title') return 'unknown';
    if (failed && (answer || viewedTitles)) return 'failed';
    return answer ? 'found' : 'pending';
  }

  const viewedCard = viewed && toCard(viewed, viewed.country, viewed.offers);
  const known = [tapped, saved, viewedCard].filter((card) => card !== undefined);
  const card = serverCard ?? known.find((other) => other.country === country) ?? known[0];
  return {
    card,
    viewedOn: card === viewedCard ? viewed?.viewedOn : undefined,
    title: answer?.title ?? viewed,
    worldwide: answer?.offers,
    lookup: lookup(),
    retrying: query.isFetching,
    retry: () => void query.refetch(),
  };
}
