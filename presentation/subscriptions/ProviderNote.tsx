import open from 'ionicons/dist/svg/open-outline.svg';
import type { ReactNode } from 'react';
import type { StreamingService } from '@/domain/entities/service';
import { Button } from '../components/Button';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { usePorts } from '../di/AppPorts';

export function ProviderNote({ service }: { service?: StreamingService }): ReactNode {
  const { device } = usePorts();
  return (
    <Column style={{ alignItems: 'flex-start' }}>
      <Text variant="caption" tone="muted">
        Pausing or cancelling here does not pause it with {service?.name ?? 'the provider'}. Do that
        there too, or you will still be charged.
      </Text>
      {service?.homeUrl ? (
        <Button
          kind="link"
          role="link"
          label={`Open ${service.name}`}
          trailingIcon={open}
          onPress={() => void device.openLink(service.homeUrl)}
        />
      ) : null}
    </Column>
  );
}
