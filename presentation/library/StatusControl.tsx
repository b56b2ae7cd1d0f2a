import type { ReactNode } from 'react';
import { watchStatusSchema } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { Segmented } from '../components/Segmented';
import { STATUS_LOOKS } from './statusLooks';
import { useEntry, useEntryActions } from './useEntryActions';

/** Tapping the chosen status clears it. */
export function StatusControl({ card }: { card: TitleCard }): ReactNode {
  const current = useEntry(card.imdbId)?.status;
  const { setStatus, remove } = useEntryActions();
  return (
    <Segmented
      amber
      label="Status"
      value={current}
      segments={watchStatusSchema.options.map((value) => {
        const { label, icon, activeIcon } = STATUS_LOOKS[value];
        return { value, label, icon: value === current ? activeIcon : icon };
      })}
      onChange={(status) => (status === current ? remove(card) : setStatus(card, status))}
    />
  );
}
