import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { ScrollBody, useScrollPadding } from '../components/Screen';
import { EmptyShelf } from './EmptyShelf';
import { EntrySheets, type EntrySheetRequest } from './EntrySheets';
import { NoMatches } from './NoMatches';
import { OnceSynced } from './OnceSynced';
import { ShelfHeader } from './ShelfHeader';
import { ShelfRow } from './ShelfRow';
import { STATUS_LOOKS } from './statusLooks';
import { useShelf, type ShelfModel } from './useShelf';

function MatchesElsewhere({ shelf }: { shelf: ShelfModel }): ReactNode {
  return shelf.matchesByShelf
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => (
      <Button
        key={status}
        small
        label={`${countOf(count, 'match', 'matches')} in ${STATUS_LOOKS[status].label}`}
        onPress={() => shelf.change({ tab: status })}
      />
    ));
}

/** The titles of one status. */
export function Shelf({ status }: { status: WatchStatus }): ReactNode {
  const shelf = useShelf(status);
  const padding = useScrollPadding();
  const [request, setRequest] = useState<EntrySheetRequest>();
  const { total, shown, sort, showAll } = shelf;
  return (
    <>
      {total > 0 ? (
        <FlashList
          data={shown}
          keyExtractor={(entry) => entry.imdbId}
          renderItem={({ item }) => <ShelfRow entry={item} sort={sort} openSheet={setRequest} />}
          ItemSeparatorComponent={Divider}
          // Holding a row in place would carry the view away when the order changes.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
          ListHeaderComponent={<ShelfHeader shelf={shelf} />}
          ListEmptyComponent={
            <NoMatches onClear={showAll}>
              <MatchesElsewhere shelf={shelf} />
            </NoMatches>
          }
        />
      ) : (
        <ScrollBody contentContainerStyle={{ flexGrow: 1 }}>
          <OnceSynced>
            <EmptyShelf status={status} />
          </OnceSynced>
        </ScrollBody>
      )}
      {request && <EntrySheets {...request} onChange={setRequest} />}
    </>
  );
}
