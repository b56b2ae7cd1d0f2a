import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TitleCard } from '@/domain/entities/title';

export const tappedCardKey = (imdbId: string): string[] => ['tappedCard', imdbId];

/** Hands the card over, so that Title Detail paints before the server answers. */
export function useOpenTitle(): (card: TitleCard) => void {
  const queries = useQueryClient();
  return (card) => {
    queries.setQueryData(tappedCardKey(card.imdbId), card);
    router.push(`/title/${card.imdbId}`);
  };
}
