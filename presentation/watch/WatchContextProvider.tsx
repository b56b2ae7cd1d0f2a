import { createContext, use, type ReactNode } from 'react';
import type { StreamingService } from '@/domain/entities/service';
import type { WatchContext } from '@/domain/policies/whereToWatch';
import { useViewer } from '../di/ViewerContext';
import { useToday } from '../hooks/useToday';
import { useWatchable } from '../hooks/useWatchable';

interface Watching {
  context: WatchContext;
  serviceOf: (serviceId: string) => StreamingService;
}

const Context = createContext<Watching | undefined>(undefined);

/** One source for every "where to watch", so a change of service or country shows everywhere at once. */
export function WatchContextProvider({ children }: { children: ReactNode }): ReactNode {
  const viewer = useViewer();
  const { country, ownedServiceIds } = useWatchable(viewer.preferences);
  const directory = useWatchable(viewer.catalogue.directory);
  const today = useToday();
  const services = new Map(directory?.services.map((service) => [service.id, service]));
  const watching: Watching = {
    context: { country, ownedServiceIds, today },
    serviceOf: (id) => services.get(id) ?? { id, name: directory ? id : '…', homeUrl: '' },
  };
  return <Context value={watching}>{children}</Context>;
}

export function useWatchContext(): Watching {
  const watching = use(Context);
  if (!watching) throw new Error('useWatchContext was called with nobody signed in.');
  return watching;
}
