import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { OffersByCountry } from '@/domain/entities/offer';
import { toCard, type Title, type TitleCard } from '@/domain/entities/title';
import { useViewer } from '../di/ViewerContext';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useSelected } from '../hooks/useWatchable';
import { tappedCardKey } from '../titles/useOpenTitle';
import { useWatchContext } from '../watch/WatchContextProvider';

export interface TitleModel {
  /** From the server once it has answered, and until then from what this device has. */
  card: TitleCard | undefined;
  details: { title: Title; offers: OffersByCountry } | undefined;
  failed: boolean;
  retry: () => void;
}

export function useTitle(imdbId: string): TitleModel {
  const queries = useQueryClient();
  const { country } = useWatchContext().context;
  const [tapped] = useState(() => queries.getQueryData<TitleCard>(tappedCardKey(imdbId)));
  const saved = useSelected(useViewer().catalogue.cards, (cards) => cards.get(imdbId));
  const query = useCall(titleCalls.resolve, { imdbId });
  const details = query.data;
  return {
    card: details ? toCard(details.title, country, details.offers[country]) : (tapped ?? saved),
    details,
    failed: hasFailed(query),
    retry: () => void query.refetch(),
  };
}
