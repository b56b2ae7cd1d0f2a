export interface BillingOffer {
  id: string;
  cycle: 'monthly' | 'yearly';
  /** In the currency's minor units. */
  price: number;
  currency: string;
}

/** The store. Its receipts are opaque here: only the server can tell what one is worth. */
export interface Billing {
  getOffers: () => Promise<BillingOffer[]>;
  /** Resolves to the receipt, or to nothing when the viewer backs out. Rejects when the store refuses. */
  purchase: (id: string) => Promise<string | undefined>;
  /** The receipts of this store account's purchases. */
  restore: () => Promise<string[]>;
  /** Whether the store, as opposed to our server, knows of a running purchase. Never prompts. */
  isPremium: () => Promise<boolean>;
}
