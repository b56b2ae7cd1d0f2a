import { deferred } from '@/presentation/shell/deferred';

export default deferred(
  async () => (await import('@/presentation/browse/BrowseScreen')).BrowseScreen,
);
