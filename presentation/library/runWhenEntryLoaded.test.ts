import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { runWhenEntryLoaded } from './runWhenEntryLoaded';

function requestEdit({ complete, loadedIds = [] }) {
  const sync = createStore(() => ({ complete }));
  const entries = new Map(loadedIds.map((imdbId) => [imdbId, { imdbId }]));
  const edit = vi.fn();
  runWhenEntryLoaded({ entries, sync }, 'tt0078748', edit);
  return { sync, edit };
}

it('edits at once after the first sync', () => {
  expect(requestEdit({ complete: true }).edit).toHaveBeenCalledOnce();
});

it('edits at once during the first sync if the entry has loaded', () => {
  expect(requestEdit({ complete: false, loadedIds: ['tt0078748'] }).edit).toHaveBeenCalledOnce();
});

it('defers the edit of an absent entry until the first sync completes, and runs it once', () => {
  const { sync, edit } = requestEdit({ complete: false });
  sync.setState({ complete: false });
  expect(edit).not.toHaveBeenCalled();

  sync.setState({ complete: true });
  sync.setState({ complete: true });
  expect(edit).toHaveBeenCalledOnce();
});
