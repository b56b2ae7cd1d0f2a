import { formatDay, localDay } from '@/domain/policies/calendar';
import { formatMoney } from '@/domain/policies/money';
import {
  reminderDay,
  renewalAfter,
  wantsReminder,
} from '@/domain/policies/subscriptions/reminders';
import { nextRenewal } from '@/domain/policies/subscriptions/renewal';
import type { Viewer } from '@/domain/services/Sessions';

export interface WantedNotification {
  /** Changes when its day or its words do. */
  key: string;
  date: Date;
  text: string;
}

const LOCAL_TIME = 'T09:00:00';

/** Two renewals ahead, so that a month without opening the app loses no reminder. */
export function wantedNotifications({
  store,
  preferences,
  catalogue,
}: Viewer): WantedNotification[] {
  if (!preferences.getState().notifyRenewals) return [];
  const services = catalogue.directory.getState()?.services;
  return store.subscriptions
    .getState()
    .filter(wantsReminder)
    .flatMap((plan) => {
      const name = plan.customName ?? services?.find(({ id }) => id === plan.serviceId)?.name;
      if (!name) return [];
      const next = nextRenewal(plan, localDay(store.now()));
      return [next, renewalAfter(plan, next)].map((renewsOn) => {
        const text = `${name} renews on ${formatDay(renewsOn)} for ${formatMoney(plan.price, plan.currency)}.`;
        return {
          key: `${plan.id}/${renewsOn}/${text}`,
          date: new Date(reminderDay(renewsOn) + LOCAL_TIME),
          text,
        };
      });
    });
}
