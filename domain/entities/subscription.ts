import type { CalendarDay } from './primitives';

export interface Subscription {
  id: string;
  serviceId?: string;
  customName?: string;
  /** In the currency's minor units. */
  price: number;
  currency: string;
  cycle: 'monthly' | 'yearly';
  startDate: CalendarDay;
  nextRenewal: CalendarDay;
  status: 'active' | 'paused' | 'cancelled';
  remind: boolean;
}
