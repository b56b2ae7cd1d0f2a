import type { ReactNode } from 'react';
import { Bone } from '../components/Skeleton';
import { Cover } from '../covers/Cover';
import type { AwaitedCard } from './useCardLookup';

export function AwaitedCover({ card, width }: { card: AwaitedCard; width: number }): ReactNode {
  return card ? <Cover title={card} width={width} /> : <Bone width={width} height={width * 1.5} />;
}
