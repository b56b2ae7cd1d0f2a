import { z } from 'zod/v3';
import { instantSchema } from '@/domain/entities/primitives';
import { defineCalls } from './call';

export const accountCalls = defineCalls('account', {
  redeemReceipt: {
    request: z.object({ receipt: z.string().min(1).max(100_000) }),
    reply: z.object({ premiumUntil: instantSchema }),
  },
  requestDeletion: { request: z.object({ confirmed: z.literal(true) }), reply: z.null() },
});

export const PURCHASES_UNAVAILABLE = 'Purchases are unavailable in this version of Houselights.';
