import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { Refusal } from '@/domain/calls/Refusal';
import type { Connectivity } from '@/domain/services/Connectivity';

const FRESH_MS = 5 * 60_000;
const RECOVERY_MS = 5000;

export function createQueryClient(connectivity: Connectivity): QueryClient {
  onlineManager.setEventListener((setOnline) =>
    connectivity.subscribe(() => setOnline(connectivity.getState())),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      // A failed read shows its notice at once, and then keeps trying behind it.
      queries: {
        networkMode: 'always',
        staleTime: FRESH_MS,
        retry: false,
        refetchOnReconnect: true,
        refetchInterval: ({ state }) =>
          state.error && !(state.error instanceof Refusal) ? RECOVERY_MS : false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
