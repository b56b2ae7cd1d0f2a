import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { cardCalls } from '@/domain/calls/cardCalls';
import type { TitleCard } from '@/domain/entities/title';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { hasFailed } from '../hooks/hasFailed';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';

const CARDS_A_CALL = 2000;

/** Undefined while it is on its way, and null for a title that the catalogue does not know. */
export type AwaitedCard = TitleCard | null | undefined;

type Fetched = ReadonlyMap<string, AwaitedCard>;

export interface CardLookup {
  cardOf: (imdbId: string) => AwaitedCard;
  complete: boolean;
  failed: boolean;
  retry: () => unknown;
}

/** Cards for other people's titles. As the ids change, only the new ones are fetched. */
export function useCardLookup(imdbIds: readonly string[]): CardLookup {
  const { backend } = usePorts();
  const { catalogue } = useViewer();
  const queries = useQueryClient();
  const { country } = useWatchContext().context;
  const version = useSelected(catalogue.directory, (directory) => directory?.version);
  const saved = useWatchable(catalogue.cards);
  const queryKey = ['cardLookup', country, version];
  const { data: fetched } = useQuery<Fetched>({ queryKey, queryFn: skipToken });

  const cardOf = (imdbId: string): AwaitedCard => saved.get(imdbId) ?? fetched?.get(imdbId);
  const missing = [...new Set(imdbIds)]
    .filter((imdbId) => cardOf(imdbId) === undefined)
    .slice(0, CARDS_A_CALL);

  const next = useQuery({
    queryKey: [...queryKey, missing],
    enabled: missing.length > 0,
    gcTime: 0,
    async queryFn() {
      const cards = await backend.call(cardCalls.cards, { imdbIds: missing, country });
      const found = new Map(cards.map((card) => [card.imdbId, card]));
      const answers = missing.map((imdbId) => [imdbId, found.get(imdbId) ?? null] as const);
      queries.setQueryData<Fetched>(queryKey, (known) => new Map([...(known ?? []), ...answers]));
      return null;
    },
  });
  return { cardOf, complete: missing.length === 0, failed: hasFailed(next), retry: next.refetch };
}
