import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Offer } from '@/domain/entities/offer';
import { KIND_LABELS } from '@/domain/policies/offers/offerWording';
import { costsExtra, isIncluded, offerRows } from '@/domain/policies/whereToWatch';
import { Button } from '../components/Button';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { showUndo } from '../components/toast/toast';
import { SPACE } from '../constants/metrics';
import { useSetOwned } from '../preferences/useSetOwned';
import { OFFER_LINE_HEIGHT, OfferChip } from './OfferChip';
import { useWatchContext } from './WatchContextProvider';

const LABEL_WIDTH = 58;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { minHeight: OFFER_LINE_HEIGHT, justifyContent: 'center' },
  chips: { columnGap: SPACE.sm },
  wholeLine: { width: '100%', columnGap: SPACE.sm },
});

function ClaimableOffer({ offer }: { offer: Offer }): ReactNode {
  const { id, name } = useWatchContext().serviceOf(offer.serviceId);
  const setOwned = useSetOwned();

  function claim(): void {
    if (setOwned(id, true)) showUndo(`Added ${name} to your services`, () => setOwned(id, false));
  }

  return (
    <Row spread wrap style={styles.wholeLine}>
      <OfferChip offer={offer} />
      <Button kind="link" label="I have this" aria-label={`I have this: ${name}`} onPress={claim} />
    </Row>
  );
}

/** Stream, Free, Rent and Buy. Until one includes the title, each service can be added on the spot. */
export function OfferRows({ offers }: { offers: Offer[] }): ReactNode {
  const { context } = useWatchContext();
  const { fontScale } = useWindowDimensions();
  const included = offers.some((offer) => isIncluded(offer, context));
  return offerRows(offers, context).map((row) => (
    <View key={row.kind} role="group" aria-label={KIND_LABELS[row.kind]} style={styles.row}>
      <View style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>
        <Text variant="caption" tone="muted">
          {KIND_LABELS[row.kind]}
        </Text>
      </View>
      <Row fill wrap style={styles.chips}>
        {row.offers.map((offer) =>
          included || costsExtra(offer) ? (
            <OfferChip key={offer.serviceId} offer={offer} />
          ) : (
            <ClaimableOffer key={offer.serviceId} offer={offer} />
          ),
        )}
      </Row>
    </View>
  ));
}
