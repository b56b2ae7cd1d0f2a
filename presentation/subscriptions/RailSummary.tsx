import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatMoney } from '@/domain/policies/money';
import { totalsByCurrency } from '@/domain/policies/subscriptions/totals';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';

export function RailSummary(): ReactNode {
  const { context, serviceOf } = useWatchContext();
  const plans = useWatchable(useViewer().store.subscriptions);
  const [main, ...others] = totalsByCurrency(plans).map(({ monthly, currency }) =>
    formatMoney(monthly, currency),
  );
  return (
    <Tappable
      role="link"
      onPress={() => router.navigate('/services')}
      style={{ borderRadius: RADIUS.card }}
    >
      <Card style={{ gap: SPACE.sm }}>
        <Text variant="overline" tone="faint">
          Your services
        </Text>
        <Row wrap style={{ gap: 6 }}>
          {context.ownedServiceIds.map((id) => (
            <ServiceMark key={id} service={serviceOf(id)} size={28} />
          ))}
          {context.ownedServiceIds.length === 0 && (
            <Text variant="chip" tone="accentText">
              Choose yours
            </Text>
          )}
        </Row>
        {main ? (
          <Column>
            <Text variant="title">{main}</Text>
            <Text variant="caption" tone="muted">
              {others.map((total) => `+ ${total} `)}each month
            </Text>
          </Column>
        ) : null}
      </Card>
    </Tappable>
  );
}
