import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Subscription } from '@/domain/entities/subscription';
import { renewalLabel } from '@/domain/policies/subscriptions/renewal';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';
import { usePlanService } from './usePlanService';

const STOPS = 4;
const MARK = 28;

const useStyles = themedStyles((colours) => ({
  stops: { flexDirection: 'row' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: MARK / 2 - 1,
    height: 2,
    backgroundColor: colours.line,
  },
  now: {
    width: 10,
    height: 10,
    marginVertical: (MARK - 10) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.accentMark,
  },
  stop: { flex: 1, alignItems: 'center', gap: SPACE.xs },
}));

/** `plans` are the active ones, soonest first. */
export function RenewalTimeline({ plans }: { plans: Subscription[] }): ReactNode {
  const styles = useStyles();
  const { today } = useWatchContext().context;
  const serviceOf = usePlanService();
  const stops = plans.slice(0, STOPS).map((plan) => ({
    id: plan.id,
    service: serviceOf(plan),
    day: renewalLabel(plan.nextRenewal, today),
  }));
  return (
    <Column gap="sm">
      <Text variant="overline" tone="faint">
        Next renewals
      </Text>
      <View
        accessible
        role="img"
        aria-label={stops.map(({ service, day }) => `${service.name}, ${day}`).join('; ')}
        style={styles.stops}
      >
        <View style={styles.line} />
        <Column gap="xs">
          <View style={styles.now} />
          <Text variant="small" tone="faint">
            Now
          </Text>
        </Column>
        {stops.map(({ id, service, day }, index) => (
          <View key={id} style={styles.stop}>
            <ServiceMark service={service} size={MARK} />
            <Text
              variant={index === 0 ? 'smallBold' : 'small'}
              tone={index === 0 ? 'accentText' : 'muted'}
              centred
            >
              {day}
            </Text>
          </View>
        ))}
      </View>
    </Column>
  );
}
