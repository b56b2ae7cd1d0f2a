import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Card } from '../components/Card';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { OwnDiary } from './OwnDiary';
import { Stars } from './Stars';

/** Stars and links stand in targets larger than they look, whose slack is taken back here. */
const styles = StyleSheet.create({
  block: { marginVertical: -SPACE.sm },
  card: { paddingVertical: SPACE.sm, paddingHorizontal: 14 },
  // Wide enough for either wording, so that a tap never rewraps the stars.
  label: { minWidth: 84, paddingVertical: SPACE.xs },
  stars: { marginRight: -SPACE.sm },
});

/** The viewer's stars, watched day and note. */
export function OwnRating({ card, framed }: { card: TitleCard; framed?: boolean }): ReactNode {
  const entry = useEntry(card.imdbId);
  const { rate } = useEntryActions();
  const asking = entry?.status === 'watched' && !entry.userRating;
  const Frame = framed ? Card : View;
  return (
    <Frame style={framed ? styles.card : styles.block}>
      <Row spread wrap style={styles.stars}>
        <Text variant="bodyBold" style={styles.label}>
          {asking ? 'How was it?' : 'Your rating'}
        </Text>
        <Stars
          label="Your rating"
          stars={entry?.userRating}
          onChange={(stars) => rate(card, stars)}
        />
      </Row>
      <OwnDiary card={card} />
    </Frame>
  );
}
