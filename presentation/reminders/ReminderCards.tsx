import close from 'ionicons/dist/svg/close.svg';
import bell from 'ionicons/dist/svg/notifications.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@/domain/policies/money';
import { renewalPhrase } from '@/domain/policies/subscriptions/renewal';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { usePlanService } from '../subscriptions/usePlanService';
import { useWatchContext } from '../watch/WatchContextProvider';
import { useDueReminders } from './useDueReminders';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  words: { flex: 1 },
});

export function ReminderCards(): ReactNode {
  const { due, dismiss } = useDueReminders();
  const { today } = useWatchContext().context;
  const serviceOf = usePlanService();
  return due.map((reminder) => {
    const { plan, renewsOn } = reminder;
    const { name } = serviceOf(plan);
    return (
      <Card key={plan.id} style={styles.card}>
        <Icon glyph={bell} tone="accentMark" />
        <Text style={styles.words}>
          {name} renews {renewalPhrase(renewsOn, today)} for{' '}
          {formatMoney(plan.price, plan.currency)}.
        </Text>
        <IconButton
          icon={close}
          label={`Dismiss the reminder for ${name}`}
          tone="muted"
          fill="none"
          onPress={() => dismiss(reminder)}
        />
      </Card>
    );
  });
}
