import bookmarkOutline from 'ionicons/dist/svg/bookmark-outline.svg';
import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { STATUS_LOOKS } from '../library/statusLooks';
import { useEntry, useEntryActions } from '../library/useEntryActions';

interface Props {
  card: TitleCard;
  /** Shows the status in words beside the icon. */
  worded?: boolean;
  onSave?: () => void;
}

/** Saves to the Watchlist in one tap. On a saved title it shows the status, and removes with Undo. */
export function SaveButton({ card, worded, onSave }: Props): ReactNode {
  const entry = useEntry(card.imdbId);
  const { setStatus, remove } = useEntryActions();
  const look = entry && STATUS_LOOKS[entry.status];
  const icon = look?.activeIcon ?? bookmarkOutline;
  const action = look ? `Remove ${card.name} from ${look.label}` : `Save ${card.name} to Watchlist`;

  function toggle(): void {
    if (entry) return remove(card);
    setStatus(card, 'watchlist');
    onSave?.();
  }

  return worded ? (
    <Button
      small
      kind={look ? 'primary' : 'inverse'}
      icon={icon}
      label={(look ?? STATUS_LOOKS.watchlist).label}
      aria-label={action}
      onPress={toggle}
    />
  ) : (
    <IconButton
      icon={icon}
      label={action}
      tone={look ? 'accentMark' : 'muted'}
      fill="none"
      onPress={toggle}
    />
  );
}
