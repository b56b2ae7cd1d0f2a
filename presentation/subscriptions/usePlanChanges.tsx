import { union, without } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import type { Subscription } from '@/domain/entities/subscription';
import { lapsedService } from '@/domain/policies/subscriptions/ownership';
import { isActive } from '@/domain/policies/subscriptions/renewal';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { showUndo } from '../components/toast/toast';
import { useViewer } from '../di/ViewerContext';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { useWatchContext } from '../watch/WatchContextProvider';
import { usePlanService } from './usePlanService';

interface PlanChanges {
  save: (plan: Subscription) => void;
  remove: (plan: Subscription) => void;
  /** Render it: it asks whether a service that is no longer paid for should keep its tick. */
  question: ReactNode;
}

/** Changes a plan at once, and keeps the owned services in agreement with it. */
export function usePlanChanges(onSettled?: () => void): PlanChanges {
  const { store, preferences } = useViewer();
  const [, changePreferences] = useOwnPreferences();
  const { serviceOf } = useWatchContext();
  const planService = usePlanService();
  const [asking, setAsking] = useState<{ serviceId: string; afterwards?: () => void }>();
  const owned = (): string[] => preferences.getState().ownedServiceIds;

  function put(plan: Subscription): void {
    store.subscriptions.put(plan);
    if (plan.serviceId && isActive(plan) && !owned().includes(plan.serviceId)) {
      changePreferences({ ownedServiceIds: union(owned(), [plan.serviceId]) });
    }
  }

  function settle(afterwards?: () => void): void {
    setAsking(undefined);
    onSettled?.();
    afterwards?.();
  }

  function change(id: string, after: Subscription | undefined, afterwards?: () => void): void {
    const before = store.subscriptions.get(id);
    if (after) put(after);
    else store.subscriptions.remove(id);
    const serviceId = lapsedService(before, after, store.subscriptions.getState(), owned());
    if (serviceId) setAsking({ serviceId, afterwards });
    else settle(afterwards);
  }

  return {
    save: (plan) => change(plan.id, plan),
    remove: (plan) =>
      change(plan.id, undefined, () =>
        showUndo(`Deleted ${planService(plan).name}`, () => put(plan)),
      ),
    question: asking && (
      <QuestionSheet
        title={`Stop highlighting ${serviceOf(asking.serviceId).name}?`}
        message="Its titles would lose their green tick. Keep it if you can still watch, for the rest of a paid month or on someone else’s plan."
        yesLabel="Stop highlighting"
        noLabel="Keep highlighting"
        onYes={() => {
          changePreferences({ ownedServiceIds: without(owned(), asking.serviceId) });
          settle(asking.afterwards);
        }}
        onNo={() => settle(asking.afterwards)}
      />
    ),
  };
}
