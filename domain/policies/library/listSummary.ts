import type { TitleCard } from '@/domain/entities/title';
import { verdictFor, type WatchContext } from '../whereToWatch';
import { countOf, dotted, formatRuntime } from '../wording';

interface ListSummary {
  /** "7 titles · 12h 17m" */
  facts: string;
  included: number;
}

/** A card is undefined where the device lacks it. The running time is given only if it is whole. */
export function summariseList(
  cards: readonly (TitleCard | undefined)[],
  context: WatchContext,
): ListSummary {
  const minutes = cards.reduce(
    (sum, card) => sum + (card?.type === 'movie' ? (card.runtimeMin ?? NaN) : NaN),
    0,
  );
  return {
    facts: dotted(countOf(cards.length, 'title'), minutes > 0 && formatRuntime(minutes)),
    included: cards.filter((card) => card && verdictFor(card, context).kind === 'included').length,
  };
}
