import { reminderCalls } from '@/domain/calls/reminderCalls';
import { viewersOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';

export function remindersEndpoint(server: Server): Endpoint {
  return serve(server, {
    calls: reminderCalls,
    access: viewersOnly,
    handlers: {
      async dismiss(reminder, { authId }) {
        const user = server.db.doc(`users/${authId}`);
        const plan = await user.collection('subscriptions').doc(reminder.subscriptionId).get();
        if (plan.exists)
          await user
            .collection('reminders')
            .doc(plan.id)
            .set({ ...reminder, dismissed: true });
        return null;
      },
    },
  });
}
