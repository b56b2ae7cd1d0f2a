import close from 'ionicons/dist/svg/close.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { FilterControls } from '../filters/FilterControls';
import { WatchlistNews } from '../watch/WatchlistNews';
import { MyRatingChip } from './MyRatingChip';
import { ShelfSearch } from './ShelfSearch';
import { SortButton } from './SortButton';
import type { ShelfModel } from './useShelf';

const COUNTED_AS: Record<WatchStatus, string> = {
  watching: 'in progress',
  watchlist: 'to watch',
  watched: 'watched',
};

const styles = StyleSheet.create({ controls: { paddingTop: SPACE.md } });

function countLine({ status, shown, total, narrowed }: ShelfModel): string {
  const counts = narrowed ? [shown.length, total] : [total];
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

export function ShelfHeader({ shelf }: { shelf: ShelfModel }): ReactNode {
  const { status, narrowed, sort, change } = shelf;
  const { q, myRating, director, watchedYear, order } = shelf.params;
  return (
    <View>
      <Column gap="xs" style={styles.controls}>
        <ShelfSearch q={q} change={change} />
        <FilterControls
          filter={shelf.filter}
          onChange={shelf.setFilter}
          among={{ cards: shelf.candidates }}
          omit={['hideWatched']}
          leading={
            <>
              {director && (
                <RemovableChip label={director} onRemove={() => change({ director: undefined })} />
              )}
              {watchedYear && (
                <RemovableChip
                  label={`Watched in ${watchedYear}`}
                  onRemove={() => change({ watchedYear: undefined })}
                />
              )}
            </>
          }
          trailing={
            <MyRatingChip value={myRating} onChange={(next) => change({ myRating: next })} />
          }
        />
      </Column>
      {status === 'watchlist' && !narrowed && <WatchlistNews />}
      <Row spread wrap>
        <Text variant="caption" tone="muted" aria-live="polite">
          {countLine(shelf)}
        </Text>
        <SortButton status={status} sort={sort} reversed={order === 'reversed'} change={change} />
      </Row>
    </View>
  );
}
