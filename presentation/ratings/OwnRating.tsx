import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { Stars } from './Stars';

export function OwnRating({ card }: { card: TitleCard }): ReactNode {
  const entry = useEntry(card.imdbId);
  const { rate } = useEntryActions();
  return (
    <Row spread wrap>
      <Text variant="bodyBold">Your rating</Text>
      <Stars
        label="Your rating"
        stars={entry?.userRating}
        onChange={(stars) => rate(card, stars)}
      />
    </Row>
  );
}
