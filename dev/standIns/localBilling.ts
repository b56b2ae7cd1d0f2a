import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { Billing } from '@/domain/services/Billing';
import { checkDevReceipt, devReceipt } from './devReceipt';

export const billingMood = createStore<'works' | 'slow' | 'fails'>(() => 'works');

const RECEIPT_KEY = 'houselights-dev/receipt';
const SLOW_MS = 4000;

async function actAsSet(): Promise<void> {
  const mood = billingMood.getState();
  if (mood === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  if (mood === 'fails') throw new Error('The test store was set to fail.');
}

/** A store that charges nothing, and remembers one purchase for this device. */
export const localBilling: Billing = {
  getOffers: async () => [
    { id: 'yearly', cycle: 'yearly', price: 1499, currency: 'USD' },
    { id: 'monthly', cycle: 'monthly', price: 199, currency: 'USD' },
  ],
  async purchase(id) {
    await actAsSet();
    const receipt = devReceipt(randomUUID(), id === 'yearly' ? 365 : 30);
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return receipt;
  },
  async restore() {
    await actAsSet();
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    return receipt ? [receipt] : [];
  },
  async isPremium() {
    const purchase = await checkDevReceipt((await AsyncStorage.getItem(RECEIPT_KEY)) ?? '');
    return (purchase?.paidUntil ?? 0) > Date.now();
  },
};
