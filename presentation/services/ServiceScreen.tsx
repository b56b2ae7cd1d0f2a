import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { SearchBeam } from '../drawings/SearchBeam';
import { GRID_WIDTH } from '../titles/PosterGrid';
import { AwaitingDirectory } from './AwaitingDirectory';
import { ServiceTitles } from './ServiceTitles';
import { useDirectory } from './useDirectory';

export function ServiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { directory, ...loading } = useDirectory();
  const service = directory?.services.find((known) => known.id === id);
  return (
    <Screen title={service?.name ?? 'Service'}>
      <BackHeader
        title={service ? undefined : 'Service'}
        fallback="/services"
        maxWidth={GRID_WIDTH}
      />
      {service ? (
        <ServiceTitles service={service} />
      ) : (
        <ScrollBody maxWidth={GRID_WIDTH}>
          {directory ? (
            <Notice drawing={<SearchBeam />} headline="We don’t know this service">
              <Button label="See all services" onPress={() => router.dismissTo('/services')} />
            </Notice>
          ) : (
            <AwaitingDirectory {...loading} rows={1} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
