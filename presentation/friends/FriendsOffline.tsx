import cloud from 'ionicons/dist/svg/cloud-offline-outline.svg';
import type { ReactNode } from 'react';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { OfflineNotice } from '../components/Notice';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { WaitingChanges } from '../sync/WaitingChanges';
import { useCircle } from './FriendsProvider';

const HEADLINE = 'You’re offline';

export function FriendsOffline({ onRetry }: { onRetry?: () => unknown }): ReactNode {
  const { reconnect } = useCircle();
  return (
    <OfflineNotice
      headline={HEADLINE}
      detail="Friends needs a connection. Your library and subscriptions still work."
      onRetry={() => {
        reconnect();
        onRetry?.();
      }}
    >
      <WaitingChanges />
    </OfflineNotice>
  );
}

/** Stands above what had already arrived. */
export function OfflineBanner(): ReactNode {
  return (
    <Card role="status">
      <Row gap="md">
        <Icon glyph={cloud} size={24} tone="muted" />
        <Column fill>
          <Text variant="bodyBold">{HEADLINE}</Text>
          <Text variant="caption" tone="muted">
            Friends needs a connection, and will catch up when you’re back.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
