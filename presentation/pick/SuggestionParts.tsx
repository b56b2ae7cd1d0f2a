import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Card } from '../components/Card';
import { FadeIn } from '../components/FadeIn';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { TYPE } from '../constants/typography';
import { Cover } from '../covers/Cover';
import { useCall } from '../hooks/useCall';
import { RatingFacts } from '../titles/RatingFacts';
import { useOpenTitle } from '../titles/useOpenTitle';
import { AvailabilityLine, useAvailability } from '../watch/AvailabilityLine';

export const BRIGHTEN_MS = 320;
export const WHY_HEIGHT = 72;

const styles = StyleSheet.create({
  lit: { borderRadius: RADIUS.tile, boxShadow: '0 12px 32px #00000038' },
  facts: { columnGap: SPACE.md },
  centred: { justifyContent: 'center' },
  // The plot arrives after the rest, which must not move when it does.
  plot: { minHeight: 2 * (TYPE.body.lineHeight ?? 0) },
  why: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  reason: { flex: 1 },
});

interface Props {
  card: TitleCard;
  centred?: boolean;
}

export function LitCover({ card, width }: Props & { width: number }): ReactNode {
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  return (
    <FadeIn key={card.imdbId} rise={SPACE.md} durationMs={BRIGHTEN_MS}>
      <Tappable
        role="link"
        testID="pick"
        aria-label={[card.name, card.year, spoken].filter(Boolean).join(', ')}
        onPress={() => openTitle(card)}
        style={styles.lit}
      >
        <Cover title={card} width={width} />
      </Tappable>
    </FadeIn>
  );
}

export function Facts({ card, centred }: Props): ReactNode {
  return (
    <Row wrap style={[styles.facts, centred && styles.centred]}>
      <AvailabilityLine card={card} />
      <RatingFacts rating={card.rating} facts={[card.year, titleLength(card)]} />
    </Row>
  );
}

export function Plot({ card, lines, centred }: Props & { lines: number }): ReactNode {
  const { data } = useCall(titleCalls.resolve, { imdbId: card.imdbId });
  return (
    <Text numberOfLines={lines} centred={centred} style={styles.plot}>
      {data?.title.plot || card.genres.join(', ')}
    </Text>
  );
}

export function WhyCard({ why, small }: { why: string; small?: boolean }): ReactNode {
  return (
    <Card style={[styles.why, !small && { minHeight: WHY_HEIGHT }]}>
      <Text variant="overline" tone="accentText">
        Why
      </Text>
      <Text testID="why" variant={small ? 'caption' : 'voice'} style={styles.reason}>
        {why}
      </Text>
    </Card>
  );
}
