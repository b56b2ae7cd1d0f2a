import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatMoney } from '@/domain/policies/money';
import { ENOUGH_TO_JUDGE, type Worth } from '@/domain/policies/subscriptions/worth';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MenuRow } from '../components/MenuRow';
import { Sheet } from '../components/sheet/Sheet';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { ServiceMark } from '../watch/ServiceMark';
import { useWatchContext } from '../watch/WatchContextProvider';
import { ProviderNote } from './ProviderNote';
import { usePlanChanges } from './usePlanChanges';
import { usePlanService } from './usePlanService';

export function PauseAdvice({ pause }: Pick<Worth, 'pause'>): ReactNode {
  const [reviewing, setReviewing] = useState(false);
  const { save, question } = usePlanChanges();
  const serviceOf = usePlanService();
  if (!pause) return question;

  const { plan, reason } = pause;
  const service = serviceOf(plan);
  const headline = `Pause ${service.name}, save ${formatMoney(plan.price, plan.currency)}`;
  const markPaused = (): void => {
    setReviewing(false);
    save({ ...plan, status: 'paused' });
  };
  return (
    <Card look="suggestion" style={{ gap: SPACE.xs }}>
      <Text variant="heading" level={2}>
        {headline}
      </Text>
      <Row gap="md">
        <Column fill>
          <Text variant="caption" tone="muted">
            {reason}
          </Text>
        </Column>
        <Button small label="Review" onPress={() => setReviewing(true)} />
      </Row>
      {reviewing && (
        <Sheet
          title={headline}
          onClose={() => setReviewing(false)}
          footer={<Button label="Mark as paused" onPress={markPaused} />}
        >
          <Column gap="md">
            <Text>{reason}</Text>
            <ProviderNote service={service} />
          </Column>
        </Sheet>
      )}
      {question}
    </Card>
  );
}

/** The service that would add most, or else why there is no advice. */
export function UnlockAdvice({ worth: { unlock, isThin, uses } }: { worth: Worth }): ReactNode {
  const { serviceOf } = useWatchContext();
  if (unlock) {
    const service = serviceOf(unlock.serviceId);
    return (
      <Card style={{ paddingVertical: SPACE.xs }}>
        <MenuRow
          role="link"
          label={`${service.name} would unlock most`}
          detail={`${countOf(unlock.titles, 'title')} on your watchlist that your services lack`}
          leading={<ServiceMark service={service} size={36} />}
          value=""
          onPress={() => router.push(`/services/${service.id}`)}
        />
      </Card>
    );
  }
  if (!isThin && uses.size > 0) return null;
  return (
    <Text variant="caption" tone="faint">
      {isThin
        ? `Save ${ENOUGH_TO_JUDGE} or more titles to watch, and you’ll see which services earn their keep.`
        : 'Streaming info for your country is missing or old, so there is no advice on what to keep.'}
    </Text>
  );
}
