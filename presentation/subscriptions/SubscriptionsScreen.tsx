import { router } from 'expo-router';
import add from 'ionicons/dist/svg/add.svg';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Gutters, Screen, ScrollBody } from '../components/Screen';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { RADIUS, SPACE } from '../constants/metrics';
import { EmptySeat } from '../drawings/EmptySeat';
import { ReminderCards } from '../reminders/ReminderCards';
import { TabHeader } from '../shell/TabHeader';
import { WaitingChanges } from '../sync/WaitingChanges';
import { PauseAdvice, UnlockAdvice } from './Advice';
import { PlanRow } from './PlanRow';
import { TotalsCard } from './TotalsCard';
import { UnpricedServices } from './UnpricedServices';
import { useSubscriptions } from './useSubscriptions';

const addPlan = (): void => router.push('/subscription/new');

function Overview(): ReactNode {
  const { loading, plans, unpricedServiceIds, worth } = useSubscriptions();
  if (loading) {
    return (
      <Skeleton style={{ gap: SPACE.md }}>
        {[190, 68, 68, 68].map((height, index) => (
          <Bone key={index} height={height} radius={RADIUS.card} />
        ))}
      </Skeleton>
    );
  }
  return (
    <>
      {plans.length === 0 ? (
        <Notice
          drawing={<EmptySeat />}
          headline="What do you pay for?"
          detail="Add your plans to see the monthly total, what renews next, and what you could pause."
        >
          <Button label="Add your first subscription" onPress={addPlan} />
        </Notice>
      ) : (
        <>
          <ReminderCards />
          <TotalsCard plans={plans} />
          <PauseAdvice pause={worth.pause} />
          <Column>
            {plans.map((plan, index) => (
              <Fragment key={plan.id}>
                {index > 0 && <Divider />}
                <PlanRow plan={plan} worth={worth} />
              </Fragment>
            ))}
          </Column>
          <UnlockAdvice worth={worth} />
        </>
      )}
      <UnpricedServices serviceIds={unpricedServiceIds} />
      <Button kind="link" label="Edit my services" onPress={() => router.push('/services')} />
    </>
  );
}

export function SubscriptionsScreen(): ReactNode {
  return (
    <Screen title="Subscriptions">
      <Gutters>
        <TabHeader title="Subscriptions">
          <IconButton icon={add} label="Add a subscription" onPress={addPlan} />
        </TabHeader>
      </Gutters>
      <ScrollBody contentContainerStyle={{ gap: SPACE.md, paddingTop: SPACE.xs }}>
        <Overview />
        <WaitingChanges />
      </ScrollBody>
    </Screen>
  );
}
