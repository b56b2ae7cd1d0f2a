import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { dotted } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Sheet } from '../components/sheet/Sheet';
import { Column } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { Stars } from './Stars';

interface Props {
  card: TitleCard;
  /** Also called once the viewer has rated. */
  onClose: () => void;
}

export function RateSheet({ card, onClose }: Props): ReactNode {
  const current = useEntry(card.imdbId)?.userRating;
  const { rate } = useEntryActions();

  function choose(stars: number | undefined): void {
    rate(card, stars);
    onClose();
  }

  return (
    <Sheet
      title="How was it?"
      subtitle={dotted(card.name, card.year)}
      leading={<Cover title={card} width={44} />}
      onClose={onClose}
    >
      <Column gap="sm" style={{ alignItems: 'center', paddingVertical: SPACE.md }}>
        <Stars large label="Your rating" stars={current} onChange={choose} />
        {current !== undefined && (
          <Button label="Clear rating" kind="quiet" small onPress={() => choose(undefined)} />
        )}
      </Column>
    </Sheet>
  );
}
