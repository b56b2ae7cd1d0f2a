import { titleCalls } from '@/domain/calls/titleCalls';
import type { ServiceDirectory } from '@/domain/entities/service';
import { useViewer } from '../di/ViewerContext';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';

export interface DirectoryModel {
  directory: ServiceDirectory | undefined;
  failed: boolean;
  retry: () => void;
}

/** The device's copy. Only when it has none is the server asked, so that a failure can be shown. */
export function useDirectory(): DirectoryModel {
  const { country } = useWatchContext().context;
  const kept = useWatchable(useViewer().catalogue.directory);
  const query = useCall(titleCalls.directory, { country }, { enabled: !kept });
  return {
    directory: kept ?? query.data,
    failed: hasFailed(query),
    retry: () => void query.refetch(),
  };
}
