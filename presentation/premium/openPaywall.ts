import { router } from 'expo-router';
import { z } from 'zod/v3';

export const paywallReasonSchema = z.enum(['lists', 'items', 'upgrade']);
export type PaywallReason = z.infer<typeof paywallReasonSchema>;

let interrupted: (() => void) | undefined;

/** `onUnlocked` finishes what the viewer was doing, if they upgrade before closing the paywall. */
export function openPaywall(reason: PaywallReason, onUnlocked?: () => void): void {
  interrupted = onUnlocked;
  router.push({ pathname: '/paywall', params: { reason } });
}

export function takeInterruptedAction(): (() => void) | undefined {
  const action = interrupted;
  interrupted = undefined;
  return action;
}
