import { use, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleCard } from '@/domain/entities/title';
import { verdictFor } from '@/domain/policies/whereToWatch';
import { SectionHeading } from '../components/SectionHeading';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { HasScrolledContext } from '../title/HasScrolledContext';
import { PosterRail } from '../titles/PosterRail';
import { useWatchContext } from '../watch/WatchContextProvider';

const CARD_WIDTH = 140;

const styles = StyleSheet.create({
  bones: { flexDirection: 'row', gap: SPACE.md, overflow: 'hidden' },
});

function RailSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.bones}>
      {[1, 2, 3, 4, 5].map((place) => (
        <Column key={place} gap="sm">
          <Bone width={CARD_WIDTH} height={CARD_WIDTH * 1.5} radius={10} />
          <Bone width={CARD_WIDTH / 2} height={29} />
        </Column>
      ))}
    </Skeleton>
  );
}

/** An extra, so it steps aside when there is nothing to show or no connection. */
export function MoreLikeThis({ card }: { card: TitleCard }): ReactNode {
  const { context } = useWatchContext();
  const window = useWindowDimensions();
  const [isAboveFold, setIsAboveFold] = useState(false);
  // The call costs two reads and can start the catalogue function, so it waits until it may be seen.
  const enabled = use(HasScrolledContext) || isAboveFold;
  const query = useCall(pickCalls.similar, { imdbId: card.imdbId, context }, { enabled });
  const cards = query.data;
  if (cards ? cards.length === 0 : hasFailed(query)) return null;

  const anyIncluded = cards?.some((similar) => verdictFor(similar, context).kind === 'included');
  return (
    <Column
      gap="md"
      role="region"
      aria-label="More like this"
      onLayout={({ nativeEvent }) => setIsAboveFold(nativeEvent.layout.y < window.height)}
    >
      <SectionHeading
        title="More like this"
        aside={anyIncluded ? 'Your services first' : undefined}
      />
      {cards ? <PosterRail cards={cards} cardWidth={CARD_WIDTH} /> : <RailSkeleton />}
    </Column>
  );
}
