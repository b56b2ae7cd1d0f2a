import { useState } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import type { Side } from '@/domain/policies/friends/compareWatchlists';
import { pickTogether, whyTogether, type SharedPick } from '@/domain/policies/friends/pickTogether';
import { useCardMatcher } from '../../filters/useCardMatcher';
import { useWatchContext } from '../../watch/WatchContextProvider';
import { firstName } from '../firstName';
import type { FriendProps } from '../profile/FriendGate';
import { useComparison } from '../profile/useFriendLibrary';
import { useCardLookup, type CardLookup } from '../useCardLookup';

const SIDES: Side[] = ['both', 'onlyMe', 'onlyThem'];

export interface TogetherModel extends Pick<CardLookup, 'failed' | 'retry'> {
  /** No card that is still loading could change the outcome. */
  isReady: boolean;
  /** Everything that either saved, before the filter. */
  cards: TitleCard[];
  suggestion: { card: TitleCard; why: string } | undefined;
  /** Titles match, and every one of them has been passed over. */
  exhausted: boolean;
  another: () => void;
  startAgain: () => void;
}

export function usePickTogether(
  { friend, shelf }: FriendProps,
  filter: TitleFilter,
): TogetherModel {
  const comparison = useComparison(shelf);
  const { cardOf, complete, failed, retry } = useCardLookup(
    SIDES.flatMap((side) => comparison[side]),
  );
  const matches = useCardMatcher(filter);
  const { context, serviceOf } = useWatchContext();
  const [passedIds, setPassedIds] = useState<string[]>([]);
  const [chance, setChance] = useState(Math.random);

  const saved = SIDES.flatMap((side) =>
    comparison[side].flatMap((imdbId): SharedPick[] => {
      const card = cardOf(imdbId);
      return card ? [{ card, side }] : [];
    }),
  );
  const matching = saved.filter(({ card }) => matches(card));
  const pick = pickTogether(
    matching.filter(({ card }) => !passedIds.includes(card.imdbId)),
    chance,
  );

  const hasAllCommonCards = comparison.both.every((imdbId) => cardOf(imdbId) !== undefined);

  function drawWithout(imdbIds: string[]): void {
    setPassedIds(imdbIds);
    setChance(Math.random());
  }

  return {
    failed,
    retry,
    isReady: complete || (pick?.side === 'both' && hasAllCommonCards),
    cards: saved.map(({ card }) => card),
    suggestion: pick && {
      card: pick.card,
      why: whyTogether(pick, firstName(friend), context, (id) => serviceOf(id).name),
    },
    exhausted: !pick && matching.length > 0,
    another: () => pick && drawWithout([...passedIds, pick.card.imdbId]),
    startAgain: () => drawWithout([]),
  };
}
