import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { COLOURS } from '../constants/colours';
import { RADIUS, SPACE } from '../constants/metrics';
import { Backdrop } from '../covers/Backdrop';
import { useColumn, useLayout } from '../hooks/useLayout';
import { SchemeContext } from '../theme/theme';
import { GRID_WIDTH } from '../titles/PosterGrid';
import { RatingFacts } from '../titles/RatingFacts';
import { useOpenTitle } from '../titles/useOpenTitle';
import { AvailabilityLine } from '../watch/AvailabilityLine';

const styles = StyleSheet.create({
  board: { borderRadius: RADIUS.card, overflow: 'hidden', marginBottom: SPACE.md },
  words: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '55%',
    padding: SPACE.lg,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
  },
  pill: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: COLOURS.dark.bg,
  },
});

export function Billboard({ card, caption }: { card: TitleCard; caption: string }): ReactNode {
  const openTitle = useOpenTitle();
  const { isNarrow } = useLayout();
  const { width } = useColumn(GRID_WIDTH);
  return (
    <SchemeContext value="dark">
      <Tappable role="link" onPress={() => openTitle(card)} style={styles.board}>
        <Backdrop title={card} width={width} height={isNarrow ? 160 : 250} />
        <View style={styles.words}>
          <Row gap="xs">
            <Text variant="display">1</Text>
            <Text variant="overline">{caption}</Text>
          </Row>
          <Column>
            <Text variant={isNarrow ? 'heading' : 'figure'} numberOfLines={2}>
              {card.name}
            </Text>
            <RatingFacts
              rating={card.rating}
              facts={[card.year, titleLength(card)]}
              variant="captionBold"
              tone="text"
            />
          </Column>
          <View style={styles.pill}>
            <AvailabilityLine card={card} small />
          </View>
        </View>
      </Tappable>
    </SchemeContext>
  );
}
