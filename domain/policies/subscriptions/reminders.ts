import type { CalendarDay } from '@/domain/entities/primitives';
import type { RenewalReminder } from '@/domain/entities/reminder';
import type { Subscription } from '@/domain/entities/subscription';
import { shiftDay } from '../calendar';
import { isActive, nextRenewal } from './renewal';

export const REMINDER_LEAD_DAYS = 3;

export const wantsReminder = (plan: Subscription): boolean => isActive(plan) && plan.remind;

export const reminderDay = (renewsOn: CalendarDay): CalendarDay =>
  shiftDay(renewsOn, -REMINDER_LEAD_DAYS);

export const renewalAfter = (plan: Subscription, renewsOn: CalendarDay): CalendarDay =>
  nextRenewal(plan, shiftDay(renewsOn, 1));

export interface DueReminder {
  plan: Subscription;
  renewsOn: CalendarDay;
}

/**
 * The reminders to show in the app. The server's word counts where it has left one. Where it has
 * not, because the device is offline or the plan is new, the same rule is applied here.
 */
export function dueReminders(
  plans: readonly Subscription[],
  left: readonly RenewalReminder[],
  today: CalendarDay,
): DueReminder[] {
  return plans.filter(wantsReminder).flatMap((plan) => {
    const renewsOn = nextRenewal(plan, today);
    const known = left.filter(
      (reminder) => reminder.subscriptionId === plan.id && reminder.renewsOn === renewsOn,
    );
    const due =
      known.length > 0 ? !known.some(({ dismissed }) => dismissed) : reminderDay(renewsOn) <= today;
    return due ? { plan, renewsOn } : [];
  });
}
