import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PURCHASES_UNAVAILABLE } from '@/domain/calls/accountCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import { buyPremium, restorePremium } from '@/domain/policies/purchasing';
import type { BillingOffer } from '@/domain/services/Billing';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { goBack } from '../hooks/goBack';
import { hasFailed } from '../hooks/hasFailed';
import { takeInterruptedAction } from './openPaywall';
import { useCheckout } from './useCheckout';
import { useIsPremium } from './useIsPremium';

export interface PaywallModel {
  /** Undefined while they load. */
  offers: BillingOffer[] | undefined;
  chosen: BillingOffer | undefined;
  choose: (offer: BillingOffer) => void;
  busy: boolean;
  problem: string | undefined;
  buy: (offer: BillingOffer) => void;
  restore: () => void;
}

export function usePaywall(): PaywallModel {
  const { billing } = usePorts();
  const isPremium = useIsPremium();
  const checkout = useCheckout();
  const [chosen, choose] = useState<BillingOffer>();
  const offers = useQuery({
    queryKey: ['billingOffers'],
    queryFn: billing ? () => billing.getOffers() : skipToken,
  });

  // It is the server's word on the account that closes the paywall, never the store's.
  useEffect(() => {
    if (!isPremium) return;
    const finish = takeInterruptedAction();
    goBack();
    showToast('You have Premium. Enjoy the show.');
    finish?.();
  }, [isPremium]);
  useEffect(() => () => void takeInterruptedAction(), []);

  let closed: string | undefined;
  if (!billing || offers.data?.length === 0) closed = PURCHASES_UNAVAILABLE;
  else if (hasFailed(offers))
    closed = 'The store can’t be reached. Its prices will show here when it can.';
  return {
    offers: closed ? [] : offers.data,
    chosen: closed ? undefined : (chosen ?? offers.data?.[0]),
    choose,
    busy: checkout.isPending || (checkout.isSuccess && checkout.data !== 'backedOut'),
    problem: checkout.isError ? explainFailure(checkout.error) : closed,
    buy: (offer) => checkout.mutate((parts) => buyPremium(parts, offer.id)),
    restore: () => checkout.mutate(restorePremium),
  };
}
