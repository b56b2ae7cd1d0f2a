import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { coverShowsWholeName } from '../covers/formats';
import { Facts, LitCover, Plot, WhyCard } from './SuggestionParts';

interface Props {
  card: TitleCard;
  why: string;
  coverWidth?: number;
  /** Either side of the cover. */
  wings?: [left: ReactNode, right: ReactNode];
  /** Takes the place of the reason. */
  note?: ReactNode;
}

const styles = StyleSheet.create({ wing: { alignItems: 'center' } });

/** One big suggestion: its cover, where it streams, what it is about, and why. */
export function Spotlight({ card, why, coverWidth = 200, wings, note }: Props): ReactNode {
  const named = !card.posterUrl && coverShowsWholeName(card);
  return (
    <Column gap="lg">
      <Row>
        <Column fill style={styles.wing}>
          {wings?.[0]}
        </Column>
        <LitCover card={card} width={coverWidth} />
        <Column fill style={styles.wing}>
          {wings?.[1]}
        </Column>
      </Row>
      <Column gap="xs">
        <Facts card={card} centred />
        <Column>
          {!named && (
            <Text variant="bodyBold" centred numberOfLines={2}>
              {card.name}
            </Text>
          )}
          <Plot card={card} lines={2} centred />
        </Column>
      </Column>
      {note ?? <WhyCard why={why} />}
    </Column>
  );
}
