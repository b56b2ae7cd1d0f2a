import { clamp } from 'es-toolkit/math';
import forward from 'ionicons/dist/svg/arrow-forward.svg';
import bookmark from 'ionicons/dist/svg/bookmark-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TitleCard } from '@/domain/entities/title';
import { countOf, dotted, titleSummary } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { FadeIn } from '../components/FadeIn';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { Cover } from '../covers/Cover';
import { useEntry } from '../library/useEntryActions';
import { AvailabilityLine } from '../watch/AvailabilityLine';
import { Stars } from './Stars';
import type { RatingDeck } from './useRatingDeck';

/** The height of everything but the cover. Only the text part grows with the font scale. */
const RESERVED_HEIGHT = { fixed: 220, text: 240 };

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  centred: { alignItems: 'center' },
  buttons: { alignSelf: 'stretch' },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACE.md },
});

function useCoverWidth(): number {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const reservedHeight = top + bottom + RESERVED_HEIGHT.fixed + RESERVED_HEIGHT.text * fontScale;
  return clamp((height - reservedHeight) / 1.5, 84, 260);
}

/** A card leaves the moment it is answered, so this is where the viewer sees what they tapped. */
function echo(last: RatingDeck['last']): string {
  if (!last) return 'Seen it? Tap a star.';
  if (last.answer === 'skip') return `Skipped ${last.card.name}`;
  if (last.answer === 'watchlist') return `Saved ${last.card.name}`;
  return `${countOf(last.answer, 'star')} for ${last.card.name}`;
}

interface Props {
  card: TitleCard;
  last: RatingDeck['last'];
  onAnswer: RatingDeck['answer'];
}

/** The stars and buttons stay put from card to card, under the thumb and the keyboard's focus. */
export function DealtCard({ card, last, onAnswer }: Props): ReactNode {
  const coverWidth = useCoverWidth();
  const seen = useEntry(card.imdbId) !== undefined;
  return (
    <>
      <Column aria-live="polite" style={styles.stage}>
        <FadeIn key={card.imdbId} rise={SPACE.md}>
          <Cover title={card} width={coverWidth} />
        </FadeIn>
        <Column gap="xs" style={styles.centred}>
          <Text variant="heading" level={2} centred numberOfLines={2}>
            {card.name}
          </Text>
          <Text variant="caption" tone="muted" centred>
            {dotted(titleSummary(card), card.directors?.[0])}
          </Text>
          <AvailabilityLine card={card} />
        </Column>
      </Column>
      <Column gap="sm" style={styles.centred}>
        <Text variant="voice" tone="muted" numberOfLines={1}>
          {echo(last)}
        </Text>
        <Stars
          large
          label={`Your rating of ${card.name}`}
          stars={undefined}
          onChange={(stars) => onAnswer(stars ?? 'skip')}
        />
        <Row wrap gap="sm" style={styles.buttons}>
          <Button
            label="Watchlist"
            kind="secondary"
            icon={bookmark}
            disabled={seen}
            onPress={() => onAnswer('watchlist')}
            style={styles.button}
          />
          <Button
            label="Skip"
            kind="secondary"
            trailingIcon={forward}
            onPress={() => onAnswer('skip')}
            style={styles.button}
          />
        </Row>
      </Column>
    </>
  );
}

export function DealtCardSkeleton(): ReactNode {
  const coverWidth = useCoverWidth();
  return (
    <Skeleton style={styles.stage}>
      <Bone width={coverWidth} height={coverWidth * 1.5} radius={RADIUS.tile} />
      <Bone width={180} height={20} />
      <Bone width={140} height={12} />
    </Skeleton>
  );
}
