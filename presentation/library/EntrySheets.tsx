import listIcon from 'ionicons/dist/svg/list.svg';
import star from 'ionicons/dist/svg/star-outline.svg';
import trash from 'ionicons/dist/svg/trash-outline.svg';
import type { ReactNode } from 'react';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { titleSummary } from '@/domain/policies/wording';
import { MenuRow } from '../components/MenuRow';
import { Sheet } from '../components/sheet/Sheet';
import { Cover } from '../covers/Cover';
import { AddToListSheet } from '../lists/AddToListSheet';
import { RateSheet } from '../ratings/RateSheet';
import { ProgressStepper } from './ProgressStepper';
import { STATUS_LOOKS } from './statusLooks';
import { useEntry, useEntryActions } from './useEntryActions';
import { STATUS_TABS } from './useLibraryParams';
import { NO_DETAILS, useSavedCard } from './useSavedCard';

export interface EntrySheetRequest {
  imdbId: string;
  sheet: 'options' | 'rate' | 'lists';
}

interface Props extends EntrySheetRequest {
  /** Gets the sheet that comes next, if one does. */
  onChange: (request?: EntrySheetRequest) => void;
}

/** The sheets that a row opens. They belong to the list, since a row can leave while one is open. */
export function EntrySheets({ imdbId, sheet, onChange }: Props): ReactNode {
  const { card, known } = useSavedCard(imdbId);
  const entry = useEntry(imdbId);
  const { move, remove } = useEntryActions();
  const close = (): void => onChange();
  const show = (next: EntrySheetRequest['sheet']): void => onChange({ imdbId, sheet: next });

  function moveTo(status: WatchStatus): void {
    move(card, status);
    if (status === 'watched' && !entry?.userRating) show('rate');
    else close();
  }

  if (sheet === 'rate') return <RateSheet card={card} onClose={close} />;
  if (sheet === 'lists') return <AddToListSheet card={card} onClose={close} />;
  return (
    <Sheet
      title={card.name}
      subtitle={known ? titleSummary(card) : NO_DETAILS}
      leading={<Cover title={card} width={44} />}
      onClose={close}
    >
      {known && (
        <>
          <ProgressStepper card={card} />
          {STATUS_TABS.filter((status) => status !== entry?.status).map((status) => (
            <MenuRow
              key={status}
              icon={STATUS_LOOKS[status].icon}
              label={`Move to ${STATUS_LOOKS[status].label}`}
              onPress={() => moveTo(status)}
            />
          ))}
          <MenuRow icon={star} label="Rate" onPress={() => show('rate')} />
          <MenuRow icon={listIcon} label="Add to list" onPress={() => show('lists')} />
        </>
      )}
      <MenuRow
        icon={trash}
        label="Remove from library"
        tone="danger"
        onPress={() => {
          close();
          remove(card);
        }}
      />
    </Sheet>
  );
}
