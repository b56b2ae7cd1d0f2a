import { deferred } from '@/presentation/shell/deferred';

export default deferred(
  async () => (await import('@/presentation/friends/compare/CompareScreen')).CompareScreen,
);
