import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { SaveButton } from '../../titles/SaveButton';
import { TitleRow, TitleRowsSkeleton } from '../../titles/TitleRow';
import type { AwaitedCard } from '../useCardLookup';

export function UnknownTitle(): ReactNode {
  return (
    <Text variant="caption" tone="faint" style={{ paddingVertical: SPACE.lg }}>
      A title that isn’t in the catalogue
    </Text>
  );
}

export function AwaitedTitleRow({ card, facts }: { card: AwaitedCard; facts?: string }): ReactNode {
  if (card === undefined) return <TitleRowsSkeleton rows={1} />;
  if (card === null) return <UnknownTitle />;
  return (
    <TitleRow card={card} facts={facts}>
      <SaveButton card={card} />
    </TitleRow>
  );
}
