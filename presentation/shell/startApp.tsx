import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { PortsContext, type AppPorts } from '../di/AppPorts';
import { createQueryClient } from './queryClient';

export function startApp(ports: AppPorts): void {
  const queries = createQueryClient(ports.connectivity);
  const routes = require.context('../../app');
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <PortsContext value={ports}>
      <QueryClientProvider client={queries}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </PortsContext>
  ));
}
