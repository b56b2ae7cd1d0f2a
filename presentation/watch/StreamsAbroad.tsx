import down from 'ionicons/dist/svg/chevron-down.svg';
import up from 'ionicons/dist/svg/chevron-up.svg';
import { useState, type ReactNode } from 'react';
import type { OffersByCountry } from '@/domain/entities/offer';
import { countryName } from '@/domain/policies/countries';
import { streamsAbroad, type ServiceAbroad } from '@/domain/policies/offers/serviceReach';
import { countOf, dotted } from '@/domain/policies/wording';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { ServiceMark } from './ServiceMark';
import { useWatchContext } from './WatchContextProvider';

const FIRST_COUNTRIES = 5;

function ServiceCountries({ serviceId, owned, countries }: ServiceAbroad): ReactNode {
  const service = useWatchContext().serviceOf(serviceId);
  const [unfolded, setUnfolded] = useState(false);
  const names = countries.map(countryName).sort();
  const more = names.length - FIRST_COUNTRIES;
  return (
    <Row role="listitem" gap="md" style={{ alignItems: 'flex-start' }}>
      <ServiceMark service={service} size={36} />
      <Column fill>
        <Text variant="chip">{dotted(service.name, owned && 'Yours')}</Text>
        <Text variant="caption" tone="muted">
          {more > 0 && !unfolded
            ? `${names.slice(0, FIRST_COUNTRIES).join(', ')} and ${more} more`
            : names.join(', ')}
        </Text>
      </Column>
      {more > 0 && (
        <IconButton
          icon={unfolded ? up : down}
          label={`All ${countOf(names.length, 'country', 'countries')} for ${service.name}`}
          aria-expanded={unfolded}
          tone="muted"
          fill="none"
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Row>
  );
}

/** For a title with no offer in the viewer's country. */
export function StreamsAbroad({ offers }: { offers: OffersByCountry }): ReactNode {
  const services = streamsAbroad(offers, useWatchContext().context);
  if (services.length === 0) {
    return <Text tone="muted">We know of no other country where it streams.</Text>;
  }
  return (
    <Column gap="md" style={{ paddingVertical: SPACE.xs }}>
      <Text variant="overline" tone="faint" level={3}>
        Streams in other countries
      </Text>
      <Column role="list" gap="md">
        {services.map((service) => (
          <ServiceCountries key={service.serviceId} {...service} />
        ))}
      </Column>
    </Column>
  );
}
