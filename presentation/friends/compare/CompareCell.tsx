import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { dotted, titleLength } from '@/domain/policies/wording';
import { Bone } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stacks';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { Cover } from '../../covers/Cover';
import { needsCaption } from '../../titles/PosterCard';
import { SaveButton } from '../../titles/SaveButton';
import { useOpenTitle } from '../../titles/useOpenTitle';
import { AvailabilityLine, useAvailability } from '../../watch/AvailabilityLine';
import { AwaitedTitleRow, UnknownTitle } from '../profile/AwaitedTitleRow';
import type { AwaitedCard } from '../useCardLookup';

const NARROWEST_ROW = 220;
const FOOT_HEIGHT = 36;

const styles = StyleSheet.create({
  cover: { gap: SPACE.xs, borderRadius: 10 },
  foot: { minHeight: FOOT_HEIGHT },
  bone: { paddingBottom: FOOT_HEIGHT },
  // The button keeps its whole target, and takes only its icon's room from the words beside it.
  save: { marginLeft: -12, marginRight: -14, marginVertical: -4 },
});

interface Props<Card> {
  card: Card;
  width: number;
  /** The viewer's own titles are saved already, and a narrow column has no room to say so. */
  offersSave: boolean;
}

function CoverCell({ card, width, offersSave }: Props<TitleCard>): ReactNode {
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  return (
    <>
      <Tappable
        role="link"
        aria-label={`${card.name}, ${spoken}`}
        onPress={() => openTitle(card)}
        style={styles.cover}
      >
        <Cover title={card} width={width} />
        {needsCaption(card, width) && (
          <Text variant="smallBold" numberOfLines={2}>
            {card.name}
          </Text>
        )}
      </Tappable>
      <Row style={styles.foot}>
        <Column fill>
          <AvailabilityLine card={card} small lineCount={2} />
        </Column>
        {offersSave && (
          <View style={styles.save}>
            <SaveButton card={card} />
          </View>
        )}
      </Row>
    </>
  );
}

export function CompareCell({ card, width, offersSave }: Props<AwaitedCard>): ReactNode {
  if (width >= NARROWEST_ROW) {
    return (
      <AwaitedTitleRow
        card={card}
        facts={card ? dotted(card.year, titleLength(card)) : undefined}
      />
    );
  }
  if (card) return <CoverCell card={card} width={width} offersSave={offersSave} />;
  if (card === null) return <UnknownTitle />;
  return (
    <View style={styles.bone}>
      <Bone width={width} height={width * 1.5} radius={10} />
    </View>
  );
}
