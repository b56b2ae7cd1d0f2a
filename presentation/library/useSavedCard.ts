import { router } from 'expo-router';
import { toCard, type TitleCard } from '@/domain/entities/title';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { useOpenTitle } from '../titles/useOpenTitle';

export const NO_DETAILS = 'Details unavailable';

interface SavedCard {
  card: TitleCard;
  /** When false, the card is a blank that only names the id. It is for drawing, never for saving. */
  known: boolean;
  open: () => void;
}

/** A saved title has a row even while this device lacks its card. */
export function useSavedCard(imdbId: string): SavedCard {
  const card = useSelected(useViewer().catalogue.cards, (cards) => cards.get(imdbId));
  const openTitle = useOpenTitle();
  if (card) return { card, known: true, open: () => openTitle(card) };
  return {
    card: toCard({ imdbId, type: 'movie', name: `Title ${imdbId}`, year: '', genres: [] }, ''),
    known: false,
    open: () => router.push(`/title/${imdbId}`),
  };
}
