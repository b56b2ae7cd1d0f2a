import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { deviceKey, type DeviceStorage } from '@/domain/repositories/DeviceStorage';
import { keep, readKept } from '@/domain/repositories/keptValue';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { Notifier } from '@/domain/services/Notifier';
import type { DeviceReminders, NotificationPermission } from '@/domain/services/Reminders';
import type { Session } from '@/domain/services/Sessions';
import { whileSignedIn } from '../session/whileSignedIn';
import { wantedNotifications } from './wantedNotifications';

const PERMISSION_KEY = deviceKey('notificationPermission');
// Kept for the device and not the account, so that it is still there to cancel after a sign-out.
const SCHEDULED_KEY = deviceKey('scheduledNotifications');

async function reconcile(
  notifier: Notifier,
  storage: DeviceStorage,
  session: Session,
): Promise<void> {
  const wanted = session.phase === 'ready' ? wantedNotifications(session.viewer) : [];
  const scheduled = (await readKept(storage, SCHEDULED_KEY, z.record(z.string()))) ?? {};
  try {
    for (const [key, id] of Object.entries(scheduled)) {
      if (wanted.some((notification) => notification.key === key)) continue;
      await notifier.cancel(id);
      delete scheduled[key];
    }
    for (const { key, date, text } of wanted)
      scheduled[key] ??= await notifier.schedule(date, text);
  } finally {
    keep(storage, SCHEDULED_KEY, scheduled);
  }
}

export function deviceReminders(
  session: Watchable<Session>,
  storage: DeviceStorage,
  notifier: Notifier | undefined,
): DeviceReminders {
  const permission = createStore<NotificationPermission>(() =>
    notifier ? 'unasked' : 'unavailable',
  );
  if (!notifier) return { permission, askPermission: async () => undefined };

  let turn = Promise.resolve();
  const update = (): void => {
    if (permission.getState() !== 'granted' || session.getState().phase === 'starting') return;
    // What fails is tried again at the next change, and shows in the app regardless.
    turn = turn.then(() => reconcile(notifier, storage, session.getState())).catch(() => undefined);
  };
  permission.subscribe(update);
  session.subscribe(update);
  whileSignedIn(session, ({ store, preferences, catalogue }) => {
    const stops = [store.subscriptions, preferences, catalogue.directory].map((source) =>
      source.subscribe(update),
    );
    return () => stops.forEach((stop) => stop());
  });
  void readKept(storage, PERMISSION_KEY, z.enum(['granted', 'denied'])).then(
    (kept) => kept && permission.setState(kept),
  );

  return {
    permission,
    async askPermission() {
      const answer = await notifier.requestPermission().catch(() => 'denied' as const);
      keep(storage, PERMISSION_KEY, answer);
      permission.setState(answer);
    },
  };
}
