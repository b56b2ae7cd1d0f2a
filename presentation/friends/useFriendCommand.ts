import type { Call, RequestOf } from '@/domain/calls/call';
import { explainFailure } from '@/domain/calls/Refusal';
import { showToast } from '../components/toast/toast';
import { useCommand } from '../hooks/useCall';

interface FriendCommand<C extends Call> {
  busy: boolean;
  run: (request: RequestOf<C>, confirmation: string) => void;
}

/** The outcome is a toast, because the row that was pressed has often gone by then. */
export function useFriendCommand<C extends Call>(call: C): FriendCommand<C> {
  const { isPending, mutateAsync } = useCommand(call);
  return {
    busy: isPending,
    run: (request, confirmation) =>
      void mutateAsync(request).then(
        () => showToast(confirmation),
        (error: unknown) => showToast(explainFailure(error)),
      ),
  };
}
