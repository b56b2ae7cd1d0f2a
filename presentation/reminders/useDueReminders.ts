import { z } from 'zod/v3';
import { reminderCalls } from '@/domain/calls/reminderCalls';
import { reminderSchema, type RenewalReminder } from '@/domain/entities/reminder';
import { dueReminders, type DueReminder } from '@/domain/policies/subscriptions/reminders';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useCommand } from '../hooks/useCall';
import { useKeptValue } from '../hooks/useKeptValue';
import { useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';

const dismissalsSchema = z.array(reminderSchema);
const NONE: RenewalReminder[] = [];

export function useDueReminders(): {
  due: DueReminder[];
  dismiss: (reminder: DueReminder) => void;
} {
  const { uid, store, preferences } = useViewer();
  const { today } = useWatchContext().context;
  const { notifyRenewals } = useWatchable(preferences);
  const plans = useWatchable(store.subscriptions);
  const left = useWatchable(usePorts().leftReminders);
  // Kept here as well as on the server, so that dismissing works offline.
  const dismissals = useKeptValue(accountKey(uid, 'dismissedReminders'), dismissalsSchema, NONE);
  const tellServer = useCommand(reminderCalls.dismiss);

  return {
    due:
      notifyRenewals && dismissals.loaded
        ? dueReminders(plans, [...left, ...dismissals.value], today)
        : [],
    dismiss({ plan, renewsOn }) {
      const reminder = { subscriptionId: plan.id, renewsOn };
      const current = dismissals.value.filter((earlier) => earlier.renewsOn >= today);
      dismissals.set([...current, { ...reminder, dismissed: true }]);
      tellServer.mutate(reminder);
    },
  };
}
