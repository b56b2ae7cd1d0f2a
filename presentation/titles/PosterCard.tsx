import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { LARGE_FONT_SCALE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { coverShowsWholeName } from '../covers/formats';
import { AvailabilityLine, useAvailability } from '../watch/AvailabilityLine';
import { RatingFacts } from './RatingFacts';
import { useOpenTitle } from './useOpenTitle';

interface Props {
  card: TitleCard;
  width: number;
  rank?: number;
}

const styles = StyleSheet.create({
  card: { gap: 6, borderRadius: 10 },
  beneath: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lines: { flex: 1, gap: 1 },
});

const NARROWEST_LETTERED_COVER = 80;
/** On a narrower card, the year would be truncated beside a rank. */
const MIN_WIDTH_FOR_RANK_AND_YEAR = 104;

export function needsCaption(card: TitleCard, width: number): boolean {
  return (
    width < NARROWEST_LETTERED_COVER ||
    // Cover lettering ignores the font scale.
    PixelRatio.getFontScale() > LARGE_FONT_SCALE ||
    !coverShowsWholeName(card)
  );
}

export function PosterCard({ card, width, rank }: Props): ReactNode {
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  const showsYear = rank === undefined || width >= MIN_WIDTH_FOR_RANK_AND_YEAR;
  return (
    <Tappable
      role="link"
      aria-label={[card.name, card.year, spoken].filter(Boolean).join(', ')}
      testID="poster"
      onPress={() => openTitle(card)}
      style={[styles.card, { width }]}
    >
      <Cover title={card} width={width} />
      {needsCaption(card, width) && (
        <Text variant="smallBold" numberOfLines={2}>
          {card.name}
        </Text>
      )}
      <View style={styles.beneath}>
        {rank !== undefined && (
          <Text variant="title" tone="faint" allowFontScaling={false}>
            {rank}
          </Text>
        )}
        <View style={styles.lines}>
          <AvailabilityLine card={card} small />
          <RatingFacts rating={card.rating} facts={showsYear ? [card.year] : []} variant="small" />
        </View>
      </View>
    </Tappable>
  );
}
