import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CalendarDay } from '@/domain/entities/primitives';
import type { TitleCard } from '@/domain/entities/title';
import { formatDay } from '@/domain/policies/calendar';
import { leavesWhen } from '@/domain/policies/offers/offerWording';
import { newsAmong, type DatedCard } from '@/domain/policies/offers/watchlistNews';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { SectionHeading } from '../components/SectionHeading';
import { SideScroller } from '../components/SideScroller';
import { Column } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useColumn } from '../hooks/useLayout';
import { themedStyles } from '../theme/theme';
import { useOpenTitle } from '../titles/useOpenTitle';
import { AvailabilityLine, useAvailability } from './AvailabilityLine';
import { useWatchContext } from './WatchContextProvider';

const PAGE_SIZE = 8;
const TILE_WIDTH = 224;
const MAX_TILE_SCALE = 1.4;

const useStyles = themedStyles((colours) => ({
  news: { paddingVertical: SPACE.md },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.surface,
  },
  more: { alignSelf: 'center' },
}));

function NewsTile({ card, news }: { card: TitleCard; news: string }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  return (
    <Tappable
      role="link"
      aria-label={`${news}: ${card.name}, ${spoken}`}
      onPress={() => openTitle(card)}
      style={[styles.tile, { width: TILE_WIDTH * Math.min(fontScale, MAX_TILE_SCALE) }]}
    >
      <Cover title={card} width={44} />
      <Column fill>
        <Text variant="bodyBold" numberOfLines={1}>
          {card.name}
        </Text>
        <Text variant="caption" tone="muted">
          {news}
        </Text>
        <AvailabilityLine card={card} />
      </Column>
    </Tappable>
  );
}

interface RailProps {
  title: string;
  items: DatedCard[];
  newsOn: (day: CalendarDay) => string;
}

function NewsRail({ title, items, newsOn }: RailProps): ReactNode {
  const styles = useStyles();
  const [tileCount, setTileCount] = useState(PAGE_SIZE);
  const visibleCount = Math.ceil(useColumn().width / TILE_WIDTH);
  const renderedCount = useAfterFirstPaint() ? tileCount : visibleCount;
  if (items.length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap="sm">
      <SectionHeading title={title} aside={countOf(items.length, 'title')} />
      <SideScroller>
        {items.slice(0, renderedCount).map(({ card, day }) => (
          <NewsTile key={card.imdbId} card={card} news={newsOn(day)} />
        ))}
        {items.length > tileCount && (
          <Button
            label="Show more"
            kind="secondary"
            small
            onPress={() => setTileCount(tileCount + PAGE_SIZE)}
            style={styles.more}
          />
        )}
      </SideScroller>
    </Column>
  );
}

/** Low rails, so that the Watchlist itself still starts on the first screenful. Nothing when there is no news. */
export function WatchlistNews({ cards }: { cards: readonly TitleCard[] }): ReactNode {
  const styles = useStyles();
  const { context } = useWatchContext();
  const { arrived, leaving } = newsAmong(cards, context);
  if (arrived.length + leaving.length === 0) return null;
  return (
    <Column gap="lg" style={styles.news}>
      <NewsRail
        title="New on your services"
        items={arrived}
        newsOn={(day) => `Arrived ${formatDay(day)}`}
      />
      <NewsRail
        title="Leaving soon"
        items={leaving}
        newsOn={(day) => leavesWhen(day, context.today)}
      />
    </Column>
  );
}
