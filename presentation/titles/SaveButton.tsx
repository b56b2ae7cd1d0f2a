import bookmarkOutline from 'ionicons/dist/svg/bookmark-outline.svg';
import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { IconButton } from '../components/IconButton';
import { STATUS_LOOKS } from '../library/statusLooks';
import { useEntry, useEntryActions } from '../library/useEntryActions';

/** Saves to the Watchlist in one tap. On a saved title it shows the status, and removes with Undo. */
export function SaveButton({ card }: { card: TitleCard }): ReactNode {
  const entry = useEntry(card.imdbId);
  const { setStatus, remove } = useEntryActions();
  const look = entry && STATUS_LOOKS[entry.status];
  return (
    <IconButton
      icon={look?.activeIcon ?? bookmarkOutline}
      label={look ? `Remove ${card.name} from ${look.label}` : `Save ${card.name} to Watchlist`}
      tone={look ? 'accentMark' : 'muted'}
      fill="none"
      onPress={() => (entry ? remove(card) : setStatus(card, 'watchlist'))}
    />
  );
}
