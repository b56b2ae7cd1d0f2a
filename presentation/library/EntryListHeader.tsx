import close from 'ionicons/dist/svg/close.svg';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { FilterControls } from '../filters/FilterControls';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { WatchlistNews } from '../watch/WatchlistNews';
import { MyRatingChip } from './MyRatingChip';
import { EntrySearch } from './EntrySearch';
import { SortButton } from './SortButton';
import type { EntryListModel } from './useEntryList';

const COUNTED_AS: Record<WatchStatus, string> = {
  watching: 'in progress',
  watchlist: 'to watch',
  watched: 'watched',
};

const styles = StyleSheet.create({ controls: { paddingTop: SPACE.md } });

function formatCount({ status, matches, totalCount, isFiltered }: EntryListModel): string {
  const counts = isFiltered ? [matches.length, totalCount] : [totalCount];
  return `${counts.map((count) => count.toLocaleString('en')).join(' of ')} ${COUNTED_AS[status]}`;
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  return (
    <Chip
      label={label}
      aria-label={`Remove filter: ${label}`}
      look="selected"
      trailingIcon={close}
      onPress={onRemove}
    />
  );
}

/** Deferred, so that an edited row paints before the news and the filter count are recomputed. */
function useDeferredCards(entries: readonly LibraryEntry[]): TitleCard[] {
  const cards = useWatchableInFocus(useViewer().catalogue.cards);
  const deferredEntries = useDeferredValue(entries);
  return deferredEntries
    .map(({ imdbId }) => cards.get(imdbId))
    .filter((card) => card !== undefined);
}

export function EntryListHeader({ model }: { model: EntryListModel }): ReactNode {
  const { status, isFiltered, sort, changeParams } = model;
  const { q, myRating, director, watchedYear, order } = model.params;
  const cards = useDeferredCards(model.candidates);
  return (
    <View>
      <Column gap="xs" style={styles.controls}>
        <EntrySearch q={q} change={changeParams} />
        <FilterControls
          filter={model.filter}
          onChange={model.setFilter}
          among={{ cards }}
          omit={['hideWatched']}
          leading={
            <>
              {director && (
                <RemovableChip
                  label={director}
                  onRemove={() => changeParams({ director: undefined })}
                />
              )}
              {watchedYear && (
                <RemovableChip
                  label={`Watched in ${watchedYear}`}
                  onRemove={() => changeParams({ watchedYear: undefined })}
                />
              )}
            </>
          }
          trailing={
            <MyRatingChip value={myRating} onChange={(next) => changeParams({ myRating: next })} />
          }
        />
      </Column>
      {status === 'watchlist' && !isFiltered && <WatchlistNews cards={cards} />}
      <Row spread wrap>
        <Text variant="caption" tone="muted" aria-live="polite">
          {formatCount(model)}
        </Text>
        <SortButton
          status={status}
          sort={sort}
          reversed={order === 'reversed'}
          change={changeParams}
        />
      </Row>
    </View>
  );
}
