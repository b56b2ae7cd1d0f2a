import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { OwnDiary } from './OwnDiary';
import { Stars } from './Stars';

/** Stars and links stand in targets larger than they look, whose slack is taken back here. */
const styles = StyleSheet.create({
  block: { marginVertical: -SPACE.sm },
  stars: { marginRight: -SPACE.sm },
});

/** The viewer's stars, watched day and note. */
export function OwnRating({ card }: { card: TitleCard }): ReactNode {
  const entry = useEntry(card.imdbId);
  const { rate } = useEntryActions();
  const asking = entry?.status === 'watched' && !entry.userRating;
  return (
    <View style={styles.block}>
      <Row spread wrap style={styles.stars}>
        <Text variant="bodyBold">{asking ? 'How was it?' : 'Your rating'}</Text>
        <Stars
          label="Your rating"
          stars={entry?.userRating}
          onChange={(stars) => rate(card, stars)}
        />
      </Row>
      <OwnDiary card={card} />
    </View>
  );
}
