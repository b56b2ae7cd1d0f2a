import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { RecyclingList } from '../components/RecyclingList';
import { useScrollPadding } from '../components/Screen';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { BREAKPOINT, SPACE } from '../constants/metrics';
import { useColumn, useLayout } from '../hooks/useLayout';
import { GridBarsContext, PinningScroller, type GridBars } from './PinningScroller';
import { PosterCard } from './PosterCard';

export const GRID_WIDTH = BREAKPOINT.widest;
const WIDE_CELL = 142;

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingBottom: SPACE.lg } });

function useGrid(): { columns: number; gap: number; cardWidth: number } {
  const { isNarrow, hasLargeText } = useLayout();
  const { width } = useColumn(GRID_WIDTH);
  const gap = isNarrow ? 11 : SPACE.lg;
  const maxColumns = isNarrow ? 3 : Math.min(8, Math.round((width + gap) / WIDE_CELL));
  const columns = hasLargeText ? maxColumns - 1 : maxColumns;
  return { columns, gap, cardWidth: (width + gap) / columns - gap };
}

export function PosterGridSkeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { columns, gap, cardWidth } = useGrid();
  const bones = Array.from({ length: columns }, (_, column) => (
    <Column key={column} gap="sm">
      <Bone width={cardWidth} height={cardWidth * 1.5} radius={10} />
      <Bone width={cardWidth * 0.7} height={10} />
      <Bone width={cardWidth * 0.5} height={10} />
    </Column>
  ));
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {bones}
        </View>
      ))}
    </Skeleton>
  );
}

interface RowProps {
  cards: readonly TitleCard[];
  /** By IMDb id. */
  ranks?: ReadonlyMap<string, number>;
}

/** As many of the cards as fit across the screen. */
export function PosterRow({ cards, ranks }: RowProps): ReactNode {
  const { columns, gap, cardWidth } = useGrid();
  return (
    <View style={[styles.row, { gap }]}>
      {cards.slice(0, columns).map((card, column) => (
        // Keyed by column, so that a recycled row updates its cards and mounts none.
        <PosterCard key={column} card={card} width={cardWidth} rank={ranks?.get(card.imdbId)} />
      ))}
    </View>
  );
}

type GridRow = TitleCard[] | 'divider';

interface Props
  extends RowProps, GridBars, Pick<FlashListProps<GridRow>, 'onEndReached' | 'onScroll'> {
  header?: ReactNode;
  footer?: ReactNode;
  /** A full-width row after the first `after` cards. */
  divider?: { after: number; content: ReactNode };
  /** The grid goes back to its top when this changes. */
  subject?: string;
}

function buildRows(cards: readonly TitleCard[], columns: number, dividerIndex?: number): GridRow[] {
  if (dividerIndex === undefined) return chunk(cards, columns);
  const before = chunk(cards.slice(0, dividerIndex), columns);
  const after = chunk(cards.slice(dividerIndex), columns);
  return [...before, 'divider', ...after];
}

export function PosterGrid({
  cards,
  ranks,
  top,
  pinned,
  header,
  footer,
  divider,
  subject,
  ...events
}: Props): ReactNode {
  const { columns } = useGrid();
  const list = useRef<FlashListRef<GridRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  function renderRow({ item }: { item: GridRow }): ReactElement {
    return item === 'divider' ? <>{divider?.content}</> : <PosterRow cards={item} ranks={ranks} />;
  }

  return (
    <GridBarsContext value={{ top, pinned }}>
      <RecyclingList
        ref={list}
        testID="poster-grid"
        data={buildRows(cards, columns, divider?.after)}
        getItemType={(row) => (row === 'divider' ? row : 'cards')}
        renderItem={renderRow}
        renderScrollComponent={PinningScroller}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={<>{footer}</>}
        contentContainerStyle={useScrollPadding(GRID_WIDTH)}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={2}
        {...events}
      />
    </GridBarsContext>
  );
}
