import type { Subscription } from '@/domain/entities/subscription';
import { isActive } from './renewal';

/** The owned service that a change to `before` has left with no active plan, if any. */
export function lapsedService(
  before: Subscription | undefined,
  after: Subscription | undefined,
  plansNow: readonly Subscription[],
  ownedServiceIds: readonly string[],
): string | undefined {
  if (before?.status === after?.status && before?.serviceId === after?.serviceId) return undefined;
  const serviceId = (before ?? after)?.serviceId;
  const stillPaid = plansNow.some((plan) => plan.serviceId === serviceId && isActive(plan));
  return serviceId && ownedServiceIds.includes(serviceId) && !stillPaid ? serviceId : undefined;
}

export function unpricedServices(
  ownedServiceIds: readonly string[],
  plans: readonly Subscription[],
): string[] {
  return ownedServiceIds.filter((serviceId) => !plans.some((plan) => plan.serviceId === serviceId));
}
