import type { ReactNode } from 'react';
import { formatDayAndYear, localDay } from '@/domain/policies/calendar';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { Logo } from '../drawings/Logo';
import { useLayout } from '../hooks/useLayout';
import { useWatchable } from '../hooks/useWatchable';
import { openPaywall } from '../premium/openPaywall';
import { useIsPremium } from '../premium/useIsPremium';

export function ProfileHeader(): ReactNode {
  const { displayName, username, avatarUrl, premiumUntil } = useWatchable(useViewer().account);
  const isPremium = useIsPremium();
  const { hasLargeText } = useLayout();
  return (
    <>
      <Row gap="md">
        <Avatar name={displayName} photoUrl={avatarUrl} size={56} />
        <Column fill>
          <Text variant="title" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" tone="muted">
            @{username}
          </Text>
        </Column>
      </Row>
      <Card look="suggestion" style={{ paddingVertical: SPACE.md }}>
        <Row gap="md" wrap={hasLargeText}>
          <Logo size={36} />
          <Column fill style={hasLargeText && { minWidth: '70%' }}>
            <Text variant="heading">{isPremium ? 'You have Premium' : 'Premium'}</Text>
            <Text variant="caption" tone="muted">
              {isPremium && premiumUntil
                ? `Paid until ${formatDayAndYear(localDay(premiumUntil))}. Manage it in your app store.`
                : 'No ads, unlimited lists'}
            </Text>
          </Column>
          {!isPremium && <Button small label="Upgrade" onPress={() => openPaywall('upgrade')} />}
        </Row>
      </Card>
    </>
  );
}
