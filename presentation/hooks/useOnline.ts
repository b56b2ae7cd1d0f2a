import { usePorts } from '../di/AppPorts';
import { useWatchable } from './useWatchable';

export function useOnline(): boolean {
  return useWatchable(usePorts().connectivity);
}
