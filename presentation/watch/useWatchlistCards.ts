import type { TitleCard } from '@/domain/entities/title';
import { useSavedTitles } from '../library/useSavedTitles';

export function useWatchlistCards(): TitleCard[] {
  return useSavedTitles()
    .filter(({ entry }) => entry.status === 'watchlist')
    .map(({ card }) => card);
}
