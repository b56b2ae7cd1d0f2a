import { groupBy } from 'es-toolkit/array';
import type { Subscription } from '@/domain/entities/subscription';
import { isActive, MONTHS_IN_CYCLE } from './renewal';

export interface CurrencyTotal {
  currency: string;
  monthly: number;
  yearly: number;
}

type Priced = Pick<Subscription, 'price' | 'cycle'>;

const yearlyCost = (plans: Priced[]): number =>
  plans.reduce((sum, { price, cycle }) => sum + (price * 12) / MONTHS_IN_CYCLE[cycle], 0);

/** Rounded once, on the sum. */
export const monthlyCost = (plans: Priced[]): number => Math.round(yearlyCost(plans) / 12);

/** One total a currency, never converted. The currency with most plans comes first. */
export function totalsByCurrency(plans: readonly Subscription[]): CurrencyTotal[] {
  return Object.entries(groupBy(plans.filter(isActive), (plan) => plan.currency))
    .sort(([a, inA], [b, inB]) => inB.length - inA.length || a.localeCompare(b))
    .map(([currency, group]) => ({
      currency,
      monthly: monthlyCost(group),
      yearly: yearlyCost(group),
    }));
}
