import { USUAL_PREFERENCES } from '@/dev/testClient';

export const profileOf = (uid) => ({
  ...USUAL_PREFERENCES,
  authId: uid,
  username: uid,
  displayName: uid,
  isPremium: false,
  createdAt: 1,
  updatedAt: 1,
});

export const ENTRY = { imdbId: 'tt0078748', status: 'watchlist', addedAt: 1 };

export const HIDDEN_TITLE = { imdbId: 'tt0078748', hiddenAt: 1 };

export const SUBSCRIPTION = {
  id: 'plan-1',
  serviceId: 'netflix',
  price: 1299,
  currency: 'USD',
  cycle: 'monthly',
  startDate: '2027-01-31',
  nextRenewal: '2027-02-28',
  status: 'active',
  remind: true,
};
