import { deferred } from '@/presentation/shell/deferred';

export default deferred(
  async () => (await import('@/presentation/history/historyScreens')).ImportScreen,
);
