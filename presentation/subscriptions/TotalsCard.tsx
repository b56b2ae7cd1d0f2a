import type { ReactNode } from 'react';
import type { Subscription } from '@/domain/entities/subscription';
import { formatAmount } from '@/domain/policies/money';
import { isActive } from '@/domain/policies/subscriptions/renewal';
import { totalsByCurrency } from '@/domain/policies/subscriptions/totals';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { RenewalTimeline } from './RenewalTimeline';

export function TotalsCard({ plans }: { plans: Subscription[] }): ReactNode {
  const totals = totalsByCurrency(plans);
  if (totals.length === 0) {
    return (
      <Card style={{ gap: SPACE.xs }}>
        <Text variant="title">Nothing to pay</Text>
        <Text tone="muted">Paused and cancelled plans don’t count.</Text>
      </Card>
    );
  }
  return (
    <Card style={{ gap: SPACE.md }}>
      {totals.map(({ currency, monthly, yearly }, index) => (
        <Column key={currency}>
          <Text variant={index === 0 ? 'figure' : 'title'}>
            {formatAmount(monthly, currency)}
            <Text
              variant="bodyBold"
              tone="muted"
              style={{ lineHeight: undefined }}
            >{` ${currency} per month`}</Text>
          </Text>
          <Text variant="caption" tone="faint">
            {formatAmount(yearly, currency)} {currency} per year
          </Text>
        </Column>
      ))}
      <Divider />
      <RenewalTimeline plans={plans.filter(isActive)} />
    </Card>
  );
}
