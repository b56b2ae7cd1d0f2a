import chevron from 'ionicons/dist/svg/chevron-down.svg';
import globe from 'ionicons/dist/svg/globe-outline.svg';
import { useState, type ReactNode } from 'react';
import type { ServiceDirectory, StreamingService } from '@/domain/entities/service';
import { countryName } from '@/domain/policies/countries';
import { foldName } from '@/domain/policies/foldName';
import { isOnService } from '@/domain/policies/offers/serviceReach';
import { servicesByReach } from '@/domain/policies/serviceOrder';
import { countOf } from '@/domain/policies/wording';
import { BackHeader } from '../components/BackHeader';
import { Chip } from '../components/Chip';
import { Screen, ScrollBody } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { OwnCountrySheet } from '../preferences/OwnCountrySheet';
import { useWatchlistCards } from '../watch/useWatchlistCards';
import { useWatchContext } from '../watch/WatchContextProvider';
import { AwaitingDirectory } from './AwaitingDirectory';
import { ServiceRow } from './ServiceRow';
import { useDirectory } from './useDirectory';

const SEARCHABLE_FROM = 20;

interface GroupProps {
  title: string;
  services: StreamingService[];
  detailOf: (service: StreamingService) => string;
}

function ServiceGroup({ title, services, detailOf }: GroupProps): ReactNode {
  if (services.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="overline" tone="faint" level={2}>
        {title}
      </Text>
      <Column role="list" aria-label={title}>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} detail={detailOf(service)} />
        ))}
      </Column>
    </Column>
  );
}

function ServiceGroups({ directory }: { directory: ServiceDirectory }): ReactNode {
  const { context } = useWatchContext();
  const watchlist = useWatchlistCards();
  const [typed, setTyped] = useState('');
  const services = directory.services.filter(({ name }) =>
    foldName(name).includes(foldName(typed)),
  );
  const { local, elsewhere } = servicesByReach({ ...directory, services }, context.country);

  function watchlistOn({ id }: StreamingService): string {
    const count = watchlist.filter((card) => isOnService(card, id, context)).length;
    return count > 0 ? `${count} on your watchlist` : 'See what’s on it';
  }

  return (
    <>
      {directory.services.length >= SEARCHABLE_FROM && (
        <SearchField label="Find a service" value={typed} onChangeText={setTyped} />
      )}
      {services.length === 0 && <Text tone="muted">No services found.</Text>}
      <ServiceGroup title="In your country" services={local} detailOf={watchlistOn} />
      <ServiceGroup
        title="In other countries"
        services={elsewhere}
        detailOf={() => 'No info for your region'}
      />
    </>
  );
}

export function MyServicesScreen(): ReactNode {
  const { country, ownedServiceIds } = useWatchContext().context;
  const { directory, ...loading } = useDirectory();
  const [askingCountry, setAskingCountry] = useState(false);
  return (
    <Screen title="My services">
      <BackHeader title="My services" />
      <ScrollBody>
        <Column gap="xs">
          <Row spread wrap>
            <Chip
              icon={globe}
              trailingIcon={chevron}
              label={countryName(country)}
              aria-label={`${countryName(country)}. Change country`}
              onPress={() => setAskingCountry(true)}
            />
            <Text variant="caption" tone="muted">
              You have {countOf(ownedServiceIds.length, 'service')}
            </Text>
          </Row>
          <Text tone="muted">Anything included with them gets a green tick.</Text>
        </Column>
        {directory ? (
          <ServiceGroups directory={directory} />
        ) : (
          <AwaitingDirectory {...loading} rows={8} />
        )}
      </ScrollBody>
      {askingCountry && <OwnCountrySheet onClose={() => setAskingCountry(false)} />}
    </Screen>
  );
}
