import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { OFFER_KINDS } from '@/domain/entities/offer';
import type { TitleCard } from '@/domain/entities/title';
import { isIncluded, isLive } from '@/domain/policies/whereToWatch';
import { Chip } from '../components/Chip';
import { SectionHeading } from '../components/SectionHeading';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { usePorts } from '../di/AppPorts';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';

const KIND_LABELS = { subscription: 'Stream', free: 'Free', rent: 'Rent', buy: 'Buy' };

export function WhereToWatch({ card }: { card: TitleCard }): ReactNode {
  const { device } = usePorts();
  const { context, serviceOf } = useWatchContext();
  const live = card.offers.filter((offer) => isLive(offer, context.today));
  const kinds = OFFER_KINDS.filter((kind) => live.some((offer) => offer.kind === kind));
  return (
    <Column gap="xs">
      <SectionHeading title="Where to watch" />
      {live.length === 0 && <Text tone="muted">No streaming info for your region.</Text>}
      {kinds.map((kind) => (
        <Row key={kind}>
          <Text variant="caption" tone="muted" style={{ minWidth: 58 }}>
            {KIND_LABELS[kind]}
          </Text>
          <Row fill wrap style={{ columnGap: SPACE.sm }}>
            {live
              .filter((offer) => offer.kind === kind)
              .map((offer) => {
                const service = serviceOf(offer.serviceId);
                const included = isIncluded(offer, context);
                return (
                  <Chip
                    key={service.id}
                    role="link"
                    label={service.name}
                    aria-label={
                      included ? `${service.name}, included with your subscription` : service.name
                    }
                    look={included ? 'owned' : 'plain'}
                    leading={<ServiceMark service={service} size={24} />}
                    trailingIcon={included ? tick : undefined}
                    onPress={() => void device.openLink(offer.url ?? service.homeUrl)}
                  />
                );
              })}
          </Row>
        </Row>
      ))}
    </Column>
  );
}
