import type { Subscription } from '@/domain/entities/subscription';
import { unpricedServices } from '@/domain/policies/subscriptions/ownership';
import { inRenewalOrder } from '@/domain/policies/subscriptions/renewal';
import { judgeWorth, type Worth } from '@/domain/policies/subscriptions/worth';
import { useViewer } from '../di/ViewerContext';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useSavedTitles } from '../library/useSavedTitles';
import { useWatchContext } from '../watch/WatchContextProvider';

interface SubscriptionsModel {
  loading: boolean;
  plans: Subscription[];
  unpricedServiceIds: string[];
  worth: Worth;
}

export function useSubscriptions(): SubscriptionsModel {
  const { store, catalogue } = useViewer();
  const { context } = useWatchContext();
  const plans = inRenewalOrder(useWatchable(store.subscriptions), context.today);
  const complete = useSelected(store.sync, (sync) => sync.complete);
  const saved = useSavedTitles();
  const coverage = useWatchable(catalogue.directory)?.coverage;
  return {
    loading: !complete && plans.length === 0,
    plans,
    unpricedServiceIds: unpricedServices(context.ownedServiceIds, plans),
    // Half a library would make a service look idle.
    worth: judgeWorth({ plans, saved, context, coverage: complete ? coverage : undefined }),
  };
}
