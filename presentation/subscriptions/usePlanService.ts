import type { StreamingService } from '@/domain/entities/service';
import type { Subscription } from '@/domain/entities/subscription';
import { useWatchContext } from '../watch/WatchContextProvider';

/** A plan's catalogue service, or one made from the name that the viewer typed. */
export function usePlanService(): (plan: Subscription) => StreamingService {
  const { serviceOf } = useWatchContext();
  return ({ id, serviceId, customName = '' }) =>
    serviceId ? serviceOf(serviceId) : { id, name: customName, homeUrl: '' };
}
