import type { TitleCard } from '@/domain/entities/title';
import { verdictFor, type WatchContext } from '../whereToWatch';
import type { Side } from './compareWatchlists';

const DRAWN_FROM = 10;

export interface SharedPick {
  card: TitleCard;
  side: Side;
}

/**
 * A title that both saved, else one that either did: any of the ten best rated.
 * `chance` runs from 0 up to, but not including, 1.
 */
export function pickTogether(
  candidates: readonly SharedPick[],
  chance: number,
): SharedPick | undefined {
  const shared = candidates.filter(({ side }) => side === 'both');
  const best = [...(shared.length > 0 ? shared : candidates)]
    .sort((a, b) => (b.card.rating ?? 0) - (a.card.rating ?? 0))
    .slice(0, DRAWN_FROM);
  return best[Math.floor(chance * best.length)];
}

export function whyTogether(
  { card, side }: SharedPick,
  friendName: string,
  context: WatchContext,
  serviceName: (id: string) => string,
): string {
  const saved = {
    both: 'You both saved it',
    onlyMe: 'You saved it',
    onlyThem: `${friendName} saved it`,
  }[side];
  const verdict = verdictFor(card, context);
  if (verdict.kind !== 'included') return `${saved}.`;
  return `${saved}, and it’s on your ${serviceName(verdict.offer.serviceId)}.`;
}
