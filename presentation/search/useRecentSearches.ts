import { uniqBy, without } from 'es-toolkit/array';
import { z } from 'zod/v3';
import { foldName } from '@/domain/policies/foldName';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import { useViewer } from '../di/ViewerContext';
import { useKeptValue } from '../hooks/useKeptValue';

const KEPT = 8;
const queriesSchema = z.array(z.string());

interface RecentSearches {
  /** Newest first. */
  queries: string[];
  remember: (query: string) => void;
  forget: (query: string) => void;
  forgetAll: () => void;
}

/** Kept on this device for this account, until it signs out. */
export function useRecentSearches(): RecentSearches {
  const { uid } = useViewer();
  const { value, set } = useKeptValue(accountKey(uid, 'recentSearches'), queriesSchema, []);
  return {
    queries: value,
    remember: (query) => set(uniqBy([query, ...value], foldName).slice(0, KEPT)),
    forget: (query) => set(without(value, query)),
    forgetAll: () => set([]),
  };
}
