import { useState, type ReactNode } from 'react';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { Divider } from '../components/Divider';
import { RecyclingList } from '../components/RecyclingList';
import { ScrollBody, useScrollPadding } from '../components/Screen';
import { EmptyEntryList } from './EmptyEntryList';
import { EntryListHeader } from './EntryListHeader';
import { EntryRow } from './EntryRow';
import { EntrySheets, type EntrySheetRequest } from './EntrySheets';
import { NoEntryMatches } from './NoEntryMatches';
import { OnceSynced } from './OnceSynced';
import { useEntryList } from './useEntryList';

/** The library entries of one status. */
export function EntryList({ status }: { status: WatchStatus }): ReactNode {
  const model = useEntryList(status);
  const padding = useScrollPadding();
  const [request, setRequest] = useState<EntrySheetRequest>();
  const { totalCount, matches, sort } = model;
  return (
    <>
      {totalCount > 0 ? (
        <RecyclingList
          data={matches}
          keyExtractor={(entry) => entry.imdbId}
          renderItem={({ item }) => <EntryRow entry={item} sort={sort} openSheet={setRequest} />}
          ItemSeparatorComponent={Divider}
          // Anchoring the scroll position to a row would follow that row when the sort changes.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          ListHeaderComponent={<EntryListHeader model={model} />}
          ListEmptyComponent={<NoEntryMatches model={model} />}
        />
      ) : (
        <ScrollBody contentContainerStyle={{ flexGrow: 1 }}>
          <OnceSynced>
            <EmptyEntryList status={status} />
          </OnceSynced>
        </ScrollBody>
      )}
      {request && <EntrySheets {...request} onChange={setRequest} />}
    </>
  );
}
