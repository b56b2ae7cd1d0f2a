import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Call, ReplyOf, RequestOf } from '@/domain/calls/call';
import type { Backend } from '@/domain/repositories/Backend';
import { usePorts } from '../di/AppPorts';

export function callQuery<C extends Call>(
  backend: Backend,
  call: C,
  request: RequestOf<C>,
): UseQueryOptions<ReplyOf<C>> {
  return queryOptions<ReplyOf<C>>({
    queryKey: [call.endpoint, call.action, request],
    queryFn: () => backend.call(call, request),
  });
}

/** A server read. Each request has its own entry, so a slow reply never overwrites a newer one. */
export function useCall<C extends Call>(
  call: C,
  request: RequestOf<C>,
  options?: Omit<UseQueryOptions<ReplyOf<C>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ReplyOf<C>> {
  return useQuery({ ...callQuery(usePorts().backend, call, request), ...options });
}

/** A server write. */
export function useCommand<C extends Call>(
  call: C,
): UseMutationResult<ReplyOf<C>, Error, RequestOf<C>> {
  const { backend } = usePorts();
  return useMutation({ mutationFn: (request) => backend.call(call, request) });
}
