import { collection, onSnapshot, type Firestore } from 'firebase/firestore';
import { reminderSchema, type RenewalReminder } from '@/domain/entities/reminder';

export type WatchReminders = (
  uid: string,
  onChange: (reminders: RenewalReminder[]) => void,
  onFailure: () => void,
) => () => void;

export function reminderWatcher(db: Firestore): WatchReminders {
  return (uid, onChange, onFailure) =>
    onSnapshot(
      collection(db, 'users', uid, 'reminders'),
      ({ docs }) => onChange(docs.map((reminder) => reminderSchema.parse(reminder.data()))),
      onFailure,
    );
}
