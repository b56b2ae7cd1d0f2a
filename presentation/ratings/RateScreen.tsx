import { router } from 'expo-router';
import undoArrow from 'ionicons/dist/svg/arrow-undo-outline.svg';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { RATINGS_FOR_A_TASTE } from '@/domain/policies/ratingDeck';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Notice, OfflineNotice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, WIDTH } from '../constants/metrics';
import { EmptySeat } from '../drawings/EmptySeat';
import { TypeSegments } from '../filters/TypeSegments';
import { themedStyles } from '../theme/theme';
import { DealtCard, DealtCardSkeleton } from './DealtCard';
import { useRatingDeck, type RatingDeck } from './useRatingDeck';

const useStyles = themedStyles((colours) => ({
  step: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colours.raised },
  done: { backgroundColor: colours.accentMark },
}));

const openTaste = (): void => router.dismissTo('/library/taste');

function Steps({ rated }: { rated: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: RATINGS_FOR_A_TASTE }, (_, index) => (
        <View key={index} style={[styles.step, index < rated && styles.done]} />
      ))}
    </Row>
  );
}

function NoCard({ idle, retry }: RatingDeck): ReactNode {
  if (idle === 'loading') return <DealtCardSkeleton />;
  if (idle === 'failed') {
    return (
      <OfflineNotice
        headline="You’re offline"
        detail="More titles need a connection. Your ratings are saved."
        onRetry={retry}
      />
    );
  }
  return (
    <Notice drawing={<EmptySeat />} headline="That’s every title">
      <Button label="See your taste" onPress={openTaste} />
    </Notice>
  );
}

export function RateScreen(): ReactNode {
  const [filter, setFilter] = useState<TitleFilter>({});
  const deck = useRatingDeck(filter);
  const { card, rated, undo } = deck;
  return (
    <Screen title="Rate what you’ve seen">
      <BackHeader closes title="Rate what you’ve seen" maxWidth={WIDTH.form}>
        <IconButton icon={undoArrow} label="Undo" disabled={!undo} onPress={undo} />
      </BackHeader>
      <ScrollBody maxWidth={WIDTH.form} contentContainerStyle={{ flexGrow: 1 }}>
        <Column gap="sm">
          <Steps rated={rated} />
          <Row spread wrap>
            <TypeSegments filter={filter} onChange={setFilter} />
            {rated < RATINGS_FOR_A_TASTE ? (
              <Text role="status" variant="caption" tone="muted">
                {`${rated} of ${RATINGS_FOR_A_TASTE} rated`}
              </Text>
            ) : (
              <Button small label="See your taste" onPress={openTaste} />
            )}
          </Row>
        </Column>
        {card ? (
          <DealtCard card={card} last={deck.last} onAnswer={deck.answer} />
        ) : (
          <NoCard {...deck} />
        )}
      </ScrollBody>
    </Screen>
  );
}
