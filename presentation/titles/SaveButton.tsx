import bookmarkOutline from 'ionicons/dist/svg/bookmark-outline.svg';
import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { STATUS_LOOKS } from '../library/statusLooks';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { useOpenTitle } from './useOpenTitle';

interface Props {
  card: TitleCard;
  /** Shows the status in words beside the icon. */
  worded?: boolean;
  onSave?: () => void;
}

/** Toggles the Watchlist status. It opens a title with any other status, whose removal would lose more. */
export function SaveButton({ card, worded, onSave }: Props): ReactNode {
  const entry = useEntry(card.imdbId);
  const { setStatus, remove } = useEntryActions();
  const openTitle = useOpenTitle();
  const look = entry && STATUS_LOOKS[entry.status];
  const icon = look?.activeIcon ?? bookmarkOutline;

  function saveTitle(): void {
    setStatus(card, 'watchlist');
    onSave?.();
  }

  function getAction(): { label: string; onPress: () => void } {
    if (!look) return { label: `Save ${card.name} to Watchlist`, onPress: saveTitle };
    if (entry.status === 'watchlist') {
      return { label: `Remove ${card.name} from Watchlist`, onPress: () => remove(card) };
    }
    return { label: `${card.name} is in ${look.label}. Open it`, onPress: () => openTitle(card) };
  }

  const { label, onPress } = getAction();
  return worded ? (
    <Button
      small
      kind={look ? 'primary' : 'inverse'}
      icon={icon}
      label={(look ?? STATUS_LOOKS.watchlist).label}
      aria-label={label}
      onPress={onPress}
    />
  ) : (
    <IconButton
      icon={icon}
      label={label}
      tone={look ? 'accentMark' : 'muted'}
      fill="none"
      onPress={onPress}
    />
  );
}
