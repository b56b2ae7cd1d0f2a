import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod/v3';
import { keep, readKept } from '@/domain/repositories/keptValue';
import { usePorts } from '../di/AppPorts';

export interface KeptValue<Value> {
  value: Value;
  loaded: boolean;
  set: (value: Value) => void;
}

/** A small value that stays on this device. Make its key with deviceKey or accountKey. */
export function useKeptValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): KeptValue<Value> {
  const { storage } = usePorts();
  const queries = useQueryClient();
  const queryKey = ['kept', key];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await readKept(storage, key, schema)) ?? fallback,
    staleTime: Infinity,
  });
  return {
    value: data ?? fallback,
    loaded: data !== undefined,
    set(value) {
      queries.setQueryData(queryKey, value);
      keep(storage, key, value);
    },
  };
}
