import { tzOffset } from '@date-fns/tz';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { CalendarDay, Instant } from '@/domain/entities/primitives';
import type { UserProfile } from '@/domain/entities/profile';
import type { RenewalReminder } from '@/domain/entities/reminder';
import type { Subscription } from '@/domain/entities/subscription';
import { utcDay } from '@/domain/policies/calendar';
import {
  reminderDay,
  renewalAfter,
  wantsReminder,
} from '@/domain/policies/subscriptions/reminders';
import { nextRenewal } from '@/domain/policies/subscriptions/renewal';
import { forEachFound } from '../shared/forEachFound';
import type { Server } from '../shared/server';

const PLANS_AT_ONCE = 50;
/** A write can become visible a little after its stamp. */
const OVERLAP_MS = 60_000;

/** A zone that this server does not know counts as UTC. */
const offsetMs = (zone: string, at: Instant): number =>
  (tzOffset(zone, new Date(at)) || 0) * 60_000;
const dayIn = (zone: string, at: Instant): CalendarDay => utcDay(at + offsetMs(zone, at));
const dawnIn = (zone: string, day: CalendarDay): Instant =>
  Date.parse(day) - offsetMs(zone, Date.parse(day));

/**
 * Leaves a plan's reminder if it is due, and notes when to look again. The subscription itself is
 * never written, so this cannot beat an edit that a device has queued.
 */
function review(
  db: Firestore,
  uid: string,
  subscriptionId: string,
  now: Instant,
): Promise<unknown> {
  const user = db.doc(`users/${uid}`);
  const reminderRef = user.collection('reminders').doc(subscriptionId);
  const checkRef = user.collection('reminderChecks').doc(subscriptionId);
  return db.runTransaction(async (transaction) => {
    const [storedProfile, storedPlan, last] = await transaction.getAll(
      user,
      user.collection('subscriptions').doc(subscriptionId),
      reminderRef,
    );
    const profile = storedProfile?.data() as UserProfile | undefined;
    const plan = storedPlan?.data() as Subscription | undefined;
    if (!profile || profile.deletionRequestedAt !== undefined || !plan || !wantsReminder(plan)) {
      return transaction.delete(reminderRef).delete(checkRef);
    }

    const today = dayIn(profile.timeZone, now);
    const renewsOn = nextRenewal(plan, today);
    const isDue = reminderDay(renewsOn) <= today;
    if (isDue && profile.notifyRenewals && last?.get('renewsOn') !== renewsOn) {
      transaction.set(reminderRef, {
        subscriptionId,
        renewsOn,
        dismissed: false,
      } satisfies RenewalReminder);
    }
    const nextDue = reminderDay(isDue ? renewalAfter(plan, renewsOn) : renewsOn);
    return transaction.set(checkRef, { dueAt: dawnIn(profile.timeZone, nextDue) });
  });
}

/** Looks only at the plans that changed since the last run and those whose day has come. */
export async function leaveReminders({ db, now }: Server): Promise<void> {
  const stateRef = db.doc('jobs/reminders');
  const state = await stateRef.get();
  const since = Timestamp.fromMillis(state.get('reviewedUntil') ?? 0);
  for (const query of [
    db.collectionGroup('subscriptions').where('syncedAt', '>=', since).orderBy('syncedAt'),
    db.collectionGroup('reminderChecks').where('dueAt', '<=', now()).orderBy('dueAt'),
  ]) {
    await forEachFound(query, PLANS_AT_ONCE, ({ ref }) =>
      review(db, ref.parent.parent?.id ?? '', ref.id, now()),
    );
  }
  await stateRef.set({ reviewedUntil: state.readTime.toMillis() - OVERLAP_MS });
}
