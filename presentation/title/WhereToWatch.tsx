import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { OffersByCountry } from '@/domain/entities/offer';
import type { TitleCard } from '@/domain/entities/title';
import { isLive, verdictFor } from '@/domain/policies/whereToWatch';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, SPACE } from '../constants/metrics';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { createLazyComponent } from '../shell/createLazyComponent';
import { OfferRows } from '../watch/OfferRows';
import { OldInfoNote } from '../watch/OldInfoNote';
import { ServiceCase } from '../watch/ServiceCase';
import { useWatchContext } from '../watch/WatchContextProvider';

const CountryCheck = createLazyComponent('CountryCheck');
const StreamsAbroad = createLazyComponent('StreamsAbroad');

interface Props {
  card: TitleCard;
  /** Every country's offers, once the server has answered. */
  worldwide: OffersByCountry | undefined;
  /** The card may be older than the last import, whose date would then mislead. */
  undated: boolean;
}

export function WhereToWatch({ card, worldwide, undated }: Props): ReactNode {
  const { context } = useWatchContext();
  const { fontScale } = useWindowDimensions();
  const painted = useAfterFirstPaint();
  const verdict = verdictFor(card, context);
  const offers = verdict.offer ? card.offers.filter((offer) => isLive(offer, context.today)) : [];
  return (
    <View role="region" aria-label="Where to watch" style={{ marginVertical: -SPACE.xs }}>
      <Row spread wrap={fontScale > 1} style={{ minHeight: HEIGHT.control, columnGap: SPACE.sm }}>
        <Text variant="heading" level={2} style={{ flexShrink: 0 }}>
          Where to watch
        </Text>
        {painted && <CountryCheck undated={undated} />}
      </Row>
      <OfferRows offers={offers} />
      <OldInfoNote serviceIds={offers.map((offer) => offer.serviceId)} />
      {painted && ['free', 'streams'].includes(verdict.kind) && <ServiceCase card={card} />}
      {verdict.kind === 'none' && worldwide && <StreamsAbroad offers={worldwide} />}
    </View>
  );
}
