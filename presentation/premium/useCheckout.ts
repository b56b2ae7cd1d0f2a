import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PURCHASES_UNAVAILABLE } from '@/domain/calls/accountCalls';
import { Refusal } from '@/domain/calls/Refusal';
import { catchUpWithStore, type Checkout } from '@/domain/policies/purchasing';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';

type Step = (checkout: Checkout) => Promise<string | void>;

/** Runs one step of buying or restoring, and refuses when the entry point handed in no store. */
export function useCheckout(): UseMutationResult<string | void, Error, Step> {
  const { billing, backend, storage } = usePorts();
  const viewer = useViewer();
  return useMutation({
    async mutationFn(step: Step) {
      if (!billing) throw new Refusal('purchases-unavailable', PURCHASES_UNAVAILABLE);
      return step({ billing, backend, storage, viewer });
    },
  });
}

export function useStoreCatchUp(): void {
  const { mutate } = useCheckout();
  const online = useOnline();
  useEffect(() => {
    if (online) mutate(catchUpWithStore);
  }, [online, mutate]);
}
