import type { ViewerStore } from '@/domain/repositories/ViewerStore';
import { showToast } from '../components/toast/toast';

/**
 * Before a device's first sync completes, an absent entry may exist on the server, and creating it
 * would overwrite its rating, dates and note. In that case `edit` is deferred until the sync ends.
 */
export function runWhenEntryLoaded(
  { entries, sync }: Pick<ViewerStore, 'entries' | 'sync'>,
  imdbId: string,
  edit: () => void,
): void {
  if (sync.getState().complete || entries.get(imdbId)) return edit();
  showToast('This will be saved as soon as your library has loaded.');
  const unsubscribe = sync.subscribe(() => {
    if (!sync.getState().complete) return;
    unsubscribe();
    edit();
  });
}
