import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hideToast } from '../components/toast/toast';
import { useOnline } from '../hooks/useOnline';
import { useStoreCatchUp } from '../premium/useCheckout';
import { loadDeferred } from './deferred';

/** By then the first screen has had the network and the processor to itself. */
const SETTLED_MS = 1000;

/** Work that goes on behind every signed-in screen. */
export function Housekeeping(): null {
  const queries = useQueryClient();
  const online = useOnline();
  useStoreCatchUp();

  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(() => void loadDeferred(), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [online]);

  // The next account must meet nothing of this one's.
  useEffect(
    () => () => {
      hideToast();
      queries.removeQueries({ type: 'inactive' });
    },
    [queries],
  );
  return null;
}
