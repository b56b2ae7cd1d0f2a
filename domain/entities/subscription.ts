import { z } from 'zod/v3';
import { calendarDaySchema, currencySchema, serviceIdSchema } from './primitives';

export const MAX_CUSTOM_NAME_LENGTH = 40;

export const subscriptionSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  serviceId: serviceIdSchema.optional(),
  customName: z.string().trim().min(1).max(MAX_CUSTOM_NAME_LENGTH).optional(),
  /** In the currency's minor units. */
  price: z.number().int().min(0),
  currency: currencySchema,
  cycle: z.enum(['monthly', 'yearly']),
  startDate: calendarDaySchema,
  /** As it stood at the last edit. Readers work it out afresh from startDate. */
  nextRenewal: calendarDaySchema,
  status: z.enum(['active', 'paused', 'cancelled']),
  remind: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
