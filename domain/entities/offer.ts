import { z } from 'zod/v3';

/** In the order in which a viewer would rather have them. */
export const OFFER_KINDS = ['subscription', 'free', 'rent', 'buy'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const offerSchema = z.object({
  serviceId: z.string(),
  kind: z.enum(OFFER_KINDS),
  url: z.string().optional(),
  /** In the currency's minor units. */
  price: z.number().optional(),
  currency: z.string().optional(),
  /** The last day on which the offer stands. */
  leavesOn: z.string().optional(),
  /** The day an import added it to a service and country that were already covered. */
  arrivedOn: z.string().optional(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offersByCountrySchema = z.record(z.array(offerSchema));
export type OffersByCountry = z.infer<typeof offersByCountrySchema>;
