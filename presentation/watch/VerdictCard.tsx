import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import globe from 'ionicons/dist/svg/globe-outline.svg';
import open from 'ionicons/dist/svg/open-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { verdictWords } from '@/domain/policies/offers/offerWording';
import { verdictFor } from '@/domain/policies/whereToWatch';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { ServiceMark } from './ServiceMark';
import { useOpenOffer } from './useOpenOffer';
import { useWatchContext } from './WatchContextProvider';

const NO_OFFER = {
  none: 'No streaming info for your region.',
  unknown: 'Not checked for your region yet.',
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingVertical: SPACE.sm,
    paddingLeft: 14,
    paddingRight: SPACE.md,
  },
  fill: { flex: 1 },
});

export function VerdictCard({ card }: { card: TitleCard }): ReactNode {
  const { context, serviceOf } = useWatchContext();
  const openOffer = useOpenOffer();
  const verdict = verdictFor(card, context);
  if (!verdict.offer) {
    return (
      <Card testID="verdict" style={styles.card}>
        <Icon glyph={globe} size={22} tone="muted" />
        <Text variant="button" style={styles.fill}>
          {NO_OFFER[verdict.kind]}
        </Text>
      </Card>
    );
  }

  const service = serviceOf(verdict.offer.serviceId);
  const included = verdict.kind === 'included';
  const { headline, detail } = verdictWords(verdict, service.name, context.today);
  return (
    <Card testID="verdict" look={included ? 'owned' : 'plain'} style={styles.card}>
      {included ? (
        <Icon glyph={tick} size={24} tone="owned" />
      ) : (
        <ServiceMark service={service} size={36} />
      )}
      <Column fill>
        <Text variant="button" tone={included ? 'owned' : 'text'}>
          {headline}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Button
        role="link"
        small
        kind={included ? 'owned' : 'secondary'}
        label="Open"
        aria-label={`Open ${service.name}`}
        trailingIcon={open}
        onPress={() => openOffer(verdict.offer)}
      />
    </Card>
  );
}
