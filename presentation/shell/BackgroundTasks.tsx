import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { hideToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useOnline } from '../hooks/useOnline';
import { useStoreCatchUp } from '../premium/useCheckout';
import { preloadLazyComponents } from './createLazyComponent';

const PAINT_DELAY_MS = 200;
const FIRST_SCREEN_TIMEOUT_MS = 1500;

/** True once the first screen has painted its queries' results, or after a timeout. */
function useIsFirstScreenLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(
      setIsLoaded,
      isFetching ? FIRST_SCREEN_TIMEOUT_MS : PAINT_DELAY_MS,
      true,
    );
    return () => clearTimeout(timer);
  }, [isLoaded, isFetching]);
  return isLoaded;
}

/** Runs behind every signed-in screen. Its downloads wait so as not to slow the first one. */
export function BackgroundTasks(): null {
  const { sessions } = usePorts();
  const queries = useQueryClient();
  const isOnline = useOnline();
  const isFirstScreenLoaded = useIsFirstScreenLoaded();
  useStoreCatchUp();

  useEffect(() => {
    if (!isFirstScreenLoaded) return;
    sessions.startSync();
    // After a failed download, the first lazy component to render retries it.
    if (isOnline) preloadLazyComponents().catch(noop);
  }, [isFirstScreenLoaded, isOnline, sessions]);

  // The next account must see no toast or cached query of this one.
  useEffect(
    () => () => {
      hideToast();
      queries.removeQueries({ type: 'inactive' });
    },
    [queries],
  );
  return null;
}
