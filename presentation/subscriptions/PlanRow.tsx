import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Subscription } from '@/domain/entities/subscription';
import { formatMoney } from '@/domain/policies/money';
import { isActive, renewalLabel } from '@/domain/policies/subscriptions/renewal';
import { earnsItsKeep, type ServiceUse, type Worth } from '@/domain/policies/subscriptions/worth';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';
import { usePlanService } from './usePlanService';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  line: { columnGap: SPACE.sm },
});

function UseLines({ use: { watching, onWatchlist, onlyHere } }: { use: ServiceUse }): ReactNode {
  const [first, ...others] = watching;
  return (
    <>
      {first ? (
        <Text variant="caption" tone="faint" numberOfLines={2}>
          Watching {others.length > 0 ? `${first} and ${others.length} more` : first}
        </Text>
      ) : null}
      <Text variant="caption" tone="faint">
        {onWatchlist === 0
          ? 'Nothing on your watchlist'
          : `${onWatchlist} on your watchlist, ${onlyHere || 'none'} only here`}
      </Text>
    </>
  );
}

export function PlanRow({ plan, worth }: { plan: Subscription; worth: Worth }): ReactNode {
  const { today } = useWatchContext().context;
  const service = usePlanService()(plan);
  const use = worth.uses.get(service.id);
  const standing = {
    active: `Next renewal: ${renewalLabel(plan.nextRenewal, today)}`,
    paused: 'Paused',
    cancelled: 'Cancelled',
  }[plan.status];
  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/subscription/${plan.id}`)}
      style={styles.row}
    >
      <ServiceMark service={service} size={44} />
      <Column fill>
        <Row spread wrap style={styles.line}>
          <Text variant="button" numberOfLines={1}>
            {service.name}
          </Text>
          <Text variant="button" tone={isActive(plan) ? 'text' : 'faint'}>
            {formatMoney(plan.price, plan.currency)}
            <Text variant="caption" tone="faint">
              {plan.cycle === 'monthly' ? ' /month' : ' /year'}
            </Text>
          </Text>
        </Row>
        <Row spread wrap style={styles.line}>
          <Text variant="caption" tone="muted">
            {standing}
          </Text>
          {worth.pause?.plan.id === plan.id && (
            <Text variant="captionBold" tone="accentText">
              Could pause
            </Text>
          )}
          {use && isActive(plan) && !worth.isThin && earnsItsKeep(use) && (
            <Text variant="caption" tone="muted">
              Worth keeping
            </Text>
          )}
        </Row>
        {use && <UseLines use={use} />}
      </Column>
    </Tappable>
  );
}
