import type { RenewalReminder } from '@/domain/entities/reminder';
import type { Watchable } from '@/domain/repositories/Watchable';

/** "unavailable" when the entry point handed in no Notifier. */
export type NotificationPermission = 'unasked' | 'granted' | 'denied' | 'unavailable';

/** Keeps the device's notifications in step with the signed-in viewer's subscriptions. */
export interface DeviceReminders {
  permission: Watchable<NotificationPermission>;
  askPermission: () => Promise<void>;
}

/** What the server has left for the signed-in viewer. */
export type LeftReminders = Watchable<readonly RenewalReminder[]>;
