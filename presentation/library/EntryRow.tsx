import starOutline from 'ionicons/dist/svg/star-outline.svg';
import star from 'ionicons/dist/svg/star.svg';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { formatDayAndYear } from '@/domain/policies/calendar';
import type { EntrySort } from '@/domain/policies/library/entrySorter';
import { countOf, dotted, formatRuntime, titleSummary } from '@/domain/policies/wording';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { TitleRow } from '../titles/TitleRow';
import type { EntrySheetRequest } from './EntrySheets';
import { OptionsButton } from './OptionsButton';
import { SwipeToRemove } from './SwipeToRemove';
import { useEntryActions } from './useEntryActions';
import { NO_DETAILS, useSavedCard } from './useSavedCard';
import { WatchingRow } from './WatchingRow';

/** The target reaches into the gutter, so that its dots line up with the edge of the column. */
const styles = StyleSheet.create({ options: { marginRight: -SPACE.lg } });

/** A row shows the value that it is sorted by. */
function formatFacts(
  { status, watchedOn }: LibraryEntry,
  card: TitleCard,
  sort: EntrySort,
): string {
  if (sort === 'rating' && card.rating) return dotted(card.year, `Rated ${card.rating.toFixed(1)}`);
  if (sort === 'runtime' && card.runtimeMin) {
    const each = card.type === 'series' ? ' an episode' : '';
    return dotted(card.year, formatRuntime(card.runtimeMin) + each);
  }
  if (status === 'watched' && watchedOn) {
    return dotted(card.year, `Seen ${formatDayAndYear(watchedOn)}`);
  }
  return titleSummary(card);
}

interface RatingProps {
  titleName: string;
  stars: number | undefined;
  onPress: () => void;
}

function RatingChip({ titleName, stars, onPress }: RatingProps): ReactNode {
  return (
    <Chip
      label={stars ? String(stars) : 'Rate'}
      aria-label={`Rate ${titleName}${stars ? `, now ${countOf(stars, 'star')}` : ''}`}
      leading={
        <Icon glyph={stars ? star : starOutline} size={15} tone={stars ? 'accentMark' : 'muted'} />
      }
      onPress={onPress}
    />
  );
}

interface Props {
  entry: LibraryEntry;
  sort: EntrySort;
  openSheet: (request: EntrySheetRequest) => void;
}

export function EntryRow({ entry, sort, openSheet }: Props): ReactNode {
  const { imdbId, status, userRating } = entry;
  const { card, known, open } = useSavedCard(imdbId);
  const { move, remove } = useEntryActions();

  // A closing sheet returns focus to its opener. If this cell was recycled meanwhile, that would
  // scroll the list to an unrelated row, so the cell's content is remounted under a new key.
  const [mount, setMount] = useState<{ key: number; openerId?: string }>({ key: 0 });
  if (mount.openerId && mount.openerId !== imdbId) setMount({ key: mount.key + 1 });

  function showSheet(sheet: EntrySheetRequest['sheet']): void {
    setMount({ ...mount, openerId: imdbId });
    openSheet({ imdbId, sheet });
  }

  function markWatched(): void {
    move(card, 'watched');
    if (!userRating) showSheet('rate');
  }

  const options = (
    <OptionsButton
      titleName={card.name}
      onPress={() => showSheet('options')}
      style={styles.options}
    />
  );
  return (
    <SwipeToRemove key={mount.key} onRemove={() => remove(card)}>
      {known && status === 'watching' ? (
        <WatchingRow entry={entry} card={card} onFinish={markWatched}>
          {options}
        </WatchingRow>
      ) : (
        <TitleRow
          card={card}
          facts={known ? formatFacts(entry, card, sort) : NO_DETAILS}
          onPress={open}
        >
          <Row>
            {known && (status === 'watched' || userRating !== undefined) && (
              <RatingChip
                titleName={card.name}
                stars={userRating}
                onPress={() => showSheet('rate')}
              />
            )}
            {options}
          </Row>
        </TitleRow>
      )}
    </SwipeToRemove>
  );
}
