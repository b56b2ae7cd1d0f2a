import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MenuRow } from '../components/MenuRow';
import { SectionHeading } from '../components/SectionHeading';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';

export function UnpricedServices({ serviceIds }: { serviceIds: string[] }): ReactNode {
  const { serviceOf } = useWatchContext();
  if (serviceIds.length === 0) return null;
  return (
    <Column>
      <SectionHeading title="No price yet" />
      {serviceIds.map(serviceOf).map((service) => (
        <MenuRow
          key={service.id}
          role="link"
          label={service.name}
          leading={<ServiceMark service={service} size={44} />}
          trailing={
            <Text variant="chip" tone="accentText">
              Add price
            </Text>
          }
          onPress={() =>
            router.push({ pathname: '/subscription/new', params: { service: service.id } })
          }
        />
      ))}
    </Column>
  );
}
