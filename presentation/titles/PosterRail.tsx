import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { SideScroller } from '../components/SideScroller';
import { PosterCard } from './PosterCard';

interface Props {
  /** A rail draws them all, so hand it a dozen or so. */
  cards: readonly TitleCard[];
  cardWidth?: number;
}

export function PosterRail({ cards, cardWidth = 112 }: Props): ReactNode {
  return (
    <SideScroller gap="md">
      {cards.map((card) => (
        <PosterCard key={card.imdbId} card={card} width={cardWidth} />
      ))}
    </SideScroller>
  );
}
