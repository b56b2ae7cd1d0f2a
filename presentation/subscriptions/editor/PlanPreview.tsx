import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { formatMoney } from '@/domain/policies/money';
import { isStartDate, readPrice, type PlanForm } from '@/domain/policies/subscriptions/planForm';
import { nextRenewal, renewalLabel } from '@/domain/policies/subscriptions/renewal';
import { monthlyCost } from '@/domain/policies/subscriptions/totals';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { useWatchContext } from '../../watch/WatchContextProvider';

export function PlanPreview({ control }: { control: Control<PlanForm> }): ReactNode {
  const { today } = useWatchContext().context;
  const [typedPrice, currency, cycle, startDate, status] = useWatch({
    control,
    name: ['price', 'currency', 'cycle', 'startDate', 'status'],
  });
  const { price } = readPrice(typedPrice, currency);
  const renews = status === 'active' && isStartDate(startDate);
  const figures = {
    'Per month': price === undefined ? '–' : formatMoney(monthlyCost([{ price, cycle }]), currency),
    'Next renewal': renews ? renewalLabel(nextRenewal({ startDate, cycle }, today), today) : '–',
  };
  return (
    <Card style={{ flexDirection: 'row', gap: SPACE.md }}>
      {Object.entries(figures).map(([name, figure]) => (
        <Column key={name} fill gap="xs">
          <Text variant="overline" tone="faint">
            {name}
          </Text>
          <Text variant="title">{figure}</Text>
        </Column>
      ))}
    </Card>
  );
}
