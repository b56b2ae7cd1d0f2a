import { deferred } from '@/presentation/shell/deferred';

export default deferred(
  async () => (await import('@/presentation/settings/GenresScreen')).GenresScreen,
);
