import { useUnreadCount } from '../friends/useUnreadCount';
import { useDueReminders } from '../reminders/useDueReminders';

/** By each section's route. */
export function useSectionBadges(): Partial<Record<string, number>> {
  return { friends: useUnreadCount(), subscriptions: useDueReminders().due.length };
}
