import open from 'ionicons/dist/svg/open-outline.svg';
import type { ReactNode } from 'react';
import type { StreamingService } from '@/domain/entities/service';
import { countryName } from '@/domain/policies/countries';
import { checkedWhen } from '@/domain/policies/coverage';
import { dotted } from '@/domain/policies/wording';
import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { OldInfoNote } from '../watch/OldInfoNote';
import { ServiceMark } from '../watch/ServiceMark';
import { useFreshness } from '../watch/useFreshness';
import { useOpenOffer } from '../watch/useOpenOffer';
import { useWatchContext } from '../watch/WatchContextProvider';
import { OwnedChip } from './OwnedChip';

export function ServiceIntro({ service }: { service: StreamingService }): ReactNode {
  const { country, today } = useWatchContext().context;
  const { checkedOn } = useFreshness()(service.id);
  const openOffer = useOpenOffer();
  return (
    <Column gap="sm">
      <Row gap="lg">
        <ServiceMark service={service} size={64} />
        <Column fill>
          <Text variant="display" level={1} numberOfLines={2}>
            {service.name}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(countryName(country), checkedOn && checkedWhen(checkedOn, today))}
          </Text>
        </Column>
      </Row>
      <OldInfoNote serviceIds={[service.id]} />
      <Row wrap style={{ columnGap: SPACE.sm }}>
        <OwnedChip service={service} invitation="I have this" />
        <Chip
          role="link"
          label={`Open ${service.name}`}
          trailingIcon={open}
          onPress={() => openOffer({ serviceId: service.id, url: service.homeUrl })}
        />
      </Row>
    </Column>
  );
}
