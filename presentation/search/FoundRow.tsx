import type { ReactNode } from 'react';
import type { FoundCard } from '@/domain/calls/searchCalls';
import { toCard } from '@/domain/entities/title';
import { typedPieces } from '@/domain/policies/typedRuns';
import { Text } from '../components/Text';
import { SaveButton } from '../titles/SaveButton';
import { TitleRow } from '../titles/TitleRow';
import { useOpenTitle } from '../titles/useOpenTitle';

interface Props {
  found: FoundCard;
  query: string;
  /** Called when the title is opened or saved. */
  onUse: () => void;
}

function shownName({ name, originalName = '' }: FoundCard, query: string): string {
  const isSpelledOut = (text: string): boolean =>
    typedPieces(text, query).some((piece) => piece.typed);
  return !isSpelledOut(name) && isSpelledOut(originalName) ? `${name} (${originalName})` : name;
}

export function FoundRow({ found, query, onUse }: Props): ReactNode {
  const openTitle = useOpenTitle();
  const card = toCard(found, found.country, found.offers);

  function open(): void {
    onUse();
    openTitle(card);
  }

  return (
    <TitleRow
      card={card}
      onPress={open}
      name={typedPieces(shownName(found, query), query).map(({ text, typed }, index) => (
        <Text key={index} variant="button" tone={typed ? 'accentText' : 'text'}>
          {text}
        </Text>
      ))}
    >
      <SaveButton card={card} onSave={onUse} />
    </TitleRow>
  );
}
