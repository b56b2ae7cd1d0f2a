import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StreamingService } from '@/domain/entities/service';
import { MenuRow } from '../components/MenuRow';
import { Row } from '../components/Stacks';
import { ServiceMark } from '../watch/ServiceMark';
import { OwnedChip } from './OwnedChip';

interface Props {
  service: StreamingService;
  detail: string;
}

export function ServiceRow({ service, detail }: Props): ReactNode {
  return (
    <Row role="listitem" gap="sm">
      <MenuRow
        role="link"
        label={service.name}
        detail={detail}
        leading={<ServiceMark service={service} size={44} />}
        onPress={() => router.push(`/services/${service.id}`)}
        style={{ flex: 1 }}
      />
      <OwnedChip service={service} />
    </Row>
  );
}
