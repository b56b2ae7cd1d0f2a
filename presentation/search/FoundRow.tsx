import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { FoundCard } from '@/domain/calls/searchCalls';
import { toCard } from '@/domain/entities/title';
import { splitNameByQuery } from '@/domain/policies/queryMatch';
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

function hasMatch(name: string, query: string): boolean {
  return splitNameByQuery(name, query).some((segment) => segment.isMatch);
}

/** Appends the original name when only that explains the result. */
function getDisplayName({ name, originalName = '' }: FoundCard, query: string): string {
  return !hasMatch(name, query) && hasMatch(originalName, query)
    ? `${name} (${originalName})`
    : name;
}

export function FoundRow({ found, query, onUse }: Props): ReactNode {
  const openTitle = useOpenTitle();
  const card = toCard(found, found.country, found.offers);
  const segments = splitNameByQuery(getDisplayName(found, query), query);

  function handlePress(): void {
    Keyboard.dismiss();
    onUse();
    openTitle(card);
  }

  return (
    <TitleRow
      card={card}
      onPress={handlePress}
      name={segments.map(({ text, isMatch }, index) => (
        <Text key={index} variant="button" tone={isMatch ? 'accentText' : 'text'}>
          {text}
        </Text>
      ))}
    >
      <SaveButton card={card} onSave={onUse} />
    </TitleRow>
  );
}
