import type { ReactNode } from 'react';
import { watchStatusSchema, type WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { Segmented } from '../components/Segmented';
import { STATUS_LOOKS } from './statusLooks';
import { useEntry, useEntryActions } from './useEntryActions';

/** Tapping the chosen status clears it. */
export function StatusControl({ card }: { card: TitleCard }): ReactNode {
  const current = useEntry(card.imdbId)?.status;
  const { setStatus, move, remove } = useEntryActions();

  function changeStatus(status: WatchStatus): void {
    if (status === current) remove(card);
    // Tapping Watched again would overwrite the watched date, so only an Undo can restore it.
    else if (current === 'watched') move(card, status);
    else setStatus(card, status);
  }

  return (
    <Segmented
      amber
      label="Status"
      value={current}
      segments={watchStatusSchema.options.map((value) => {
        const { label, icon, activeIcon } = STATUS_LOOKS[value];
        return { value, label, icon: value === current ? activeIcon : icon };
      })}
      onChange={changeStatus}
    />
  );
}
