import { freshnessOf, type Freshness } from '@/domain/policies/coverage';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from './WatchContextProvider';

/** The freshness of the viewer's country, or of one service there. */
export function useFreshness(): (serviceId?: string) => Freshness {
  const { context } = useWatchContext();
  const directory = useWatchable(useViewer().catalogue.directory);
  return (serviceId) => freshnessOf(directory?.coverage, context, serviceId);
}
