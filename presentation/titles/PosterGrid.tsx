import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { useScrollPadding } from '../components/Screen';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { BREAKPOINT, SPACE } from '../constants/metrics';
import { useColumn, useLayout } from '../hooks/useLayout';
import { PosterCard } from './PosterCard';

export const GRID_WIDTH = BREAKPOINT.widest;
const WIDE_CELL = 142;

function useGrid(): { columns: number; gap: number; cardWidth: number } {
  const { isNarrow } = useLayout();
  const { width } = useColumn(GRID_WIDTH);
  const gap = isNarrow ? 11 : SPACE.lg;
  const columns = isNarrow ? 3 : Math.min(8, Math.round((width + gap) / WIDE_CELL));
  return { columns, gap, cardWidth: Math.floor((width + gap) / columns - gap) };
}

export function PosterGridSkeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { columns, gap, cardWidth } = useGrid();
  return (
    <Skeleton
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginHorizontal: -gap / 2,
        rowGap: SPACE.lg,
      }}
    >
      {Array.from({ length: columns * rows }, (_, index) => (
        <Column key={index} gap="sm" style={{ width: `${100 / columns}%`, paddingLeft: gap / 2 }}>
          <Bone width={cardWidth} height={cardWidth * 1.5} radius={10} />
          <Bone width={cardWidth * 0.7} height={10} />
          <Bone width={cardWidth * 0.5} height={10} />
        </Column>
      ))}
    </Skeleton>
  );
}

interface Props extends Pick<FlashListProps<TitleCard>, 'onEndReached' | 'onScroll'> {
  cards: readonly TitleCard[];
  header?: ReactNode;
  footer?: ReactNode;
  rankAt?: (index: number) => number | undefined;
}

export function PosterGrid({ cards, header, footer, rankAt, ...list }: Props): ReactNode {
  const { columns, gap, cardWidth } = useGrid();
  const { paddingHorizontal, paddingBottom } = useScrollPadding(GRID_WIDTH);
  const halfGap = { paddingHorizontal: gap / 2 };
  const cell = { paddingLeft: gap / 2, paddingBottom: SPACE.lg };
  return (
    <FlashList
      data={cards}
      numColumns={columns}
      keyExtractor={(card) => card.imdbId}
      renderItem={({ item, index }) => (
        <View style={cell}>
          <PosterCard card={item} width={cardWidth} rank={rankAt?.(index)} />
        </View>
      )}
      ListHeaderComponent={<View style={halfGap}>{header}</View>}
      ListFooterComponent={<View style={halfGap}>{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: paddingHorizontal - gap / 2, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      {...list}
    />
  );
}
