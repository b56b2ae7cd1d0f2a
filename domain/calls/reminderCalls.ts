import { z } from 'zod/v3';
import { reminderSchema } from '@/domain/entities/reminder';
import { defineCalls } from './call';

export const reminderCalls = defineCalls('reminders', {
  /** Hides one renewal's reminder on all of the viewer's devices. */
  dismiss: { request: reminderSchema.omit({ dismissed: true }), reply: z.null() },
});
