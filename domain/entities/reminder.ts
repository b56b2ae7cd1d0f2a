import { z } from 'zod/v3';
import { calendarDaySchema } from './primitives';
import { subscriptionSchema } from './subscription';

/** The server leaves one for each renewal, in place of the last. */
export const reminderSchema = z.object({
  subscriptionId: subscriptionSchema.shape.id,
  renewsOn: calendarDaySchema,
  dismissed: z.boolean(),
});
export type RenewalReminder = z.infer<typeof reminderSchema>;
