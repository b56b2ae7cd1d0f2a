import { createStore } from 'zustand/vanilla';
import type { RenewalReminder } from '@/domain/entities/reminder';
import type { Watchable } from '@/domain/repositories/Watchable';
import type { LeftReminders } from '@/domain/services/Reminders';
import type { Session } from '@/domain/services/Sessions';
import type { FirebaseConnection } from '../datasources/firebase';
import { keepListening } from '../datasources/keepListening';
import { whileSignedIn } from '../session/whileSignedIn';

export function leftReminders(
  session: Watchable<Session>,
  firebase: FirebaseConnection,
): LeftReminders {
  const left = createStore<readonly RenewalReminder[]>(() => []);
  const show = (reminders: RenewalReminder[]): void => left.setState(reminders, true);
  whileSignedIn(session, ({ uid }) => {
    const stop = keepListening(async (onFailure) =>
      (await firebase.database()).watchReminders(uid, show, onFailure),
    );
    return () => {
      stop();
      show([]);
    };
  });
  return left;
}
