import bookmarkOutline from 'ionicons/dist/svg/bookmark-outline.svg';
import bookmark from 'ionicons/dist/svg/bookmark.svg';
import eyeOutline from 'ionicons/dist/svg/eye-outline.svg';
import eye from 'ionicons/dist/svg/eye.svg';
import playOutline from 'ionicons/dist/svg/play-circle-outline.svg';
import play from 'ionicons/dist/svg/play-circle.svg';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import type { Glyph } from '../components/Icon';

export const STATUS_LOOKS: Record<WatchStatus, { label: string; icon: Glyph; activeIcon: Glyph }> =
  {
    watchlist: { label: 'Watchlist', icon: bookmarkOutline, activeIcon: bookmark },
    watching: { label: 'Watching', icon: playOutline, activeIcon: play },
    watched: { label: 'Watched', icon: eyeOutline, activeIcon: eye },
  };
